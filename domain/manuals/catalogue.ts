import { z } from 'zod';

import { id } from '../common/fields';
import { manualHead, type ManualHead } from './manual';

/** At the longest id an entry takes 73 bytes, so this many stay within a document's 1 MiB. */
export const RELEASED_MAX = 10_000;

/** More than Home shows, so that a withdrawal leaves no gap there. */
const RECENT_KEPT = 10;

/** `catalogue/manuals`: which version of each manual is released. Titles would not fit, but for the latest few. */
export const manualCatalogue = z.object({ entries: z.record(id, z.number()), recent: z.array(manualHead) });
export type ManualCatalogue = z.infer<typeof manualCatalogue>;

export const EMPTY_CATALOGUE: ManualCatalogue = { entries: {}, recent: [] };

/** The catalogue without the `gone` manuals, and with the `released` ones in place of their earlier versions. */
export function changedCatalogue(
  { entries, recent }: ManualCatalogue,
  { released = [], gone = [] }: { released?: ManualHead[]; gone?: string[] },
): ManualCatalogue {
  const outdated = new Set([...gone, ...released.map(({ manualId }) => manualId)]);
  return {
    entries: Object.fromEntries([
      ...Object.entries(entries).filter(([manualId]) => !outdated.has(manualId)),
      ...released.map(({ manualId, version }) => [manualId, version] as const),
    ]),
    recent: [...released, ...recent.filter(({ manualId }) => !outdated.has(manualId))].slice(0, RECENT_KEPT),
  };
}
