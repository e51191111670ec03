import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { versionOf } from '@domain/learning/course';
import { grade } from '@domain/learning/grading';
import { NOTHING_YET } from '@domain/learning/progress';

import { CourseOverview } from '@/components/learning/course-overview';
import { LessonView } from '@/components/learning/lesson/lesson-view';
import { NotLoaded } from '@/components/learning/not-loaded';
import { FinalTest } from '@/components/learning/test/final-test';
import { Page } from '@/components/templates/page';
import { Screen } from '@/components/templates/screen';
import { Callout } from '@/components/ui/callout';
import type { RouteProps } from '@/constants/routes';
import { useCourseEditor, type OpenCourse } from '@/hooks/learning/use-course-editor';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

const FINAL_TEST = 'final-test';

function Preview({ courseId, editor, part }: OpenCourse & { part?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const content = useStore(editor.store, (state) => state.content);
  const course = versionOf(content, courseId, 0);
  const lesson = course.lessons.find(({ id }) => id === part);
  const open = (next: string) => navigation.push('CoursePreview', { courseId, part: next });

  if (lesson) return <LessonView course={course} lesson={lesson} progress={NOTHING_YET} forReal={false} />;
  if (part === FINAL_TEST && course.questions.length > 0) {
    return (
      <FinalTest course={course} onSubmit={async ({ answers }) => grade(content, answers)} onRepeat={open} />
    );
  }
  return (
    <Screen title={t('learning.preview.title')}>
      <Page>
        <Callout message={t('learning.preview.hint')} />
        <CourseOverview
          course={course}
          progressOf={() => NOTHING_YET}
          onLesson={open}
          onTest={() => open(FINAL_TEST)}
        />
      </Page>
    </Screen>
  );
}

/** The draft in the learners' own screens, with nothing recorded. */
export function CoursePreviewScreen({ route: { params } }: RouteProps<'CoursePreview'>) {
  const { t } = useTranslation();
  const course = useCourseEditor(params.courseId);
  return course.data ? (
    <Preview {...course.data} part={params.part} />
  ) : (
    <NotLoaded title={t('learning.preview.title')} query={course} />
  );
}
