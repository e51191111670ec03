const WORD_MAX = 20;
const WORDS_MAX = 24;

/** Lower case without accents, with ß as ss. */
export function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('ß', 'ss');
}

/** The folded words of a text. */
export function words(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words of a text in both German spellings: Müller gives muller and mueller. */
function spellings(text: string): string[] {
  const spelledOut = text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  return [...words(text).slice(0, WORDS_MAX), ...words(spelledOut).slice(0, WORDS_MAX)];
}

/** Every prefix of every word, stored with a record so that `array-contains` can search it. */
export function searchKeys(...texts: string[]): string[] {
  const keys = new Set<string>();
  for (const word of texts.flatMap(spellings)) {
    let prefix = '';
    for (const letter of [...word].slice(0, WORD_MAX)) keys.add((prefix += letter));
  }
  return [...keys];
}

/** The key to ask Firestore for. It takes only one, so this is the longest word; `matchesSearch` checks the rest. */
export function searchKeyOf(search: string): string | null {
  const [longest] = words(search).sort((a, b) => b.length - a.length);
  return longest ? [...longest].slice(0, WORD_MAX).join('') : null;
}

/** Whether each word of the search starts some word of the texts. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const known = texts.flatMap(spellings);
  return words(search).every((typed) => known.some((word) => word.startsWith(typed)));
}
