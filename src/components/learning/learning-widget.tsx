import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useTranslation } from 'react-i18next';

import { lessonsToRepeat } from '@domain/learning/standing';

import { useDueCards } from '@/hooks/learning/use-due-cards';
import { useMyCourses, type MyCourse } from '@/hooks/learning/use-my-courses';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Widget } from '../home/widget';
import { ListRow } from '../ui/list-row';
import { LessonsDone } from './lessons-done';
import { ReviewRow } from './review-row';

function CourseRow({ course }: { course: MyCourse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const testWaits = course.state === 'complete' ? t('learning.home.testWaits') : undefined;
  const repeat = lessonsToRepeat(course.lessonIds, course.standing).length > 0;
  return (
    <ListRow
      title={course.title}
      subtitle={repeat ? t('learning.repeatAdvised') : testWaits}
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
    >
      <LessonsDone done={course.lessonsDone} total={course.lessonIds.length} />
    </ListRow>
  );
}

export function LearningWidget() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const courses = useMyCourses();
  const due = useDueCards().data?.length ?? 0;
  const open = courses.data?.filter(({ inProgress }) => inProgress);
  return (
    <Widget<MyCourse | { id: string }>
      title={t('learning.home.title')}
      icon={IconSchool}
      query={{ ...courses, data: open && (due > 0 ? [{ id: 'daily review' }, ...open] : open) }}
      renderRow={(row) => ('title' in row ? <CourseRow course={row} /> : <ReviewRow due={due} />)}
      empty={t('learning.home.empty')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'Knowledge', params: { section: 'learning' } })}
    />
  );
}
