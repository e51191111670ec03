const LONGEST = 30_000;

/** How long to wait after this many failures in a row: doubling from about a second, and spread so that devices do not return in step. */
export const backoff = (failures: number) =>
  Math.min(500 * 2 ** failures, LONGEST) * (0.75 + Math.random() / 2);
