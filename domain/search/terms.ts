import { fold } from '../common/text';

/** A word as it was typed, with its accents. */
export const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * A text's words as the index holds them: folded, with `_` for an umlaut's dots. Keeping those lets "kuehl" find
 * "kühl" without "true" finding "truck".
 */
export function termsOf(text: string): string[] {
  const marked = text
    // Word leaves soft hyphens inside long words.
    .replaceAll('\u00ad', '')
    .replaceAll('_', ' ')
    .normalize('NFD')
    .replace(/([aou])\u0308/gi, '$1_');
  return fold(marked).match(/[\p{L}\p{N}_]+/gu) ?? [];
}

const ANY_LETTER = '?';

/** A pattern for each letter of a typed term, which takes ä, ae and a for one another. */
export function letterPatterns(term: string): string[] {
  return (term.match(/[aou][_e]?|[^_]/gu) ?? []).map((letter) => {
    const [first = '', second] = letter;
    if (letter === ANY_LETTER) return '[^_]_?';
    if (!'aou'.includes(first)) return letter;
    return first + (second === '_' ? '[_e]?' : second === 'e' ? '(?:_e?|e)' : '_?');
  });
}

/** A pattern for a term with one letter wrong, missing, surplus or swapped with its neighbour. */
export function typoPattern(term: string): string {
  const letters = term.match(/[^_]_?/gu) ?? [];
  const spelled = (at: number, dropped: number, put: string) =>
    [...letters.slice(0, at), put, ...letters.slice(at + dropped)].join('');
  const variants = letters.flatMap((letter, at) => [
    spelled(at, 1, ANY_LETTER),
    spelled(at, 0, ANY_LETTER),
    spelled(at, 1, ''),
    spelled(at, 2, (letters[at + 1] ?? '') + letter),
  ]);
  return `(?:${[...variants, term + ANY_LETTER].map((one) => letterPatterns(one).join('')).join('|')})`;
}
