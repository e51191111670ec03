import { analyse } from 'chardet';
import iconv from 'iconv-lite';

import { linkTarget } from '@domain/markdown/links';
import { createParser } from '@domain/markdown/parser';
import { Refusal } from '@domain/refusal';

import { requireTextFits } from './docx-package';
import type { Findings } from './findings';

/** What editors save. A text with few accents is too little for chardet to tell other code pages apart. */
const ENCODINGS = /^(UTF-8|UTF-16[LB]E|windows-1252|ISO-8859-1)$/;
const SAMPLE = 1024 * 1024;

const FRONT_MATTER = /^---[ \t]*\n[\w-]+:[^]{0,5000}?\n---[ \t]*\n/;
const EMBEDDED_IMAGE = /data:image\/[\w+.-]+;base64,([\w+/=]+)/;

/** An image in its usual form, and in the form that refers to a definition elsewhere. */
const IMAGE = /!\[[^\]\n]*\](?:\([^()\n]*(?:\([^()\n]*\)[^()\n]*)*\)|\[[^\]\n]*\])?/g;

// Unlike the app's parser, this one knows HTML, so that it can be reported.
const parser = createParser().set({ html: true });

function decode(bytes: Buffer): string {
  const guess = analyse(bytes.subarray(0, SAMPLE)).find(({ name }) => ENCODINGS.test(name))?.name;
  return iconv.decode(bytes, guess?.startsWith('UTF') ? guess : 'windows-1252');
}

export function readMarkdown(bytes: Buffer, findings: Findings): string {
  requireTextFits(bytes.length);
  const whole = decode(bytes)
    .replace(/\r+\n|\r/g, '\n')
    .normalize();
  if (whole.includes('\0')) throw new Refusal('wordImport.refusals.wrongType');
  const text = whole.replace(FRONT_MATTER, '');
  if (text !== whole) findings.lose('frontMatter');

  const definitions = {};
  const blocks = parser.parse(text, definitions);
  const lines = text.split('\n');

  /** Only an image that is in the file itself can be carried over. */
  function carried(source: string): string {
    const [image] = parser.parseInline(source, definitions)[0]?.children ?? [];
    if (image?.type !== 'image') return source;
    const address = String(image.attrGet('src'));
    const embedded = EMBEDDED_IMAGE.exec(address)?.[1];
    if (embedded) return `![${image.content}](${findings.keepImage(Buffer.from(embedded, 'base64'))})`;
    findings.lose('images', { example: address });
    return linkTarget(address) === 'outside' ? `[${image.content || address}](<${address}>)` : image.content;
  }

  const withImages = new Set<number>();
  let rows: [number, number] = [0, 0];
  for (const block of blocks) {
    // A table's cells have no lines of their own, so they go by their row's.
    rows = block.map ?? rows;
    for (const token of [block, ...(block.children ?? [])]) {
      const address = String(token.attrGet('href') ?? '');
      if (token.type.startsWith('html_')) findings.lose('html', { example: token.content });
      if (address && linkTarget(address) !== 'outside') findings.lose('links', { example: address });
      if (token.type === 'image') for (let row = rows[0]; row < rows[1]; row++) withImages.add(row);
    }
  }
  return lines
    .map((line, row) => (withImages.has(row) ? line.replace(IMAGE, carried) : line))
    .filter((line) => !/^\[[^\]]+\]: <?data:image\//.test(line))
    .join('\n');
}
