import MiniSearch from 'minisearch';

import { FILLER_WORDS } from './filler-words';
import { hitId, QUERY_MAX, type Hit, type Searchable, type SearchKind, type SearchOptions } from './hit';
import { termsOf } from './terms';
import { Vocabulary, WEIGHT, type Weighted } from './vocabulary';

/** A long record is indexed as several blocks, each of which takes only a few milliseconds. */
const BLOCK_TERMS = 2000;
const WORDS_MAX = 10;
const WORD_MAX = 50;
/** A fragment is in dozens of a record's words. Scoring is the slow part, so only the closest few get a score. */
const TERMS_SCORED = 2;

const BOOST = { title: 8, headings: 3, text: 1 };

/** Each field holds its terms with a space between them. */
type Block = { id: number } & Partial<Record<keyof typeof BOOST, string>>;

/** Where one typed word was found, and as which terms, the closest first. */
type Matches = Map<Searchable, { score: number; terms: string[] }>;

/** A record's terms, a block at a time. Each section is read only when its turn has come. */
function* blocksOf({ title, sections }: Searchable): Generator<Record<string, string[]>> {
  let names: Record<string, string[]> = {
    title: termsOf(title),
    headings: termsOf(sections.map((section) => section.title).join(' ')),
  };
  let waiting: string[] = [];
  for (const { text } of sections) {
    waiting = waiting.concat(termsOf(text));
    for (; waiting.length > BLOCK_TERMS; names = {}) yield { ...names, text: waiting.splice(0, BLOCK_TERMS) };
  }
  yield { ...names, text: waiting };
}

/** Ranked full-text search over records of any kind. */
export class SearchIndex {
  private readonly blocks = new MiniSearch<Block>({
    fields: Object.keys(BOOST),
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
    // Vacuuming walks the index over many ticks, while records may be added. A search clears what it meets anyway.
    autoVacuum: false,
  });
  private readonly vocabulary = new Vocabulary();
  private readonly recordOfBlock = new Map<number, Searchable>();
  private readonly blocksOfRecord = new Map<string, number[]>();
  private lastBlock = 0;
  /** The words of the last search: while someone types, all but one stay the same. */
  private remembered = new Map<string, Matches>();

  /** Adds a record in place of its earlier version, a short step at a time. Removing it meanwhile ends the steps. */
  *add(record: Searchable): Generator<void> {
    const id = hitId(record.kind, record.recordId);
    this.remove(id);
    const own: number[] = [];
    this.blocksOfRecord.set(id, own);

    for (const fields of blocksOf(record)) {
      yield;
      if (this.blocksOfRecord.get(id) !== own) return;
      own.push(++this.lastBlock);
      this.recordOfBlock.set(this.lastBlock, record);
      this.vocabulary.add(Object.values(fields).flat());
      const joined = Object.entries(fields).map(([field, terms]) => [field, terms.join(' ')]);
      this.blocks.add({ ...Object.fromEntries(joined), id: this.lastBlock });
      this.remembered.clear();
    }
  }

  remove(id: string): void {
    const own = this.blocksOfRecord.get(id) ?? [];
    this.blocks.discardAll(own);
    for (const block of own) this.recordOfBlock.delete(block);
    this.blocksOfRecord.delete(id);
    this.remembered.clear();
  }

  /** The records that have every word of the query, the best first. */
  search(query: string, { kinds, loose }: SearchOptions): Hit[] {
    const typed = [...new Set(termsOf(query.slice(0, QUERY_MAX)))];
    const telling = typed.filter((word) => !FILLER_WORDS.has(word));
    const words = (loose || telling.length > 0 ? telling : typed)
      .filter((word) => !loose || word.length > 2)
      .slice(0, WORDS_MAX);
    this.remembered = new Map(
      words.map((word) => {
        const key = `${kinds.join()} ${word}`;
        return [key, this.remembered.get(key) ?? this.lookUp(word.slice(0, WORD_MAX), kinds)];
      }),
    );

    const ranked = new Map<Searchable, Hit & { score: number }>();
    for (const matches of this.remembered.values()) {
      for (const [record, { score, terms }] of matches) {
        const hit = ranked.get(record) ?? {
          id: hitId(record.kind, record.recordId),
          record,
          found: [],
          score: 0,
        };
        hit.found.push(terms);
        hit.score += score;
        ranked.set(record, hit);
      }
    }
    return [...ranked.values()]
      .filter(({ found }) => loose || found.length === words.length)
      .sort((a, b) => b.score * b.found.length - a.score * a.found.length);
  }

  /** A word that starts some term is taken as meant, so that "Kasse" does not bring up every "Tasse". */
  private lookUp(word: string, kinds: readonly SearchKind[]): Matches {
    const asTyped = this.vocabulary.containing(word);
    const matches = this.matches(asTyped, kinds);
    const starts = (term = '') => (asTyped.get(term) ?? 0) >= WEIGHT.start;
    if ([...matches.values()].some(({ terms }) => starts(terms[0]))) return matches;
    const mistyped = [...this.vocabulary.resembling(word)].filter(([term]) => !asTyped.has(term));
    return mistyped.length > 0 ? this.matches(new Map([...asTyped, ...mistyped]), kinds) : matches;
  }

  /** `weights` has the closest term first, and MiniSearch looks them up in that order. */
  private matches(weights: Weighted, kinds: readonly SearchKind[]): Matches {
    const matches: Matches = new Map();
    const matchIn = (block: number) => {
      const record = this.recordOfBlock.get(block);
      if (record && !matches.has(record) && kinds.includes(record.kind))
        matches.set(record, { score: 0, terms: [] });
      return record && matches.get(record);
    };
    const results = this.blocks.search([...weights.keys()].join(' '), {
      boost: BOOST,
      boostTerm: (term) => (weights.get(term) ?? 0) ** 2,
      boostDocument(block, term) {
        const terms = matchIn(block)?.terms;
        if (terms && terms.at(-1) !== term) terms.push(term);
        return terms && terms.length <= TERMS_SCORED ? 1 : 0;
      },
    });
    for (const { id, score, terms } of results) {
      const match = matchIn(id);
      // MiniSearch multiplies by the number of terms found, but here they all stand for one word.
      if (match) match.score = Math.max(match.score, score / terms.length);
    }
    return matches;
  }
}
