import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { describeProblem, WHOLE_FILE } from '@domain/people/import/problems';
import { IMPORT_BYTES_MAX } from '@domain/people/import/records';

import { readPeopleFile } from '../people/import/read-file';
import { runCli } from './run';

runCli(async () => {
  const [file, ...others] = process.argv.slice(2);
  if (!file || others.length > 0) throw new Error('Usage: npm run -s people:check -- FILE');
  // npm runs a script in the project's root, wherever it was called. One byte past the limit is enough to refuse.
  const start = createReadStream(resolve(process.env.INIT_CWD ?? '', file), { end: IMPORT_BYTES_MAX });
  const { people, problems, ignoredColumns, namesToCheck } = await readPeopleFile(await buffer(start));
  const reading = {
    people: people.map(({ email, displayName, roles, location }) => ({
      email,
      displayName,
      roles,
      location,
    })),
    problems: problems.map((problem) => ({ row: problem.row, message: describeProblem(problem, 'en') })),
  };
  console.log(JSON.stringify(reading, null, 2));
  if (ignoredColumns.length > 0) console.error(`Columns that are not read: ${ignoredColumns.join(', ')}`);
  if (namesToCheck.length > 0) {
    console.error(
      `Read as Windows-1252. If one of these is misspelt, save the file as .xlsx or “CSV UTF-8”: ${namesToCheck.join(', ')}`,
    );
  }
  if (problems[0]?.row === WHOLE_FILE) process.exitCode = 1;
});
