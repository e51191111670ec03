import { readCells, tidyCell } from './cells';
import { Fault, type Cause, type ImportProblem } from './problems';
import { IMPORT_ROWS_MAX, type ImportRow } from './records';
import { columnNamed, type ColumnName } from './vocabulary';

/** How many rows of titles and notes may stand above the headings. */
export const TITLE_ROWS_MAX = 30;
const COLUMNS_MAX = 200;

/** A row of a table that is not empty. */
export interface Line {
  row: number;
  cells: string[];
  /** What was already wrong with it in the file's own format. */
  fault?: [Cause, string?];
}

export interface Reading {
  people: ImportRow[];
  problems: ImportProblem[];
  ignoredColumns: string[];
  /** Where a file does not say how its letters are stored: names by which a person can tell if they were read right. */
  namesToCheck: string[];
}

function isHeader({ cells }: Line): boolean {
  const columns = cells.slice(0, COLUMNS_MAX).map(columnNamed);
  return (
    columns.includes('email') &&
    (['name', 'firstName', 'lastName'] as const).some((one) => columns.includes(one))
  );
}

export const headerIndex = (lines: Line[]) => lines.slice(0, TITLE_ROWS_MAX + 1).findIndex(isHeader);

/** The people in a table, and the rows that are faulty. Throws a `Fault` that concerns the whole table. */
export function readPeople(lines: Line[]): Reading {
  const start = headerIndex(lines);
  const headings = lines[start]?.cells.map(tidyCell);
  if (!headings) throw new Fault('noHeader');
  const body = lines.slice(start + 1);
  if (body.length > IMPORT_ROWS_MAX) throw new Fault('tooManyRows', IMPORT_ROWS_MAX);

  const columns = headings
    .slice(0, COLUMNS_MAX)
    .map(columnNamed)
    .map((column, index, all) => (all.indexOf(column) === index ? column : undefined));
  const people = new Map<string, ImportRow>();
  const problems: ImportProblem[] = [];

  for (const { row, cells, fault } of body) {
    const cell = (column: ColumnName) => tidyCell(cells[columns.indexOf(column)] ?? '');
    // Lists that were pasted together repeat their headings.
    if (columns.every((column, index) => !column || cell(column) === headings[index])) continue;
    try {
      if (fault) throw new Fault(...fault);
      if (cells.slice(headings.length).some(tidyCell)) throw new Fault('extraCells');
      const person = { row, ...readCells(cell) };
      const earlier = people.get(person.email);
      if (earlier) throw new Fault('repeatedEmail', earlier.row);
      people.set(person.email, person);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      problems.push(error.at(row));
    }
  }
  const ignoredColumns = columns.flatMap((column, index) => (!column && headings[index]?.slice(0, 60)) || []);
  return { people: [...people.values()], problems, ignoredColumns, namesToCheck: [] };
}

/** A few names that between them show every character beyond ASCII. If these read right, all do. */
export function accentSamples(people: ImportRow[]): string[] {
  const samples = new Map<string, string>();
  for (const name of people.flatMap(({ displayName, location, region }) => [
    displayName,
    location ?? '',
    region,
  ]))
    for (const [character] of name.matchAll(/[^ -~]/g))
      if (!samples.has(character)) samples.set(character, name);
  return [...new Set(samples.values())];
}
