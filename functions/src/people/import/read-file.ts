import { Fault, WHOLE_FILE } from '@domain/people/import/problems';
import { readPeople, TITLE_ROWS_MAX, type Line, type Reading } from '@domain/people/import/read-people';
import { IMPORT_BYTES_MAX, IMPORT_MEGABYTES_MAX, IMPORT_ROWS_MAX } from '@domain/people/import/records';

/** The readers are loaded on demand, since no other command needs their libraries. */
async function readLines(bytes: Buffer): Promise<Line[]> {
  if (bytes.length > IMPORT_BYTES_MAX) throw new Fault('tooLarge', IMPORT_MEGABYTES_MAX);
  const { fileTypeFromBuffer } = await import('file-type');
  const kind = (await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' })))?.ext;
  if (kind === 'xlsx' || kind === 'xlsm' || kind === 'zip')
    return (await import('./read-xlsx')).readXlsx(bytes);
  // An .xls and an .xlsx with a password are both "cfb".
  if (kind === 'cfb' || kind === 'ods') throw new Fault('unreadable');
  return (await import('./read-csv')).readCsv(bytes, IMPORT_ROWS_MAX + TITLE_ROWS_MAX + 2);
}

/** The people in a CSV or xlsx file. It needs no server, so the operator's check reads exactly as the import does. */
export async function readPeopleFile(bytes: Buffer): Promise<Reading> {
  try {
    return readPeople(await readLines(bytes));
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    return { people: [], problems: [error.at(WHOLE_FILE)], ignoredColumns: [] };
  }
}
