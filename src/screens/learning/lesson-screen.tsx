import { useTranslation } from 'react-i18next';

import { lessonsAfter } from '@domain/learning/onward';

import { LessonView } from '@/components/learning/lesson/lesson-view';
import { NotLoaded } from '@/components/learning/not-loaded';
import type { RouteProps } from '@/constants/routes';
import { useMyCourse } from '@/hooks/learning/use-my-courses';

export function LessonScreen({ route }: RouteProps<'Lesson'>) {
  const { t } = useTranslation();
  const { courseId, lessonId } = route.params;
  const { course, progressOf, standing } = useMyCourse(courseId);
  const lesson = course.data?.lessons.find(({ id }) => id === lessonId);
  if (!course.data || !lesson) return <NotLoaded title={t('learning.lesson')} query={course} />;
  const ahead = lessonsAfter(course.data.lessons, lessonId, (id) => progressOf(id).completed, standing);
  return (
    <LessonView
      course={course.data}
      lesson={lesson}
      progress={progressOf(lessonId)}
      ahead={ahead}
      standing={standing}
      forReal
    />
  );
}
