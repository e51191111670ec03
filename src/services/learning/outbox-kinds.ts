import { z } from 'zod';

import { partId } from '@domain/learning/course';
import { achievement, learnerLesson, mergeProgress } from '@domain/learning/progress';
import { cardReview, supersedes } from '@domain/learning/review';

import { saveProgress, saveReview } from '@/api-client/learning';

import type { OutboxKind } from '../outbox/kind';

// Both writes look first and skip what the server has, so a resend is never refused for being one.
const arrived = async () => false;

const progressItem = z.object({ lesson: learnerLesson, gained: achievement, deck: z.array(partId) });

export const progressKind: OutboxKind<z.infer<typeof progressItem>> = {
  name: 'learning.progress',
  payload: progressItem,
  send: ({ payload: { lesson, gained, deck } }) => saveProgress(lesson, gained, deck),
  merge: (waiting, later) => ({ ...later, gained: mergeProgress(waiting.gained, later.gained) }),
  arrived,
};

const reviewItem = z.object({ lesson: learnerLesson, cardId: partId, review: cardReview });

export const reviewKind: OutboxKind<z.infer<typeof reviewItem>> = {
  name: 'learning.review',
  payload: reviewItem,
  send: ({ payload: { lesson, cardId, review } }) => saveReview(lesson, cardId, review),
  merge: (waiting, later) => (supersedes(later.review, waiting.review) ? later : waiting),
  arrived,
};
