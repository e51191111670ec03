import Papa from 'papaparse';

import type { Locale } from './fields';

export const CSV_TYPE = 'text/csv';

export type CsvCell = string | number | null | undefined;

/** Text that a spreadsheet would run, or that already starts like such text once escaped. */
const FORMULA = /^'*[=+\-@\t\r]/;

/**
 * A table as Excel opens it with a double click: the byte order mark announces UTF-8, and a German Excel splits at
 * semicolons. Text that looks like a formula gets a leading apostrophe.
 */
export function toCsv(rows: readonly (readonly CsvCell[])[], locale: Locale): string {
  const delimiter = locale === 'de' ? ';' : ',';
  return `\uFEFF${Papa.unparse([...rows], { delimiter, escapeFormulae: FORMULA })}\r\n`;
}

/** A cell as it was before `toCsv` escaped it. */
export const unescapeCell = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
