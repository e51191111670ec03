import escape from 'escape-html';

import { linkTarget } from '@domain/markdown/links';
import { createParser } from '@domain/markdown/parser';
import type { PostRevision } from '@domain/news/revision';

import type { ExportStyle } from './table';

/** One wording as HTML. Paper has no links, so their addresses are spelled out. */
export function printedWording(
  { words, time }: ExportStyle,
  wording: PostRevision,
  images: Map<string, string>,
) {
  const { revision, createdAt, asksToConfirm, title, body, imageUrls } = wording;
  const unused = new Map(images);

  // Each image shows once, so that repeating it cannot blow the page up.
  function picture(url: string, description = '') {
    const source = unused.get(url);
    unused.delete(url);
    const label = escape(description ? `${words.image}: ${description}` : words.image);
    return source ? `<img src="${source}" alt="${label}">` : `[${label}]`;
  }

  const parser = createParser();
  const { rules } = parser.renderer;
  let address = '';
  rules.image = (tokens, at) => picture(String(tokens[at]?.attrGet('src')), tokens[at]?.content);
  rules.link_open = (tokens, at) => {
    const href = String(tokens[at]?.attrGet('href'));
    address = tokens[at]?.info !== 'auto' && linkTarget(href) ? ` (${escape(href)})` : '';
    return '<u>';
  };
  rules.link_close = () => `</u>${address}`;

  const note = [
    `${words.version} ${revision}`,
    time(createdAt),
    asksToConfirm ? words.asksToConfirm : words.asksNothing,
  ];
  return [
    `<article><p class="note">${note.join(' · ')}</p><h3>${escape(title)}</h3>`,
    parser.render(body),
    ...imageUrls.map((url) => picture(url)),
    '</article>',
  ].join('\n');
}
