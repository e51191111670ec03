import readWorkbook from 'read-excel-file/node';

import { Fault } from '@domain/people/import/problems';
import { headerIndex, type Line } from '@domain/people/import/read-people';
import { IMPORT_ROWS_MAX } from '@domain/people/import/records';

import { unpackedSizes } from '../../core/unpacked-size';

/** Room for the most rows with some forty columns each. */
const UNPACKED_MAX = 64 * 2 ** 20;

function fitsUnpacked(bytes: Buffer): boolean {
  let room = UNPACKED_MAX;
  for (const [, size] of unpackedSizes(bytes)) if ((room -= size) < 0) return false;
  return true;
}

async function readSheets(bytes: Buffer) {
  try {
    if (fitsUnpacked(bytes)) return await readWorkbook(bytes);
  } catch {
    throw new Fault('unreadable');
  }
  throw new Fault('tooManyRows', IMPORT_ROWS_MAX);
}

/** The rows that are not empty, of the one sheet that lists people. */
export async function readXlsx(bytes: Buffer): Promise<Line[]> {
  const lists = (await readSheets(bytes))
    .map(({ sheet, data }) => ({
      sheet,
      lines: data.flatMap((values, index) =>
        values.some(Boolean) ? { row: index + 1, cells: values.map((value) => String(value ?? '')) } : [],
      ),
    }))
    .filter(({ lines }) => headerIndex(lines) >= 0);
  if (lists.length > 1) throw new Fault('severalSheets', lists.map(({ sheet }) => sheet).join(', '));
  return lists[0]?.lines ?? [];
}
