import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { partId, versionId } from '@domain/learning/course';
import type { CourseState } from '@domain/learning/standing';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';

export const courseRef = (ctx: Context, courseId: string) => ctx.db.collection('courses').doc(courseId);

export const versionRef = (ctx: Context, courseId: string, version: number) =>
  ctx.db.collection('courseVersions').doc(versionId(courseId, version));

export const keyRef = (ctx: Context, courseId: string, version: number) =>
  ctx.db.collection('answerKeys').doc(versionId(courseId, version));

export const activeStaff = (ctx: Context) =>
  ctx.db.collection('directory').where('staff', '==', true).where('status', '==', 'active');

/** The standings of active staff who are in one state of a course. */
export const standingsIn = (ctx: Context, courseId: string, state: CourseState) =>
  ctx.db
    .collection('courseStandings')
    .where('courseId', '==', courseId)
    .where('active', '==', true)
    .where('state', '==', state);

const publication = z.object({
  title: z.string(),
  ownerId: z.string(),
  published: z.boolean(),
  version: z.int(),
  publishedLessonIds: z.array(partId).default([]),
});

/** How a course was last published, without the draft's content. Null if it never was. */
export async function readPublication(ctx: Context, courseId: string, tx?: Transaction) {
  const [snapshot] = await (tx ?? ctx.db).getAll(courseRef(ctx, courseId), {
    fieldMask: Object.keys(publication.shape),
  });
  const course = snapshot && parseDoc(publication, snapshot);
  return course?.version ? course : null;
}
