import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { headerIndex, TITLE_ROWS_MAX, type Line } from '@domain/people/import/read-people';

/** chardet's confidence for well-formed Unicode. Its ranking of code pages goes by prose, and fails on lists of names. */
const WELL_FORMED = 80;

/** What the letters of a Mac, DOS, Central European or Cyrillic code page look like in Windows-1252. */
const OTHER_CODE_PAGE = /\p{L}[ŸŠŽ]|\p{L}[‚„”†‡…™£¥§¹³¾¿¯]\p{L}|[£¯…™†]\p{Ll}|\p{Ll}[¹³§‚]|[À-ÿ]{4}/u;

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

/** One sign of another code page puts every accented letter of the file in doubt. */
function doubtAccents(line: Line): Line {
  const accented = line.cells.find((cell) => /[^\p{ASCII}\s]/u.test(cell));
  return accented ? { ...line, fault: ['garbled', accented] } : line;
}

/** The first `most` rows of a CSV file that are not empty. */
export function readCsv(bytes: Buffer, most: number): Line[] {
  const unicode = analyse(bytes).find(
    ({ name, confidence }) => name.startsWith('UTF') && confidence >= WELL_FORMED,
  )?.name;
  const text = iconv.decode(bytes, unicode ?? 'windows-1252').replace(/\r+\n|\r/g, '\n');

  // Papa's own guess is misled by a title row, and by commas between roles. The headings settle it.
  const delimiter = [';', '\t', ',', '|'].find(
    (one) => headerIndex(parse(text, one, TITLE_ROWS_MAX + 1)) >= 0,
  );
  const lines = delimiter ? parse(text, delimiter, most) : [];
  return !unicode && OTHER_CODE_PAGE.test(text) ? lines.map(doubtAccents) : lines;
}
