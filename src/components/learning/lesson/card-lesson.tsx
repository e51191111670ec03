import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { recordAnswer } from '@/services/learning/record';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Deck } from '../deck/deck';
import type { LessonProps } from './lesson-props';
import { OnwardButton } from './onward-button';

/** Carries on with the cards that are not known yet. Once all are, it goes through the whole deck. */
export function CardLesson({ progress, ...props }: LessonProps) {
  const { t } = useTranslation();
  const { course, lesson, forReal } = props;
  const userId = useMe().id;
  const [round, setRound] = useState(0);
  const unknown = lesson.cards.filter(({ id }) => !progress.knownCardIds.includes(id));
  const cards = round === 0 && unknown.length > 0 ? unknown : lesson.cards;
  return (
    <Deck
      key={round}
      title={lesson.title}
      subtitle={forReal ? course.title : t('learning.preview.title')}
      cards={cards}
      knownBefore={lesson.cards.length - cards.length}
      onAnswer={
        forReal ? (card, known) => recordAnswer(userId, { ...card, course, lesson }, known) : undefined
      }
    >
      <EmptyState
        icon={IconCircleCheck}
        title={t('learning.lessonComplete')}
        message={t('learning.deck.finished')}
      >
        <OnwardButton {...props} />
        <Button kind="quiet" label={t('learning.deck.onceMore')} onPress={() => setRound(round + 1)} />
      </EmptyState>
    </Deck>
  );
}
