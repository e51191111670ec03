import type { Course, Lesson } from '@domain/learning/course';
import {
  hasRisen,
  learnerLessonId,
  mergeProgress,
  NOTHING_YET,
  type Achievement,
} from '@domain/learning/progress';
import type { StudyCard } from '@domain/learning/review';
import { scheduleCard } from '@domain/learning/schedule';
import { standingId } from '@domain/learning/standing';

import { useLearner } from '@/stores/learner';

import { enqueue } from '../outbox/outbox';
import { absorb } from './learner-records';
import { progressKind, reviewKind } from './outbox-kinds';

const records = () => useLearner.getState().records;

/** Adds to a lesson's progress. Nothing is sent unless this starts the lesson or brings something new. */
export async function recordProgress(
  userId: string,
  { courseId }: Course,
  { id: lessonId, cards }: Lesson,
  gain: Partial<Achievement>,
): Promise<void> {
  const lesson = { userId, courseId, lessonId };
  const id = learnerLessonId(lesson);
  const deck = cards.map((card) => card.id);
  const before = records().progress?.[id];
  const gained = mergeProgress(before ?? NOTHING_YET, { ...NOTHING_YET, ...gain }, deck);
  if (before && !hasRisen(before, gained)) return;
  await enqueue(progressKind, { id, payload: { lesson, gained, deck } });
  // The next card may have been answered meanwhile, and complete the deck together with this one.
  const now = mergeProgress(records().progress?.[id] ?? NOTHING_YET, gained, deck);
  absorb('progress', [{ ...lesson, ...now, id, updatedAt: Date.now() }]).catch(console.warn);
}

async function recordReview(userId: string, card: StudyCard, known: boolean): Promise<void> {
  const lesson = { userId, courseId: card.course.courseId, lessonId: card.lesson.id };
  const id = learnerLessonId(lesson);
  const attempts = records().courseStandings?.[standingId(lesson)]?.attempts ?? 0;
  const review = scheduleCard(records().reviews?.[id]?.cards[card.id], { known, now: Date.now(), attempts });
  await enqueue(reviewKind, {
    id: `${id}_${card.id}`,
    thread: `reviews/${id}`,
    payload: { lesson, cardId: card.id, review },
  });
  absorb('reviews', [{ ...lesson, cards: { [card.id]: review }, id, updatedAt: Date.now() }]).catch(
    console.warn,
  );
}

/** "Again" only brings the card's next review closer: it never lowers progress. */
export const recordAnswer = (userId: string, card: StudyCard, known: boolean) =>
  Promise.all([
    recordProgress(userId, card.course, card.lesson, { knownCardIds: known ? [card.id] : [] }),
    recordReview(userId, card, known),
  ]);

/** Completes the lessons whose last unknown cards an editor has removed. */
export function recordShortenedDecks(userId: string, course: Course): Promise<unknown> {
  const started = course.lessons.filter(
    ({ id }) => records().progress?.[learnerLessonId({ userId, courseId: course.courseId, lessonId: id })],
  );
  return Promise.all(started.map((lesson) => recordProgress(userId, course, lesson, {})));
}
