import { FieldPath, FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { chunked } from '@domain/common/lists';
import { lessonProgress, type LessonProgress } from '@domain/learning/progress';
import { courseStanding, placeOf, standingId, stateOf, type CourseStanding } from '@domain/learning/standing';
import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { IN_MAX, PAGE, parseDoc, parseDocs, stamp, type Writer } from '../core/documents';
import { defineJob } from '../core/jobs';
import { userRef } from '../people/records';
import { readPublication } from './records';

const standings = (ctx: Context) => ctx.db.collection('courseStandings');

export const standingRef = (ctx: Context, whose: { courseId: string; userId: string }) =>
  standings(ctx).doc(standingId(whose));

/** Writes a standing from what the person has done. Its place and state follow from that. */
export function writeStanding(
  ctx: Context,
  writer: Writer,
  { person, courseId, lessonIds }: { person: User; courseId: string; lessonIds: string[] },
  done: Partial<CourseStanding>,
): void {
  const { doneLessonIds = [], passed = false, attempts = 0, bestScore = null, repeatLessonIds = [] } = done;
  const whose = { courseId, userId: person.id };
  writer.set(standingRef(ctx, whose), {
    ...whose,
    ...placeOf(person),
    ...stateOf(lessonIds, doneLessonIds, passed),
    doneLessonIds,
    passed,
    attempts,
    bestScore,
    repeatLessonIds,
    lastAttemptAt: done.lastAttemptAt ? stamp(done.lastAttemptAt) : null,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

const isCounted = ({ completed, lessonId }: LessonProgress, standing: CourseStanding | null) =>
  standing !== null && (!completed || standing.doneLessonIds.includes(lessonId));

/** Carries a lesson's progress into the standing. Most writes neither start a course nor finish a lesson, and end after two reads. */
export function followProgress(ctx: Context, progressId: string): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    // Erasing a person removes progress before standings, so a late event finds nothing to write from.
    const [progress] = parseDocs(lessonProgress, [
      await tx.get(ctx.db.collection('progress').doc(progressId)),
    ]);
    if (!progress) return;
    const before = parseDoc(courseStanding, await tx.get(standingRef(ctx, progress)));
    if (isCounted(progress, before)) return;

    const { courseId, lessonId, userId, completed } = progress;
    const person = parseDoc(user, await tx.get(userRef(ctx, userId)));
    const lessonIds = (await readPublication(ctx, courseId, tx))?.publishedLessonIds;
    if (!person || !lessonIds?.includes(lessonId)) return;
    const doneLessonIds = [...(before?.doneLessonIds ?? []), ...(completed ? [lessonId] : [])];
    writeStanding(ctx, tx, { person, courseId, lessonIds }, { ...before, doneLessonIds });
  });
}

/** Brings one page of standings in line with `wanted`, and returns where the next page starts. */
async function alignPage(
  ctx: Context,
  tx: Transaction,
  query: Query,
  after: string | null,
  wanted: (standing: CourseStanding) => Partial<CourseStanding> | undefined,
): Promise<string | null> {
  const page = query.orderBy(FieldPath.documentId()).limit(PAGE);
  const { docs } = await tx.get(after ? page.startAfter(after) : page);
  for (const standing of parseDocs(courseStanding, docs)) {
    const held: Record<string, unknown> = standing;
    const changes = Object.entries(wanted(standing) ?? {}).filter(([field, value]) => held[field] !== value);
    if (changes.length > 0) tx.update(standingRef(ctx, standing), Object.fromEntries(changes));
  }
  return docs[PAGE - 1]?.id ?? null;
}

/** After lessons were added or removed: a course's progress follows its current lessons. */
export const restateCourse = defineJob(
  'learning.restate',
  z.object({ courseId: id, after: z.string().nullable() }),
  async (ctx, { courseId, after }) => {
    const next = await ctx.db.runTransaction(async (tx) => {
      const course = await readPublication(ctx, courseId, tx);
      if (!course) return null;
      return alignPage(ctx, tx, standings(ctx).where('courseId', '==', courseId), after, (standing) =>
        stateOf(course.publishedLessonIds, standing.doneLessonIds, standing.passed),
      );
    });
    return next === null ? null : { courseId, after: next };
  },
);

export async function followPeople(ctx: Context, people: User[]): Promise<void> {
  const places = new Map(people.map((person) => [person.id, placeOf(person)]));
  for (const userIds of chunked([...places.keys()], IN_MAX)) {
    const theirs = standings(ctx).where('userId', 'in', userIds);
    const align = (after: string | null) =>
      ctx.db.runTransaction((tx) => alignPage(ctx, tx, theirs, after, ({ userId }) => places.get(userId)));
    let next = await align(null);
    while (next) next = await align(next);
  }
}
