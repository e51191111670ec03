import { format } from 'date-fns/format';
import { t } from 'i18next';

import { CSV_TYPE, toCsv, type CsvCell } from '@domain/common/csv';
import type { LearnerCursor } from '@domain/learning/commands';
import type { LearnerRow } from '@domain/learning/report';

import { usePreferences } from '@/lib/preferences';

import { runCommand } from '../commands';
import { saveFile } from '../save-file';

const COLUMNS = [
  'name',
  'location',
  'state',
  'lessonsDone',
  'lessons',
  'bestScorePct',
  'attempts',
  'lastAttempt',
] as const;

async function fetchRows(courseId: string, after?: LearnerCursor): Promise<LearnerRow[]> {
  const { rows, next } = await runCommand('learning.export', { courseId, after });
  return next ? [...rows, ...(await fetchRows(courseId, next))] : rows;
}

/** Saves a CSV file with a row for every active member of staff. */
export async function exportReport(
  courseId: string,
  title: string,
  locationName: (id: string | null) => string,
): Promise<void> {
  const cellsOf = (row: LearnerRow): CsvCell[] => [
    row.name,
    locationName(row.locationId),
    t(`learning.states.${row.state}`),
    row.lessonsDone,
    row.lessons,
    row.bestScore,
    row.attempts,
    row.lastAttemptAt && format(row.lastAttemptAt, 'yyyy-MM-dd HH:mm'),
  ];
  const table = [
    COLUMNS.map((column) => t(`learning.report.columns.${column}`)),
    ...(await fetchRows(courseId)).map(cellsOf),
  ];
  await saveFile({
    name: `${format(Date.now(), 'yyyy-MM-dd')} ${title}.csv`,
    type: CSV_TYPE,
    content: toCsv(table, usePreferences.getState().locale),
  });
}
