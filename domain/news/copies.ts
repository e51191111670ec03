import { z } from 'zod';

import { chunked } from '../common/lists';

interface Copy {
  id: string;
  updatedAt: number;
}

/** The `updatedAt` of the copies that were current, and how many posts the server had in their period. */
export const lastCheck = z.object({
  audience: z.string(),
  current: z.array(z.number()),
  from: z.number(),
  to: z.number(),
  count: z.number(),
});
type LastCheck = z.infer<typeof lastCheck>;

/** Counts the posts that the person may see, by their `updatedAt`. Each count costs one read. */
interface Counter {
  /** Changes with the person's roles and location. Counts for two audiences cannot be compared. */
  audience: string;
  within: (period: { from: number; to: number }) => Promise<number>;
  at: (times: number[]) => Promise<number>;
  timesAtOnce: number;
}

/**
 * Finds the copies whose post may have been corrected, archived or readdressed, without reading a post. Each of those
 * takes a post out of the past and nothing enters it, so a period that counts as many posts as before is unchanged.
 */
export async function findDoubtful<Row extends Copy>(
  copies: Row[],
  last: LastCheck | undefined,
  counter: Counter,
): Promise<{ doubtful: Row[]; check?: LastCheck }> {
  if (copies.length === 0) return { doubtful: [] };
  const timesOf = (some: Row[]) => some.map(({ updatedAt }) => updatedAt);
  const [from, to] = [Math.min(...timesOf(copies)), Math.max(...timesOf(copies))];
  // Counted first, so that a change during this check shows in the next.
  const count = await counter.within({ from, to });
  const samePeriod = last?.from === from && last.to === to;
  const { audience } = counter;
  const unchanged =
    last?.audience === audience && last.count === (samePeriod ? count : await counter.within(last));
  const unknown = copies.filter(({ updatedAt }) => !unchanged || !last.current.includes(updatedAt));

  const doubtful: Row[] = [];
  for (const some of chunked(unknown, counter.timesAtOnce))
    if ((await counter.at(timesOf(some))) !== some.length) doubtful.push(...some);
  const current = timesOf(copies.filter((copy) => !doubtful.includes(copy)));
  return { doubtful, check: { audience, current, from, to, count } };
}

/** The start of a list that runs from the newest to the oldest. */
export interface Page<Row> {
  data: Row[];
  hasMore: boolean;
}

/** The copies that follow a page, in Firestore's order. One that belongs within the page and is not there has gone. */
export function beyond<Row extends { id: string }>(
  { data, hasMore }: Page<Row>,
  copies: Row[],
  timeOf: (row: Row) => number,
): Row[] {
  const last = data.at(-1);
  if (!hasMore || !last) return [];
  const order = (a: Row, b: Row) => timeOf(b) - timeOf(a) || (a.id < b.id ? 1 : -1);
  return copies.filter((copy) => order(copy, last) > 0 && !data.some(({ id }) => id === copy.id)).sort(order);
}
