import { z } from 'zod';

import { partId, type Course, type Flashcard, type Lesson } from './course';
import { learnerLesson } from './progress';
import type { CourseStanding } from './standing';

/** The daily review stays short: this many cards a round. */
export const REVIEW_ROUND = 20;

/** How well one card is remembered. Its times come from the learner's device. */
export const cardReview = z.object({
  stability: z.number(),
  difficulty: z.number(),
  reviewedAt: z.int(),
  dueAt: z.int(),
  /** How often the learner had taken the test by then. Unlike a time, this orders review and test on any clock. */
  attempts: z.int(),
});
export type CardReview = z.infer<typeof cardReview>;

/** `reviews/{courseId_lessonId_userId}` */
export const lessonReviews = learnerLesson.extend({ cards: z.record(partId, cardReview) });
type LessonReviews = z.infer<typeof lessonReviews>;
type Reviews = LessonReviews['cards'];

export const supersedes = (review: CardReview, other: CardReview | undefined) =>
  !other || review.reviewedAt > other.reviewedAt;

/** The latest review of each card. */
export const mergeReviews = (held: Reviews, arrived: Reviews): Reviews => ({
  ...held,
  ...Object.fromEntries(Object.entries(arrived).filter(([id, review]) => supersedes(review, held[id]))),
});

/** A card, and where it belongs. */
export interface StudyCard extends Flashcard {
  course: Course;
  lesson: Lesson;
}

/**
 * A course's cards that are due by `until`. A wrong answer in the last test makes its lesson's cards due at once,
 * until each has been gone through again.
 */
export function dueCards(
  course: Course,
  reviewsOf: (lessonId: string) => Reviews | undefined,
  standing: Pick<CourseStanding, 'attempts' | 'repeatLessonIds'> | undefined,
  until: number,
): (StudyCard & { dueAt: number })[] {
  return course.lessons.flatMap((lesson) =>
    lesson.cards.flatMap((card) => {
      const review = reviewsOf(lesson.id)?.[card.id];
      const missed =
        standing?.repeatLessonIds.includes(lesson.id) && (review?.attempts ?? 0) < standing.attempts;
      const dueAt = missed ? 0 : (review?.dueAt ?? Infinity);
      return dueAt <= until ? [{ ...card, course, lesson, dueAt }] : [];
    }),
  );
}

/** The deck after its top card was answered: a known card leaves it, any other goes to the bottom. */
export const afterAnswer = <Card>([top, ...rest]: readonly Card[], known: boolean): Card[] =>
  known || top === undefined ? rest : [...rest, top];
