import type { Location } from '../people/location';

export const OVERVIEW_MEASURES = ['reads', 'courses'] as const;
export type OverviewMeasure = (typeof OVERVIEW_MEASURES)[number];

export interface Share {
  done: number;
  all: number;
}

/** `reads` covers the required posts that are not archived; `courses` is each published course for each of the staff. */
export type OverviewRow = Location & { people: number } & Record<OverviewMeasure, Share>;

/** A place of which nothing is asked comes after those that have done everything. */
const rank = ({ done, all }: Share) => (all > 0 ? done / all : 2);

export const furthestBehind = (rows: OverviewRow[], measure: OverviewMeasure) =>
  [...rows].sort((a, b) => rank(a[measure]) - rank(b[measure]) || b[measure].all - a[measure].all);
