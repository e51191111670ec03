import { error as logError } from 'firebase-functions/logger';

/** How long an item has the server to itself. */
export const HEAD_START = 10_000;

/** Throws the first of some failures, and logs the others. */
export function reportFailures(failures: unknown[]): void {
  failures.slice(1).forEach((failure) => logError(failure));
  if (failures.length > 0) throw failures[0];
}

/** Runs items in order, but starts the next beside one that is slow. It reports failures once all have ended. */
export async function runStaggered<T>(items: readonly T[], run: (item: T) => Promise<unknown>) {
  const failures: unknown[] = [];
  const started = [];
  for (const item of items) {
    const work = run(item).catch((failure: unknown) => failures.push(failure));
    started.push(work);
    await new Promise((goOn) => {
      const timer = setTimeout(goOn, HEAD_START);
      void work.then(goOn).then(() => clearTimeout(timer));
    });
  }
  await Promise.all(started);
  reportFailures(failures);
}
