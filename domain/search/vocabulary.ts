import { letterPatterns, typoPattern } from './terms';

/** How much each way of matching counts. */
export const WEIGHT = { whole: 1, start: 0.6, inside: 0.4, typo: 0.3 };

/** From how many typed letters each is tried. Shorter fragments are in nearly every text. */
const LETTERS_FOR = { inside: 3, typo: 4, typoInside: 7 };

/** These bound a search's time. A fragment that reaches them says little, and the next letter narrows it. */
const TERMS_MAX = 500;
const MENTIONS_MAX = 8000;

/** Index terms, each with its weight. */
export type Weighted = Map<string, number>;

/**
 * Every term of an index, to find those that a typed word may mean. Looking through them at each search finds the
 * parts of compound words without an index of every suffix, which would be many times as large.
 */
export class Vocabulary {
  /** In how many texts each term was seen. */
  private readonly mentions = new Map<string, number>();
  /** One term a line: a pattern runs far faster over one string than over many. */
  private lines = '\n';

  add(terms: string[]): void {
    for (const term of new Set(terms)) {
      const seen = this.mentions.get(term) ?? 0;
      if (seen === 0) this.lines += `${term}\n`;
      this.mentions.set(term, seen + 1);
    }
  }

  /** The terms that are this word, start with it or contain it. */
  containing(word: string): Weighted {
    const letters = letterPatterns(word);
    const pattern = letters.join('');
    const [whole, start] = [new RegExp(`^${pattern}$`), new RegExp(`^${pattern}`)];
    // "Öl" ends many a compound, while the digits inside a number mean nothing.
    const inside = word.length >= LETTERS_FOR.inside && !/^\d+$/.test(word);
    return this.closest(this.matching(inside ? pattern : `\n${pattern}`), (term) =>
      whole.test(term) ? WEIGHT.whole : start.test(term) ? WEIGHT.start : WEIGHT.inside,
    );
  }

  /** The terms that are one typo away from this word or, if it is long, have such a part. Another digit is no typo. */
  resembling(word: string): Weighted {
    const letters = letterPatterns(word);
    if (letters.length < LETTERS_FOR.typo || /\d/.test(word)) return new Map();
    const inside = letters.length >= LETTERS_FOR.typoInside;
    // One typo leaves the letters before the middle one, or those after it, as they are.
    const middle = Math.floor(letters.length / 2);
    const [left, right] = [letters.slice(0, middle).join(''), letters.slice(middle + 1).join('')];
    const candidates = this.matching(inside ? `${left}|${right}` : `\n${left}|${right}(?=\n)`);
    const near = new RegExp(inside ? typoPattern(word) : `^${typoPattern(word)}$`);
    return this.closest(
      candidates.filter((term) => near.test(term)),
      () => WEIGHT.typo,
    );
  }

  private matching(source: string): string[] {
    const { lines } = this;
    const pattern = new RegExp(source, 'g');
    const terms: string[] = [];
    for (let match = pattern.exec(lines); match; match = pattern.exec(lines)) {
      const end = lines.indexOf('\n', pattern.lastIndex);
      terms.push(lines.slice(lines.lastIndexOf('\n', match.index) + 1, end));
      pattern.lastIndex = end;
    }
    return terms;
  }

  private closest(terms: string[], weigh: (term: string) => number): Weighted {
    const ranked = terms
      .map((term) => [term, weigh(term)] as const)
      .sort((a, b) => b[1] - a[1] || a[0].length - b[0].length);
    const chosen: Weighted = new Map();
    let mentions = 0;
    for (const [term, weight] of ranked) {
      if (chosen.size >= TERMS_MAX || mentions >= MENTIONS_MAX) break;
      chosen.set(term, weight);
      mentions += this.mentions.get(term) ?? 0;
    }
    return chosen;
  }
}
