import { FieldPath } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { instant } from '@domain/common/fields';
import { matchesSearch, searchKeyOf } from '@domain/common/text';
import type { LearnerCursor, learnerFilter } from '@domain/learning/commands';
import type { LearnerRow, ReportPage } from '@domain/learning/report';
import { courseStanding, standingId, type CourseState } from '@domain/learning/standing';
import { directoryEntry, type User } from '@domain/people/user';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDocs, readMany, stamp } from '../core/documents';
import { atPlace } from '../reports/records';
import { activeStaff, standingsIn } from './records';
import { requirePublication } from './report-counts';

type Filter = z.output<typeof learnerFilter>;

/** How many people one request looks at. A page that is sifted for a state is longer. */
const LOOKED_AT = { plain: 25, sifted: 100, export: 1000 };

async function pageByName(ctx: Context, { courseId, search, locationId, after }: Filter, size: number) {
  const key = searchKeyOf(search);
  let query = atPlace(activeStaff(ctx), locationId);
  if (key) query = query.where('searchKeys', 'array-contains', key);
  query = query.orderBy('sortName').orderBy(FieldPath.documentId()).limit(size);
  const { docs } = await (after ? query.startAfter(after.key, after.id) : query).get();

  const people = parseDocs(directoryEntry, docs).filter(({ displayName }) =>
    matchesSearch(search, displayName),
  );
  const ids = people.map(({ id }) => standingId({ courseId, userId: id }));
  const standings = await readMany(ctx.db, 'courseStandings', courseStanding, ids);
  const last = docs[size - 1];
  return { people, standings, next: last ? { key: String(last.get('sortName')), id: last.id } : null };
}

async function pageByState(ctx: Context, { courseId, after }: Filter, state: CourseState) {
  const query = standingsIn(ctx, courseId, state)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(LOOKED_AT.plain);
  const page =
    typeof after?.key === 'number'
      ? query.startAfter(stamp(after.key), standingId({ courseId, userId: after.id }))
      : query;

  const standings = parseDocs(courseStanding.extend({ updatedAt: instant }), (await page.get()).docs);
  const ids = standings.map(({ userId }) => userId);
  const people = await readMany(ctx.db, 'directory', directoryEntry, ids);
  const last = standings[LOOKED_AT.plain - 1];
  return { people, standings, next: last ? { key: last.updatedAt, id: last.userId } : null };
}

/**
 * A page of active staff, each with their standing. It goes by name, except that one state across the whole franchise
 * goes by its standings, latest first: sifting everyone for a rare state would read them all. Those who have not
 * started have no standing, so they are always sifted.
 */
export async function learnerPage(
  ctx: Context,
  filter: Filter,
  size = filter.state ? LOOKED_AT.sifted : LOOKED_AT.plain,
): Promise<ReportPage<LearnerRow, LearnerCursor>> {
  const { courseId, search, locationId, state } = filter;
  const { publishedLessonIds } = await requirePublication(ctx, courseId);
  const { people, standings, next } =
    state && state !== 'notStarted' && !search.trim() && !locationId
      ? await pageByState(ctx, filter, state)
      : await pageByName(ctx, filter, size);
  const standingOf = new Map(standings.map((standing) => [standing.userId, standing]));

  const rows = people.map((person): LearnerRow => {
    const standing = standingOf.get(person.id);
    return {
      id: person.id,
      name: person.displayName,
      locationId: person.locationId,
      state: standing?.state ?? 'notStarted',
      lessonsDone: publishedLessonIds.filter((id) => standing?.doneLessonIds.includes(id)).length,
      lessons: publishedLessonIds.length,
      bestScore: standing?.bestScore ?? null,
      attempts: standing?.attempts ?? 0,
      lastAttemptAt: standing?.lastAttemptAt ?? null,
    };
  });
  return { rows: rows.filter((row) => !state || row.state === state), next };
}

/** A long page for the CSV file. The first one is written to the audit log. */
export async function exportPage(
  ctx: Context,
  input: { courseId: string; after?: LearnerCursor },
  caller: User,
) {
  if (!input.after) {
    const { title } = await requirePublication(ctx, input.courseId);
    const batch = ctx.db.batch();
    audit(ctx, batch, { action: 'exportedCourseReport', actorId: caller.id, detail: title });
    await batch.commit();
  }
  return learnerPage(ctx, { ...input, search: '' }, LOOKED_AT.export);
}
