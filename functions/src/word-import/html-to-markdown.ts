import { tables } from '@joplin/turndown-plugin-gfm';
import Turndown from 'turndown';

import { linkTarget } from '@domain/markdown/links';

import { markedNumber, NUMBER_MARK } from './docx-numbering';
import type { Findings } from './findings';

const PLAIN = '0123456789+-()';
const SHIFTED: Record<string, string> = { SUP: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾', SUB: '₀₁₂₃₄₅₆₇₈₉₊₋₍₎' };
const MARKS: Record<string, string> = { STRONG: '**', EM: '*', S: '~~' };

const isLetter = (character = '') => /[\p{L}\p{N}]/u.test(character);
const isSign = (character = '') => /[\p{P}\p{S}]/u.test(character);

/** Markdown reads no emphasis between a sign inside and a letter outside, as in `**Note:**text`, so a space parts them. */
function emphasised(content: string, node: HTMLElement): string {
  if (!content.trim()) return content;
  const [own, mark] = [node.textContent, MARKS[node.nodeName]];
  const gap = (edge: number, neighbour: string | undefined) =>
    isSign(content.at(edge)) && own.at(edge)?.trim() && isLetter(neighbour) ? ' ' : '';
  const before = gap(0, node.previousSibling?.textContent?.at(-1));
  return `${before}${mark}${content.trim()}${mark}${/\n$/.test(content) ? '\n' : gap(-1, node.nextSibling?.textContent?.[0])}`;
}

function listItem(content: string, item: HTMLElement, numbers: WeakMap<Node, number>): string {
  if (!content.trim()) return '';
  const marked = markedNumber(item.querySelector(`a[id^="${NUMBER_MARK}"]`)?.id);
  const number = marked?.count ?? ((item.previousSibling && numbers.get(item.previousSibling)) ?? 0) + 1;
  numbers.set(item, number);
  const prefix = item.parentNode?.nodeName === 'OL' ? `${number}. ` : '- ';
  return `${prefix}${content.trim().replaceAll('\n', `\n${' '.repeat(prefix.length)}`)}\n`;
}

/** Also escapes what our Markdown reads and Turndown overlooks: `1)`, `~~` and `&amp;`. */
class LiteralTurndown extends Turndown {
  override escape(text: string): string {
    return super
      .escape(text)
      .replace(/^(\d+)\) /, '$1\\) ')
      .replace(/(?<=~)~|&(?=\w+;)/g, '\\$&');
  }
}

export function htmlToMarkdown(html: string, findings: Findings): string {
  const numbers = new WeakMap<Node, number>();
  return new LiteralTurndown({ headingStyle: 'atx', br: '' })
    .use(tables)
    .addRule('emphasis', { filter: ['strong', 'em', 's'], replacement: emphasised })
    .addRule('listItem', { filter: 'li', replacement: (content, item) => listItem(content, item, numbers) })
    .addRule('footnote', {
      filter: 'small',
      replacement: (content, note) => `${/^\s/.test(note.textContent) ? '' : ' '}(${content.trim()})`,
    })
    .addRule('raisedOrLowered', {
      // Without this, 10³ would read 103.
      filter: (node) => node.nodeName in SHIFTED && /^[\d+()-]+$/.test(node.textContent.trim()),
      replacement: (_, node) =>
        [...node.textContent.trim()].map((sign) => SHIFTED[node.nodeName]?.[PLAIN.indexOf(sign)]).join(''),
    })
    .addRule('deadLink', {
      filter: (node) =>
        node.hasAttribute('href') && linkTarget(node.getAttribute('href') ?? '') !== 'outside',
      replacement(content, node) {
        findings.lose('links', { example: node.textContent });
        return content;
      },
    })
    .turndown(html.replaceAll('\n', ' '));
}
