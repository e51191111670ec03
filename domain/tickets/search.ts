import { searchKeys, words } from '../common/text';

/** The key that a search for "1042" or "#1042" asks for; null if the search is not a number. */
export function numberKeyOf(search: string): string | null {
  const digits = /^\s*#?\s*0*(\d{1,12})\s*$/.exec(search)?.[1];
  return digits ? `#${digits}` : null;
}

/** Numbers match whole, so that 12 finds ticket 12 and "Error 12" but is not buried under 120 to 129. */
export const ticketSearchKeys = (number: number, subject: string): string[] => [
  ...searchKeys(subject),
  ...new Set([String(number), ...words(subject)].flatMap((word) => numberKeyOf(word) ?? [])),
];
