import { fsrs, Rating } from 'ts-fsrs';

import { DAY } from '../common/fields';
import type { CardReview } from './review';

const scheduler = fsrs({ enable_fuzz: false, maximum_interval: 365 });

/** When a card comes due again, by FSRS. The deck repeats an "again" card itself, so the earliest is tomorrow. */
export function scheduleCard(
  before: CardReview | undefined,
  { known, now, attempts }: { known: boolean; now: number; attempts: number },
): CardReview {
  // Another device's clock may be ahead of this one, and this review must still count as the later.
  const reviewedAt = Math.max(now, (before?.reviewedAt ?? 0) + 1);
  const daysSince = before ? Math.round((reviewedAt - before.reviewedAt) / DAY) : 0;
  const rating = known ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(before ?? null, daysSince, rating);
  const dueAt = now + scheduler.next_interval(stability, daysSince) * DAY;
  return { stability, difficulty, reviewedAt, dueAt, attempts };
}
