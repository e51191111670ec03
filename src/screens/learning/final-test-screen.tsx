import { useTranslation } from 'react-i18next';

import { NotLoaded } from '@/components/learning/not-loaded';
import { FinalTest } from '@/components/learning/test/final-test';
import type { RouteProps } from '@/constants/routes';
import { useCourse } from '@/hooks/learning/use-courses';
import { runCommand } from '@/services/commands';

export function FinalTestScreen({ route, navigation }: RouteProps<'FinalTest'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const course = useCourse(courseId);
  if (!course.data?.questions.length) return <NotLoaded title={t('learning.test.title')} query={course} />;
  return (
    <FinalTest
      key={courseId}
      course={course.data}
      draftName={`test/${courseId}`}
      onSubmit={(sheet) => runCommand('learning.submitTest', { courseId, ...sheet })}
      onRepeat={(lessonId) => navigation.navigate('Lesson', { courseId, lessonId })}
    />
  );
}
