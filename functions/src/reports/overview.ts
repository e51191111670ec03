import { courseCatalogue, listCourses } from '@domain/learning/catalogue';
import { chunked } from '@domain/common/lists';
import { post } from '@domain/news/post';
import { requiredRead } from '@domain/news/required-read';
import type { Location } from '@domain/people/location';
import type { OverviewRow } from '@domain/reports/overview';
import { NO_PLACE } from '@domain/reports/progress';

import type { Context } from '../core/context';
import { IN_MAX, PAGE, parseDoc, parseDocs, readMany } from '../core/documents';
import { allLocations } from '../people/locations';
import { atPlace, count, countProgress, outstanding, readsOf } from './records';

export const PLACES_PAGE = 20;
const BACKLOG_MAX = 50;

const staffAt = (ctx: Context, placeId: string) =>
  atPlace(ctx.db.collection('directory'), placeId).where('staff', '==', true).where('status', '==', 'active');

const openReadsAt = (ctx: Context, placeId: string) =>
  atPlace(ctx.db.collection('requiredReads'), placeId).where('archived', '==', false);

async function overviewRow(ctx: Context, place: Location, courseIds: string[]): Promise<OverviewRow> {
  const completions = atPlace(ctx.db.collection('courseStandings'), place.id)
    .where('active', '==', true)
    .where('complete', '==', true);
  const [people, { asked, confirmed }, ...complete] = await Promise.all([
    count(staffAt(ctx, place.id)),
    countProgress(openReadsAt(ctx, place.id)),
    ...chunked(courseIds, IN_MAX).map((ids) => count(completions.where('courseId', 'in', ids))),
  ]);
  return {
    ...place,
    people,
    reads: { done: confirmed, all: asked },
    courses: { done: complete.reduce((sum, some) => sum + some, 0), all: people * courseIds.length },
  };
}

export async function overview(ctx: Context, { offset }: { offset: number }) {
  const [locations, catalogue, unplaced] = await Promise.all([
    allLocations(ctx),
    ctx.db.collection('catalogue').doc('courses').get(),
    count(staffAt(ctx, NO_PLACE)),
  ]);
  const courseIds = listCourses(parseDoc(courseCatalogue, catalogue)).map(({ id }) => id);
  const places = unplaced > 0 ? [...locations, { id: NO_PLACE, name: '', region: '' }] : locations;
  const end = offset + PLACES_PAGE;
  return {
    rows: await Promise.all(places.slice(offset, end).map((place) => overviewRow(ctx, place, courseIds))),
    total: places.length,
    next: end < places.length ? end : null,
  };
}

export async function backlog(ctx: Context, { placeId }: { placeId: string }) {
  const newest = outstanding(openReadsAt(ctx, placeId)).orderBy('since', 'desc').select('postId').limit(PAGE);
  const reads = parseDocs(requiredRead.pick({ postId: true }), (await newest.get()).docs);
  const postIds = [...new Set(reads.map(({ postId }) => postId))].slice(0, BACKLOG_MAX);
  return Promise.all(
    (await readMany(ctx.db, 'news', post, postIds)).map(async ({ id, title }) => ({
      postId: id,
      title,
      outstanding: await count(outstanding(readsOf(ctx, id, placeId))),
    })),
  );
}
