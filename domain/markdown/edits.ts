/** The text in an editor, and what is selected in it. */
export interface Typing {
  text: string;
  start: number;
  end: number;
}

export type Edit = (typing: Typing) => Typing;

/** Puts `before + inner + after` in place of the selection, and selects `inner`. */
function replace({ text, start, end }: Typing, before: string, inner: string, after: string): Typing {
  const from = start + before.length;
  return {
    text: text.slice(0, start) + before + inner + after + text.slice(end),
    start: from,
    end: from + inner.length,
  };
}

/** A double click also selects the space after a word, and a mark beside a space marks nothing. */
function tightened({ text, start, end }: Typing): Typing & { inner: string } {
  const selected = text.slice(start, end);
  const from = end - selected.trimStart().length;
  const inner = selected.trim();
  return { text, start: from, end: from + inner.length, inner };
}

const LINE_MARK = /^(#{1,6}|[-*+]|\d+[.)]) /;

/** Makes the selection bold (`**`) or italic (`*`), or plain if it already is. */
export const emphasise =
  (mark: '*' | '**', placeholder: string): Edit =>
  (typing) => {
    const { text, start, end, inner } = tightened(typing);
    let stars = 0;
    while (text[start - stars - 1] === '*' && text[end + stars] === '*') stars++;
    if (mark === '*' ? stars % 2 === 1 : stars >= 2)
      return replace({ text, start: start - mark.length, end: end + mark.length }, '', inner, '');
    if (!inner.includes('\n')) return replace({ text, start, end }, mark, inner || placeholder, mark);

    // Emphasis ends with its paragraph or list item, so each line gets its own.
    const lines = inner.split('\n').map((line) => {
      const lead = LINE_MARK.exec(line)?.[0] ?? '';
      const rest = line.slice(lead.length).trim();
      return rest ? lead + mark + rest + mark : line;
    });
    return replace({ text, start, end }, '', lines.join('\n'), '');
  };

/** Starts each selected line with a heading's or a list's mark, or takes it away if they all have it. */
export const markLines =
  (markOf: (index: number) => string): Edit =>
  ({ text, start, end }) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
    const lines = text.slice(from, to).split(/\n+/);
    const marked = lines.every((line, index) => line.startsWith(markOf(index)));
    const changed = lines
      .map((line, index) => (marked ? '' : markOf(index)) + line.replace(LINE_MARK, ''))
      .join('\n');
    const whole = { text, start: from, end: to };
    return start === end ? replace(whole, changed, '', '') : replace(whole, '', changed, '');
  };

const escapeLabel = (label: string) => label.replace(/\s+/g, ' ').replace(/[\\[\]]/g, '\\$&');

/** Makes a link of the selection, and selects what is left to type: its label or its address. */
export const link =
  (placeholder: string): Edit =>
  (typing) => {
    const { inner, ...selection } = tightened(typing);
    return /^https?:\/\/\S+$/.test(inner)
      ? replace(selection, '[', placeholder, `](${inner})`)
      : replace(selection, `[${escapeLabel(inner) || placeholder}](`, 'https://', ')');
  };

/** Puts a block after the selection, with an empty line on each side. */
function block({ text, end }: Typing, markdown: string, selects?: string): Typing {
  const before = text.slice(0, end);
  const gap = !before || before.endsWith('\n\n') ? '' : before.endsWith('\n') ? '\n' : '\n\n';
  const added = `${gap}${markdown}\n\n`;
  const start = end + (selects ? added.indexOf(selects) : added.length);
  return { text: before + added + text.slice(end), start, end: start + (selects?.length ?? 0) };
}

export const table =
  (headings: string[]): Edit =>
  (typing) => {
    const rows = [headings, ...['---', ' ', ' '].map((cell) => headings.map(() => cell))];
    return block(typing, rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n'), headings[0]);
  };

export const image =
  (description: string, url: string): Edit =>
  (typing) =>
    block(typing, `![${escapeLabel(description)}](${url})`);
