import { formatISO } from 'date-fns/formatISO';
import { t } from 'i18next';

import { CSV_TYPE, toCsv } from '@domain/common/csv';
import { MINUTE, type Locale } from '@domain/common/fields';
import { peopleCsv } from '@domain/people/export';
import type { PeopleFilter } from '@domain/people/filter';
import { describeProblem, type ImportProblem } from '@domain/people/import/problems';

import { runCommand } from './commands';
import { saveFile } from './save-file';

const saveCsv = (name: string, content: string) => saveFile({ name: `${name}.csv`, type: CSV_TYPE, content });

export async function savePeople(filter: PeopleFilter): Promise<void> {
  const { csv } = await runCommand('people.export', filter, 3 * MINUTE);
  await saveCsv(`${t('people.list.title')} ${formatISO(Date.now(), { representation: 'date' })}`, csv);
}

export const saveTemplate = (locale: Locale) => saveCsv(t('people.list.title'), peopleCsv([], [], locale));

export function saveProblems(problems: ImportProblem[], locale: Locale): Promise<void> {
  const rows = problems.map((problem) => [problem.row, describeProblem(problem, locale)]);
  return saveCsv(
    t('people.import.groups.faulty'),
    toCsv([[t('people.import.row'), t('people.import.cause')], ...rows], locale),
  );
}
