import { FieldPath } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { instant } from '@domain/common/fields';
import { fold, matchesSearch, searchKeyOf } from '@domain/common/text';
import type { LearnerCursor, learnerFilter } from '@domain/learning/commands';
import type { LearnerRow, ReportPage } from '@domain/learning/report';
import { courseStanding, standingId, type CourseState } from '@domain/learning/standing';
import { directoryEntry, type User } from '@domain/people/user';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDocs, readMany, stamp } from '../core/documents';
import { atOneInstant, atPlace } from '../reports/records';
import { activeStaff, requirePublication, standingsIn } from './records';
import { unstarted } from './report-unstarted';

type Filter = z.output<typeof learnerFilter>;

/** How many people one request looks at. A page that is sifted for a state is longer. */
const LOOKED_AT = { plain: 25, sifted: 100, export: 1000 };

/** Where fewer than one in this many have not started, a sifted page would hardly fill a screen. */
const RARE = 8;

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

/** Null while sifting by name finds enough of them. */
const pageOfRareUnstarted = (ctx: Context, { courseId, after }: Filter) =>
  atOneInstant(ctx, async (tx) => {
    const { staff, started, first } = await unstarted(ctx, tx, courseId, after?.id);
    if (!after && (staff < LOOKED_AT.sifted || (staff - started) * RARE >= staff)) return null;
    const people = await first(LOOKED_AT.plain);
    const last = staff - started > people.length && people.at(-1);
    people.sort((a, b) => fold(a.displayName).localeCompare(fold(b.displayName)));
    return { people, standings: [], next: last ? { key: null, id: last.id } : null };
  });

/** A list goes by name, except for one state across the whole franchise: sifting for a rare one would read everyone. */
async function findPage(ctx: Context, filter: Filter, size: number) {
  const { search, locationId, state, after } = filter;
  if (!state || search.trim() || locationId || typeof after?.key === 'string')
    return pageByName(ctx, filter, size);
  if (state !== 'notStarted') return pageByState(ctx, filter, state);
  return (await pageOfRareUnstarted(ctx, filter)) ?? pageByName(ctx, filter, size);
}

/** A page of active staff, each with their standing. */
export async function learnerPage(
  ctx: Context,
  filter: Filter,
  size = filter.state ? LOOKED_AT.sifted : LOOKED_AT.plain,
): Promise<ReportPage<LearnerRow, LearnerCursor>> {
  const { courseId, state } = filter;
  const { publishedLessonIds } = await requirePublication(ctx, courseId);
  const { people, standings, next } = await findPage(ctx, filter, size);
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
    const { publishedTitle } = await requirePublication(ctx, input.courseId);
    const batch = ctx.db.batch();
    audit(ctx, batch, { action: 'exportedCourseReport', actorId: caller.id, detail: publishedTitle });
    await batch.commit();
  }
  return learnerPage(ctx, { ...input, search: '' }, LOOKED_AT.export);
}
