import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { courseVersion, partId, versionId, type Course } from '@domain/learning/course';
import type { CourseState } from '@domain/learning/standing';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, parseDocs } from '../core/documents';

export const courseRef = (ctx: Context, courseId: string) => ctx.db.collection('courses').doc(courseId);

export const versionRef = (ctx: Context, courseId: string, version: number) =>
  ctx.db.collection('courseVersions').doc(versionId(courseId, version));

export const keyRef = (ctx: Context, courseId: string, version: number) =>
  ctx.db.collection('answerKeys').doc(versionId(courseId, version));

export const activeStaff = (ctx: Context) =>
  ctx.db.collection('directory').where('staff', '==', true).where('status', '==', 'active');

/** The standings of the active staff who have started a course. */
export const activeStandings = (ctx: Context, courseId: string) =>
  ctx.db.collection('courseStandings').where('courseId', '==', courseId).where('active', '==', true);

export const standingsIn = (ctx: Context, courseId: string, state: CourseState) =>
  activeStandings(ctx, courseId).where('state', '==', state);

export const videoUrlsOf = ({ lessons }: Pick<Course, 'lessons'>) =>
  lessons.flatMap(({ videoUrl }) => videoUrl ?? []);

/** What a draft's document repeats of the version that was published last, so that few need to read that. */
export const publishedFacts = (course: Course) => ({
  publishedTitle: course.title,
  publishedLessonIds: course.lessons.map(({ id }) => id),
  publishedVideoUrls: videoUrlsOf(course),
});

const publication = z.object({
  title: z.string(),
  ownerId: z.string(),
  published: z.boolean(),
  version: z.int(),
  publishedTitle: z.string().optional(),
  publishedLessonIds: z.array(partId).default([]),
  publishedVideoUrls: z.array(z.string()).default([]),
});

/** How a course was last published, without the draft's content. Null if it never was. */
export async function readPublication(ctx: Context, courseId: string, tx?: Transaction) {
  const reader = tx ?? ctx.db;
  const [snapshot] = await reader.getAll(courseRef(ctx, courseId), {
    fieldMask: Object.keys(publication.shape),
  });
  const course = snapshot && parseDoc(publication, snapshot);
  if (!course?.version) return null;
  const { title, publishedTitle, ...facts } = course;
  if (publishedTitle !== undefined) return { ...facts, publishedTitle };

  // A document in the first stored format repeats only the lessons.
  const [version] = parseDocs(courseVersion, await reader.getAll(versionRef(ctx, courseId, facts.version)));
  return { ...facts, publishedTitle: title, ...(version && publishedFacts(version)) };
}

export async function requirePublication(ctx: Context, courseId: string) {
  const course = await readPublication(ctx, courseId);
  if (!course) throw new Refusal('learning.refusals.notPublished');
  return course;
}
