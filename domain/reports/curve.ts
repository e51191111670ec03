import { z } from 'zod';

import { MINUTE } from '../common/fields';

const FIRST_STEP = 7.5 * MINUTE;
const STEPS_MAX = 32;

/** How many confirmed in each stretch of `step` milliseconds after `from`, up to the last confirmation. */
export const curve = z.object({ from: z.number(), step: z.number(), counts: z.array(z.number()) });
export type Curve = z.infer<typeof curve>;

export const emptyCurve = (from: number): Curve => ({ from, step: FIRST_STEP, counts: [] });

/** Adds confirmations. The step only ever doubles, so earlier counts merge without the times behind them. */
export function extendCurve(before: Curve, times: number[]): Curve {
  const { from } = before;
  const last = times.reduce((latest, time) => Math.max(latest, time), from);
  let { step } = before;
  while (last >= from + step * STEPS_MAX) step *= 2;

  const counts: number[] = [];
  function add(time: number, count: number) {
    const index = Math.max(Math.floor((time - from) / step), 0);
    counts[index] = (counts[index] ?? 0) + count;
  }
  before.counts.forEach((count, index) => add(from + index * before.step, count));
  times.forEach((time) => add(time, 1));
  return { from, step, counts: Array.from(counts, (count = 0) => count) };
}

/** The running total at the start and after each step. No point lies past `until`. */
export function curvePoints({ from, step, counts }: Curve, until: number) {
  let total = 0;
  return [0, ...counts].map((count, index) => ({
    at: Math.min(from + index * step, Math.max(until, from + 1)),
    total: (total += count),
  }));
}
