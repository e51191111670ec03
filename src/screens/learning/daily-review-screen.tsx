import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REVIEW_ROUND } from '@domain/learning/review';

import { Deck } from '@/components/learning/deck/deck';
import { NotLoaded } from '@/components/learning/not-loaded';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useDueCards } from '@/hooks/learning/use-due-cards';
import { recordAnswer } from '@/services/learning/record';

export function DailyReviewScreen({ navigation }: RouteProps<'DailyReview'>) {
  const { t } = useTranslation();
  const userId = useMe().id;
  const due = useDueCards();
  const [round, setRound] = useState(0);
  if (!due.data) return <NotLoaded title={t('learning.review.title')} query={due} />;

  const left = due.data.length;
  return (
    <Deck
      key={round}
      title={t('learning.review.title')}
      cards={due.data.slice(0, REVIEW_ROUND)}
      sourceOf={({ lesson }) => lesson.title}
      onAnswer={(card, known) => recordAnswer(userId, card, known)}
    >
      <EmptyState
        icon={IconCircleCheck}
        title={t(left > 0 ? 'learning.review.roundDone' : 'learning.review.allDone')}
        message={left > 0 ? t('learning.review.due', { count: left }) : t('learning.review.comeBack')}
      >
        {left > 0 && <Button label={t('learning.review.nextRound')} onPress={() => setRound(round + 1)} />}
        <Button
          kind={left > 0 ? 'quiet' : 'primary'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Deck>
  );
}
