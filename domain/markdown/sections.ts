import type { Env, Token } from 'markdown-it';

import { words } from '../common/text';
import { parser } from './parser';
import { textOfTokens } from './text';

/** A part ends with the first block that takes it past this many characters. */
const PART_SIZE = 3000;
const ANCHOR_WORDS = 10;

export interface Section {
  /** Made of the heading's words, so a link to it outlasts edits elsewhere. Unique in its body. */
  anchor: string;
  /** The heading as plain text. What stands before the first heading has no title, level 0 and anchor `top`. */
  title: string;
  level: number;
  /** The plain text under the heading, up to the next heading of any level. */
  text: string;
  /** Its Markdown, heading included, in pieces that each render alone, as the rows of a long list. */
  parts: string[];
}

/** Cuts tokens into runs, before each outermost block for which `cuts` says so. */
function runs(tokens: Token[], cuts: (block: Token, runStart: Token) => boolean): [Token, ...Token[]][] {
  const all: [Token, ...Token[]][] = [];
  for (const token of tokens) {
    const run = all.at(-1);
    if (!run || (token.level === 0 && token.map && cuts(token, run[0]))) all.push([token]);
    else run.push(token);
  }
  return all;
}

function anchorMaker() {
  const uses = new Map([['top', 1]]);
  return (title: string) => {
    const slug = words(title).slice(0, ANCHOR_WORDS).join('-') || 'section';
    const use = (uses.get(slug) ?? 0) + 1;
    uses.set(slug, use);
    // No slug holds an underscore, so a repeated "Step" never meets a "Step 2".
    return use === 1 ? slug : `${slug}_${use}`;
  };
}

/** Adds the definitions of the reference links that a part uses, since they may stand in another part. */
function withReferences(part: string, { references }: Env): string {
  if (!references) return part;
  const labels = new Set(part.match(/\[[^[\]]+\]/g));
  const definitions = [...labels].flatMap((label) => {
    const href = references[parser.utils.normalizeReference(label.slice(1, -1))]?.href;
    return href ? `${label}: <${href}>` : [];
  });
  return [...definitions, part].join('\n\n');
}

/**
 * A body cut at its headings. A `#` inside code, a quote or a list cuts nothing. Most of the parsing waits for each
 * section's turn, so that a caller can pause between them.
 */
export function* sectionsOf(body: string): Generator<Section> {
  const source = body.replace(/\r\n?/g, '\n');
  const lineStarts = [0, ...Array.from(source.matchAll(/\n/g), ({ index }) => index + 1)];
  const offset = (token?: Token) => (token?.map ? lineStarts[token.map[0]] : undefined) ?? source.length;
  const env: Env = {};
  const anchorFor = anchorMaker();
  const blocks: Token[] = [];
  parser.block.parse(source, parser, env, blocks);

  const all = runs(
    blocks.filter(({ type }) => type !== 'reference_definition'),
    ({ type }) => type === 'heading_open',
  );
  for (const [at, tokens] of all.entries()) {
    for (const token of tokens)
      if (token.type === 'inline') token.children = parser.parseInline(token.content, env)[0]?.children ?? [];
    // A heading is three tokens: open, inline, close.
    const heading = tokens[0].type === 'heading_open' ? tokens.slice(0, 3) : [];
    const title = textOfTokens(heading).replaceAll('\n', ' ');
    const starts = runs(tokens, (block, first) => offset(block) - offset(first) > PART_SIZE).map(([first]) =>
      offset(first),
    );
    const end = offset(all[at + 1]?.[0]);
    yield {
      anchor: heading.length ? anchorFor(title) : 'top',
      title,
      level: heading.length ? Number(tokens[0].tag.slice(1)) : 0,
      text: textOfTokens(tokens.slice(heading.length)),
      parts: starts.map((from, part) => withReferences(source.slice(from, starts[part + 1] ?? end), env)),
    };
  }
}

export const splitSections = (body: string) => [...sectionsOf(body)];
