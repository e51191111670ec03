import Papa from 'papaparse';

import { fold } from '../common/text';
import { CARD_TEXT_MAX, CARDS_MAX, COURSE_BYTES_MAX } from './course';

type Sides = { front: string; back: string };

export interface PasteProblem {
  kind: 'columns' | 'tooLong' | 'tooMany';
  /** The pasted row, counted from 1, and how it starts. */
  row?: number;
  start?: string;
  limit?: number;
}

const HEADINGS = ['front back', 'question answer', 'vorderseite ruckseite', 'frage antwort'];

const isHeading = (front: string, back: string) => HEADINGS.includes(fold(`${front} ${back}`));

/** Spreadsheets differ in which cells they quote. Without a sign that this one did, quotation marks are the editor's own. */
function rowsOf(text: string): string[][] {
  const literal = Papa.parse<string[]>(text, { delimiter: '\t', fastMode: true }).data;
  const unquoted = Papa.parse<string[]>(text, { delimiter: '\t' });
  const cells = literal.flat().filter(Boolean);
  const wasQuoted =
    unquoted.data.flat().some((cell) => /[\t\n]/.test(cell)) ||
    cells.some((cell) => /^".*""/.test(cell)) ||
    cells.every((cell) => cell.startsWith('"'));
  return wasQuoted && unquoted.errors.length === 0 ? unquoted.data : literal;
}

/** Reads two columns as a spreadsheet puts them on the clipboard. `room` is how many more cards the lesson can take. */
export function readPastedCards(text: string, room: number): { cards: Sides[] } | { problem: PasteProblem } {
  const tooMany = { problem: { kind: 'tooMany', limit: CARDS_MAX } } as const;
  if (text.length > COURSE_BYTES_MAX) return tooMany;

  const cards: Sides[] = [];
  let swapped = false;
  for (const [index, row] of rowsOf(text.replace(/\r\n?/g, '\n')).entries()) {
    const [front, back, ...more] = row.map((cell) => cell.trim()).filter(Boolean);
    if (front === undefined) continue;
    const where = { row: index + 1, start: front.slice(0, 40) };
    if (back === undefined || more.length > 0) return { problem: { kind: 'columns', ...where } };
    if (Math.max(front.length, back.length) > CARD_TEXT_MAX) {
      return { problem: { kind: 'tooLong', limit: CARD_TEXT_MAX, ...where } };
    }
    if (isHeading(back, front)) swapped = true;
    else if (!isHeading(front, back)) cards.push(swapped ? { front: back, back: front } : { front, back });
  }
  return cards.length > room ? tooMany : { cards };
}
