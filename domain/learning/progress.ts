import { z } from 'zod';

import { id } from '../common/fields';
import { partId } from './course';

export const COMPLETE_AT_PCT = 90;

/** More than a deck holds, since ids stay when an editor replaces cards. */
export const CARD_HISTORY_MAX = 2000;

/** Whose record it is, and of which lesson. */
export const learnerLesson = z.object({ userId: id, courseId: id, lessonId: partId });
export type LearnerLesson = z.infer<typeof learnerLesson>;

export const learnerLessonId = ({ courseId, lessonId, userId }: LearnerLesson) =>
  `${courseId}_${lessonId}_${userId}`;

export const achievement = z.object({
  completed: z.boolean(),
  watchedPct: z.int().min(0).max(100),
  knownCardIds: z.array(partId),
  /** The hundredths of the video that were really played, numbered from 1. */
  played: z.array(z.int().min(1).max(100)),
});
export type Achievement = z.infer<typeof achievement>;

export const NOTHING_YET: Achievement = { completed: false, watchedPct: 0, knownCardIds: [], played: [] };

/** `progress/{courseId_lessonId_userId}` */
export const lessonProgress = learnerLesson.extend(achievement.shape);
export type LessonProgress = z.infer<typeof lessonProgress>;

/**
 * Two accounts of one lesson as one. Nothing ever falls, and order and repetition make no difference, so devices can
 * sync whenever they like. `deck` holds the ids of the lesson's cards, where the caller knows them.
 */
export function mergeProgress(a: Achievement, b: Achievement, deck: readonly string[] = []): Achievement {
  const known = new Set([...a.knownCardIds, ...b.knownCardIds]);
  const played = [...new Set([...a.played, ...b.played])].sort((x, y) => x - y);
  const watchedPct = Math.max(a.watchedPct, b.watchedPct, played.length);
  const deckKnown = deck.length > 0 && deck.every((cardId) => known.has(cardId));
  return {
    completed: a.completed || b.completed || deckKnown || watchedPct >= COMPLETE_AT_PCT,
    watchedPct,
    knownCardIds: [...known].sort(),
    played,
  };
}

/** Whether a merge brought anything new. */
export const hasRisen = (before: Achievement, after: Achievement) =>
  after.completed !== before.completed ||
  after.watchedPct > before.watchedPct ||
  after.played.length > before.played.length ||
  after.knownCardIds.length > before.knownCardIds.length;

const HUNDREDTHS = Array.from({ length: 100 }, (_, index) => index + 1);

/** The hundredths whose end a stretch of playing ran through. Stretches that touch therefore add up without gaps. */
export const hundredthsPlayed = (fromSec: number, toSec: number, durationSec: number) =>
  HUNDREDTHS.filter((nth) => fromSec * 100 < nth * durationSec && nth * durationSec <= toSec * 100);

/** Where a video carries on: at the first part that was not played, or from the top once it is complete. */
export function resumeAt({ completed, played }: Achievement, durationSec: number): number {
  const next = completed ? 1 : (HUNDREDTHS.find((nth) => !played.includes(nth)) ?? 1);
  return ((next - 1) * durationSec) / 100;
}
