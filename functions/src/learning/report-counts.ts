import { matchesSearch } from '@domain/common/text';
import { courseContent } from '@domain/learning/course';
import {
  headCount,
  type CourseSummary,
  type LocationRow,
  type MissedQuestion,
  type ReportPage,
  type StateCounts,
} from '@domain/learning/report';
import type { CourseState } from '@domain/learning/standing';
import { NO_PLACE } from '@domain/reports/progress';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';
import { allLocations } from '../people/locations';
import { atPlace, count } from '../reports/records';
import { activeStaff, keyRef, requirePublication, standingsIn } from './records';

const LOCATIONS_A_PAGE = 15;
const MOST_MISSED = 10;

async function questionsOf(ctx: Context, courseId: string, version: number) {
  const key = parseDoc(courseContent.pick({ questions: true }), await keyRef(ctx, courseId, version).get());
  return key?.questions ?? [];
}

async function countStates(ctx: Context, courseId: string, locationId?: string): Promise<StateCounts> {
  const inState = (state: CourseState) => count(atPlace(standingsIn(ctx, courseId, state), locationId));
  const [staff, underWay, complete, passed] = await Promise.all([
    count(atPlace(activeStaff(ctx), locationId)),
    inState('underWay'),
    inState('complete'),
    inState('passed'),
  ]);
  // A leaver's standing follows a moment after their directory entry.
  return { notStarted: Math.max(staff - underWay - complete - passed, 0), underWay, complete, passed };
}

export async function summary(ctx: Context, { courseId }: { courseId: string }): Promise<CourseSummary> {
  const { publishedTitle: title, version } = await requirePublication(ctx, courseId);
  const [questions, counts] = await Promise.all([
    questionsOf(ctx, courseId, version),
    countStates(ctx, courseId),
  ]);
  return { title, hasTest: questions.length > 0, counts };
}

/** A page of locations by name, without those where nobody works. */
export async function byLocation(
  ctx: Context,
  { courseId, search, after = 0 }: { courseId: string; search: string; after?: number },
): Promise<ReportPage<LocationRow, number>> {
  const places = [...(await allLocations(ctx)), { id: NO_PLACE, name: '', region: '' }].filter(
    ({ name, region }) => matchesSearch(search, name, region),
  );
  const end = after + LOCATIONS_A_PAGE;
  const rows = await Promise.all(
    places
      .slice(after, end)
      .map(async ({ id, name }) => ({ id, name, counts: await countStates(ctx, courseId, id) })),
  );
  return { rows: rows.filter(({ counts }) => headCount(counts) > 0), next: end < places.length ? end : null };
}

/** The current questions that were answered wrongly most often, over every attempt that asked them. */
export async function missedQuestions(
  ctx: Context,
  { courseId }: { courseId: string },
): Promise<MissedQuestion[]> {
  const { version } = await requirePublication(ctx, courseId);
  const attempts = ctx.db.collection('attempts').where('courseId', '==', courseId);
  const tallies = await Promise.all(
    (await questionsOf(ctx, courseId, version)).map(async ({ id, text }) => ({
      id,
      text,
      missed: await count(attempts.where('wrongQuestionIds', 'array-contains', id)),
      asked: await count(attempts.where('questionIds', 'array-contains', id)),
    })),
  );
  return tallies
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed / b.asked - a.missed / a.asked)
    .slice(0, MOST_MISSED);
}
