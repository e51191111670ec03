import { FieldPath } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { matchesSearch, searchKeyOf } from '@domain/common/text';
import type { LearnerCursor, learnerFilter } from '@domain/learning/commands';
import type { LearnerRow, ReportPage } from '@domain/learning/report';
import { courseStanding, standingId } from '@domain/learning/standing';
import { directoryEntry, type User } from '@domain/people/user';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDocs, readMany } from '../core/documents';
import { activeStaff } from './records';
import { atLocation, requirePublication } from './report-counts';

/** How many people one request looks at. Those who have not started have no standing to query, so a state is sifted from a longer page. */
const LOOKED_AT = { plain: 25, byState: 200, export: 1000 };

/** A page of active staff by name, each with their standing. */
export async function learnerPage(
  ctx: Context,
  { courseId, search, locationId, state, after }: z.output<typeof learnerFilter>,
  size = state ? LOOKED_AT.byState : LOOKED_AT.plain,
): Promise<ReportPage<LearnerRow, LearnerCursor>> {
  const { publishedLessonIds } = await requirePublication(ctx, courseId);
  const key = searchKeyOf(search);
  let query = atLocation(activeStaff(ctx), locationId);
  if (key) query = query.where('searchKeys', 'array-contains', key);
  query = query.orderBy('sortName').orderBy(FieldPath.documentId()).limit(size);
  const { docs } = await (after ? query.startAfter(after.sortName, after.id) : query).get();

  const people = parseDocs(directoryEntry, docs).filter(({ displayName }) =>
    matchesSearch(search, displayName),
  );
  const ids = people.map(({ id }) => standingId({ courseId, userId: id }));
  const found = await readMany(ctx.db, 'courseStandings', courseStanding, ids);
  const standings = new Map(found.map((standing) => [standing.userId, standing]));

  const rows = people.map((person): LearnerRow => {
    const standing = standings.get(person.id);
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
  const last = docs[size - 1];
  return {
    rows: rows.filter((row) => !state || row.state === state),
    next: last ? { sortName: String(last.get('sortName')), id: last.id } : null,
  };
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
