import type { Hit, SearchSection } from './hit';
import { termsOf, WORD } from './terms';

const EXCERPT_LENGTH = 170;
/** How much of its paragraph is shown before the first word that was found. */
const LEAD_IN = 50;
/** Of the terms that stand for a typed word, how many decide which passage is shown. */
const CLOSEST_TERMS = 4;

export interface Run {
  text: string;
  marked: boolean;
}

function* markedWords(text: string, terms: ReadonlySet<string>) {
  let index = 0;
  // `matchAll` would copy the pattern for every text.
  for (const word of text.match(WORD) ?? []) {
    index = text.indexOf(word, index);
    if (termsOf(word).some((term) => terms.has(term))) yield { word, index };
    index += word.length;
  }
}

/** A text cut into the words that have one of these terms, and what stands between them. */
export function markTerms(text: string, terms: ReadonlySet<string>): Run[] {
  const runs: Run[] = [];
  let end = 0;
  for (const { word, index } of markedWords(text, terms)) {
    runs.push({ text: text.slice(end, index), marked: false }, { text: word, marked: true });
    end = index + word.length;
  }
  return [...runs, { text: text.slice(end), marked: false }].filter((run) => run.text);
}

const spaced = (text: string) => ` ${termsOf(text).join(' ')} `;

/** The same few sections are looked at again with every keystroke. */
const spacedSections = new WeakMap<SearchSection, { title: string; all: string }>();

function spacedSection(section: SearchSection) {
  const known = spacedSections.get(section) ?? {
    title: spaced(section.title),
    all: spaced(`${section.title} ${section.text}`),
  };
  spacedSections.set(section, known);
  return known;
}

/** About one for each typed word that a text has, and a little more the closer its term. */
function fit(spacedText: string, found: Hit['found']): number {
  return found.reduce((sum, terms) => {
    const rank = terms.slice(0, CLOSEST_TERMS).findIndex((term) => spacedText.includes(` ${term} `));
    return rank < 0 ? sum : sum + 1 - rank / 20;
  }, 0);
}

/** The first item with the highest score, if any scores at all. */
function best<T>(items: T[], scoreOf: (item: T) => number, highest: number): T | undefined {
  let leader: { item?: T; score: number } = { score: 0 };
  for (const item of items) {
    const score = scoreOf(item);
    if (score > leader.score) leader = { item, score };
    if (score >= highest) break;
  }
  return leader.item;
}

function around(line: string, position: number): string {
  const cutsStart = position > LEAD_IN && line.length > EXCERPT_LENGTH;
  const from = cutsStart ? Math.min(line.indexOf(' ', position - LEAD_IN) + 1 || position, position) : 0;
  const shown = line.slice(from, from + EXCERPT_LENGTH);
  const cutsEnd = from + shown.length < line.length;
  return (cutsStart ? '… ' : '') + (cutsEnd ? `${shown.replace(/\s\S*$/, '')} …` : shown);
}

/** Where a hit matches best, and the words around that place. There is no section if only the title matches. */
export function excerptOf({ record, found }: Hit): { section?: SearchSection; text: string } {
  const section = best(
    record.sections,
    (one) => fit(spacedSection(one).all, found) + fit(spacedSection(one).title, found) / 2,
    found.length * 1.5,
  );
  const lines = (section?.text || record.sections.find(({ text }) => text)?.text || '').split('\n');
  const line = (section && best(lines, (one) => fit(spaced(one), found), found.length)) ?? lines[0] ?? '';
  const [first] = markedWords(line, new Set(found.flat()));
  return { section, text: around(line, first?.index ?? 0) };
}
