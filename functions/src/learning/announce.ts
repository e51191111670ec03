import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { coursePath } from '@domain/learning/course';

import { PAGE } from '../core/documents';
import { defineJob } from '../core/jobs';
import { notify } from '../notifications/notify';
import { activeStaff, readPublication } from './records';

/** Tells all other staff of a version, for as long as the course stays published. */
export const announceCourse = defineJob(
  'learning.announce',
  z.object({ courseId: id, version: z.int(), title: z.string(), after: id.nullable() }),
  async (ctx, state) => {
    const { courseId, version, title, after } = state;
    const course = await readPublication(ctx, courseId);
    if (!course?.published) return null;
    const staff = activeStaff(ctx).orderBy(FieldPath.documentId()).select().limit(PAGE);
    const userIds = (await (after ? staff.startAfter(after) : staff).get()).docs.map((person) => person.id);
    await notify(
      ctx,
      {
        key: `course-${courseId}-${version}`,
        kind: version === 1 ? 'learning.published' : 'learning.updated',
        subject: title,
        actorId: null,
        path: coursePath(courseId),
      },
      userIds.filter((userId) => userId !== course.ownerId),
    );
    const last = userIds[PAGE - 1];
    return last ? { ...state, after: last } : null;
  },
);
