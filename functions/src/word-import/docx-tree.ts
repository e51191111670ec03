import { markedNumber } from './docx-numbering';
import type { Findings } from './findings';

/** What mammoth hands to `transformDocument`, as far as it matters here. */
export interface Element {
  type: string;
  children?: Element[];
  value?: string;
  name?: string;
  styleId?: string | null;
  styleName?: string | null;
  numbering?: object | null;
  checked?: boolean;
  isHeader?: boolean;
  colSpan?: number;
  rowSpan?: number;
}

interface WordDocument extends Element {
  notes: { resolve: (reference: Element) => { body: Element[] } | null };
}

const COLUMNS_MAX = 63;

const text = (value: string): Element => ({ type: 'text', value });

/** A table's row is one line of Markdown, so a line break in it is written as a character reference. */
const CELL_BREAK = text('&#10;');

/** The outermost elements of a type within an element. */
const within = (element: Element, type: string): Element[] =>
  (element.children ?? []).flatMap((child) => (child.type === type ? child : within(child, type)));

const hasContent = (element: Element) =>
  within(element, 'image').length > 0 || within(element, 'text').some(({ value }) => value?.trim());

const numberOf = (paragraph: Element) => markedNumber(paragraph.children?.[0]?.name)?.label;

/** All the paragraphs in an element as one run of text, with their numbers or bullets, and `separator` for each line break. */
function flattened(element: Element, separator: Element): Element[] {
  const unbroken = (inline: Element): Element =>
    inline.type === 'break' ? separator : { ...inline, children: inline.children?.map(unbroken) };
  return within(element, 'paragraph')
    .filter((paragraph) => hasContent(paragraph) || numberOf(paragraph))
    .flatMap((paragraph, index) => {
      const sign = numberOf(paragraph) ?? (paragraph.numbering && '•');
      return [
        ...(index > 0 ? [separator] : []),
        ...(sign ? [text(`${sign} `)] : []),
        ...(paragraph.children ?? []).map(unbroken),
      ];
    });
}

/** Markdown's tables are plain grids under one heading row. A cell that spans rows is repeated in each. */
function asGrid(table: Element, findings: Findings): Element[] {
  const rows = within(table, 'tableRow').map((row) => within(row, 'tableCell'));
  const cells = rows.flat();
  // A table of one cell is a box around some text.
  if (cells.length <= 1) return cells[0]?.children ?? [];
  if (cells.some((cell) => cell.colSpan !== 1 || cell.rowSpan !== 1 || within(cell, 'table').length > 0))
    findings.lose('tableLayout');

  const grid = rows.map((): (Element[] | undefined)[] => []);
  rows.forEach((row, top) => {
    let left = 0;
    for (const cell of row) {
      while (grid[top]?.[left]) left++;
      const width = Math.min(cell.colSpan || 1, COLUMNS_MAX);
      const content = flattened(cell, CELL_BREAK);
      for (const covered of grid.slice(top, top + (cell.rowSpan ?? 1)))
        for (let column = 0; column < width; column++) covered[left + column] = column === 0 ? content : [];
    }
  });
  const columns = grid.reduce((most, row) => Math.max(most, row.length), 0);
  const children = grid.map((row, index) => ({
    type: 'tableRow',
    isHeader: index === 0,
    children: Array.from({ length: columns }, (_, column) => ({
      type: 'tableCell',
      colSpan: 1,
      rowSpan: 1,
      children: row[column] ?? [],
    })),
  }));
  return [{ ...table, children }];
}

/** Rewrites a Word document in the terms that Markdown has. */
export function simplify(document: WordDocument, levels: Map<string, number>, findings: Findings): Element {
  let hadContents = false;

  function paragraph(element: Element): Element[] {
    if (/^(toc|contents) (\d|heading)$/i.test(element.styleName ?? '')) {
      hadContents = true;
      return [];
    }
    const level = levels.get(element.styleId ?? '');
    if (!level) return [element];
    if (!hasContent(element)) return [];
    const heading = { ...element, styleId: `Heading${level}`, styleName: null, numbering: null };
    return [{ ...heading, children: flattened({ type: 'heading', children: [heading] }, text(' ')) }];
  }

  function visit(original: Element): Element[] {
    const element = { ...original, children: original.children?.flatMap(visit) };
    if (element.type === 'paragraph') return paragraph(element);
    if (element.type === 'table') return asGrid(element, findings);
    if (element.type === 'checkbox') return [text(element.checked ? '☑' : '☐')];
    if (element.type !== 'noteReference') return [element];
    // At the end of the document, a footnote would land in the last chapter.
    findings.lose('footnotes');
    const note = { type: 'note', children: document.notes.resolve(element)?.body };
    return [{ type: 'run', styleId: 'Footnote', children: flattened(note, text(' ')) }];
  }

  const children = document.children?.flatMap(visit);
  if (hadContents) findings.lose('contents');
  return { ...document, children };
}
