import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Button } from '../../ui/button';
import type { LessonProps } from './lesson-props';

type Props = Omit<LessonProps, 'lesson' | 'progress'> & { grow?: boolean };

/** What follows a finished lesson: the next open one, then the test until it is passed, or else the way back. */
export function OnwardButton({ course: { courseId, questions }, forReal, ahead, standing, grow }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const next = ahead?.[0];
  const button = (label: string, onPress: () => void) => (
    <Button grow={grow} label={label} onPress={onPress} />
  );

  // A lesson that is repeated from a test's result returns there, where the other lessons to repeat are.
  if (!forReal || navigation.getState().routes.at(-2)?.name === 'FinalTest') {
    return button(t('common.done'), () => navigation.goBack());
  }
  if (next) {
    return button(t('learning.course.nextLesson'), () =>
      navigation.replace('Lesson', { courseId, lessonId: next.id }),
    );
  }
  if (questions.length > 0 && !standing?.passed) {
    return button(t(standing?.attempts ? 'learning.test.retake' : 'learning.test.start'), () =>
      navigation.replace('FinalTest', { courseId }),
    );
  }
  return button(t('common.done'), () => navigation.popTo('Course', { courseId }));
}
