import { Fault, WHOLE_FILE } from '@domain/people/import/problems';
import { accentSamples, readPeople, TITLE_ROWS_MAX, type Reading } from '@domain/people/import/read-people';
import { IMPORT_BYTES_MAX, IMPORT_MEGABYTES_MAX, IMPORT_ROWS_MAX } from '@domain/people/import/records';

/** The readers are loaded on demand, since no other command needs their libraries. */
async function read(bytes: Buffer): Promise<Reading> {
  if (bytes.length > IMPORT_BYTES_MAX) throw new Fault('tooLarge', IMPORT_MEGABYTES_MAX);
  const { fileTypeFromBuffer } = await import('file-type');
  const kind = (await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' })))?.ext;
  if (kind === 'xlsx' || kind === 'xlsm' || kind === 'zip')
    return readPeople(await (await import('./read-xlsx')).readXlsx(bytes));
  // An .xls and an .xlsx with a password are both "cfb".
  if (kind === 'cfb' || kind === 'ods') throw new Fault('unreadable');
  const { readCsv } = await import('./read-csv');
  const { lines, assumed } = readCsv(bytes, IMPORT_ROWS_MAX + TITLE_ROWS_MAX + 2);
  const reading = readPeople(lines);
  return assumed ? { ...reading, namesToCheck: accentSamples(reading.people) } : reading;
}

/** The people in a CSV or xlsx file. It needs no server, so the operator's check reads exactly as the import does. */
export async function readPeopleFile(bytes: Buffer): Promise<Reading> {
  try {
    return await read(bytes);
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    return { people: [], problems: [error.at(WHOLE_FILE)], ignoredColumns: [], namesToCheck: [] };
  }
}
