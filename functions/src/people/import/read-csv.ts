import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { headerIndex, TITLE_ROWS_MAX, type Line } from '@domain/people/import/read-people';

function parse(text: string, delimiter: string, most: number): Line[] {
  const lines: Line[] = [];
  let row = 0;
  // Hand-typed files have a space before an opening quotation mark, which would then count as text.
  Papa.parse<string[]>(
    text.replace(new RegExp(`(^|${delimiter}) +"(?!")(?=[^${delimiter}\n])`, 'gm'), '$1"'),
    {
      delimiter,
      newline: '\n',
      step({ data: cells, errors }, parser) {
        row += 1;
        if (errors.length > 0) lines.push({ row, cells, fault: ['openQuote'] });
        else if (cells.some((cell) => cell.trim())) lines.push({ row, cells });
        if (lines.length >= most) parser.abort();
      },
    },
  );
  return lines;
}

/** Turkish Windows has Ğ, İ, Ş, ğ, ı and ş at the places of these, so they cannot be taken on trust. */
const AMBIGUOUS = /[ÐÝÞðýþ]/g;

/** The first `most` rows of a CSV file that are not empty, and whether its code page had to be assumed. */
export function readCsv(bytes: Buffer, most: number): { lines: Line[]; assumed: boolean } {
  // chardet knows Unicode for certain. Code pages it tells apart by prose, which a list of names lacks.
  const unicode = analyse(bytes).find(({ name }) => name.startsWith('UTF'))?.name;
  const decoded = iconv.decode(bytes, unicode ?? 'windows-1252').replace(/\r{1,2}\n|\r/g, '\n');
  const text = unicode ? decoded : decoded.replace(AMBIGUOUS, '\uFFFD');

  // Papa's own guess is misled by a title row, and by commas between roles. The headings settle it.
  const delimiter = [';', '\t', ',', '|'].find(
    (one) => headerIndex(parse(text, one, TITLE_ROWS_MAX + 1)) >= 0,
  );
  return { lines: delimiter ? parse(text, delimiter, most) : [], assumed: !unicode };
}
