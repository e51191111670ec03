import type { Area, Context } from '../core/context';
import { deletePage, updatePage } from '../core/documents';
import { announceCourse } from './announce';
import { followPeople, followProgress, restateCourse } from './standings';
import { courseVideos } from './videos';

const theirs = (ctx: Context, collection: string, userId: string) =>
  ctx.db.collection(collection).where('userId', '==', userId);

const coursesOf = (ctx: Context, userId: string) =>
  ctx.db.collection('courses').where('ownerId', '==', userId);

export const learningArea: Area = {
  triggers: { progressWritten: { document: 'progress/{id}', on: 'write', run: followProgress } },
  jobs: [announceCourse, restateCourse],
  fileScopes: { course: courseVideos },
  followPeople,
  erase: async (ctx, userId, aliasId) =>
    (await deletePage(theirs(ctx, 'progress', userId))) +
    (await deletePage(theirs(ctx, 'reviews', userId))) +
    (await deletePage(theirs(ctx, 'attempts', userId))) +
    (await deletePage(theirs(ctx, 'courseStandings', userId))) +
    (await updatePage(coursesOf(ctx, userId), { ownerId: aliasId })),
  ownRecords: (ctx, userId) => ({
    progress: theirs(ctx, 'progress', userId),
    reviews: theirs(ctx, 'reviews', userId),
    attempts: theirs(ctx, 'attempts', userId),
    courseStandings: theirs(ctx, 'courseStandings', userId),
    // Titles only: a former editor's download must not hold answer keys.
    courses: coursesOf(ctx, userId).select('title', 'updatedAt'),
  }),
};
