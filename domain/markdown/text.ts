import type { Token } from 'markdown-it';

import { parser } from './parser';

/** How much Markdown an excerpt reads, so that its cost does not grow with the body. */
const EXCERPT_SOURCE = 4000;

function inlineText(tokens: Token[], withAddresses: boolean): string {
  let address = '';
  return tokens
    .map((token) => {
      if (token.type === 'link_open' && withAddresses)
        address = token.info === 'auto' ? '' : ` (${token.attrGet('href')})`;
      if (token.type === 'link_close') return address;
      if (token.type.endsWith('break')) return '\n';
      return token.type === 'image' ? '' : token.content;
    })
    .join('')
    .trim();
}

/** The words of parsed Markdown: a line for each paragraph, list item or table row. */
export function textOfTokens(tokens: Token[], { withAddresses = false } = {}): string {
  const lines: string[] = [];
  let cells: string[] | null = null;
  for (const token of tokens) {
    if (token.type === 'tr_open') cells = [];
    const text = token.children ? inlineText(token.children, withAddresses) : token.content.trim();
    if (text) (cells ?? lines).push(text);
    if (token.type === 'tr_close') {
      if (cells?.length) lines.push(cells.join(' · '));
      cells = null;
    }
  }
  return lines.join('\n');
}

/** A body without its marks and images. `withAddresses` adds each link's address after its label. */
export const plainText = (body: string, options?: { withAddresses?: boolean }) =>
  textOfTokens(parser.parse(body, {}), options);

/** A slice that leaves no half of an emoji at either end. */
export const sliceWhole = (text: string, from: number, to?: number) =>
  text.slice(from, to).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');

/** The start of a body as one line of at most `max` characters. */
export function excerpt(body: string, max = 200): string {
  const text = plainText(sliceWhole(body, 0, max + EXCERPT_SOURCE)).replace(/\s+/g, ' ');
  if (text.length <= max) return text;
  const lastSpace = text.lastIndexOf(' ', max - 1);
  return `${sliceWhole(text, 0, lastSpace > max / 2 ? lastSpace : max - 1)}…`;
}

/** The address of each image in a body, once, in order. They are typed text: check whose they are. */
export function imageUrls(body: string): string[] {
  const inline = parser.parse(body, {}).flatMap((token) => token.children ?? []);
  return [...new Set(inline.filter(({ type }) => type === 'image').map((one) => String(one.attrGet('src'))))];
}
