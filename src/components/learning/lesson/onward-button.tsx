import { useTranslation } from 'react-i18next';

import type { Course, Lesson } from '@domain/learning/course';
import type { Achievement } from '@domain/learning/progress';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Button } from '../../ui/button';

export interface LessonProps {
  course: Course;
  lesson: Lesson;
  progress: Achievement;
  /** False in an editor's preview, where nothing is recorded and nothing leads on. */
  forReal: boolean;
}

/** What follows a finished lesson: the next one, then the test, or else the way back. */
export function OnwardButton({
  course,
  lesson,
  forReal,
  grow,
}: Omit<LessonProps, 'progress'> & { grow?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { courseId, lessons, questions } = course;
  const next = lessons[lessons.findIndex(({ id }) => id === lesson.id) + 1];
  // A lesson that is repeated from a test's result returns there, where the other lessons to repeat are.
  const leadsOn = forReal && navigation.getState().routes.at(-2)?.name !== 'FinalTest';

  if (leadsOn && next) {
    return (
      <Button
        grow={grow}
        label={t('learning.course.nextLesson')}
        onPress={() => navigation.replace('Lesson', { courseId, lessonId: next.id })}
      />
    );
  }
  if (leadsOn && questions.length > 0) {
    return (
      <Button
        grow={grow}
        label={t('learning.test.start')}
        onPress={() => navigation.replace('FinalTest', { courseId })}
      />
    );
  }
  return (
    <Button
      grow={grow}
      label={t('common.done')}
      onPress={() => (leadsOn ? navigation.popTo('Course', { courseId }) : navigation.goBack())}
    />
  );
}
