import { z } from 'zod';

import { mergeProgress } from '@domain/learning/progress';
import { mergeReviews } from '@domain/learning/review';

import {
  learnerChangesSource,
  learnerSchemas,
  type LearnerPath,
  type LearnerRows,
} from '@/api-client/learning';
import { useLearner } from '@/stores/learner';

import { keepListening, type Listener } from '../listen';
import { createShelf } from '../shelf';
import { onTeardown } from '../teardown';

const shelf = createShelf('learner', 400_000);

export const LEARNER_PATHS: LearnerPath[] = ['progress', 'reviews', 'courseStandings'];

const merges: {
  [Path in LearnerPath]: (held: LearnerRows[Path], arrived: LearnerRows[Path]) => LearnerRows[Path];
} = {
  progress: (held, arrived) => ({ ...arrived, ...mergeProgress(held, arrived) }),
  reviews: (held, arrived) => ({ ...arrived, cards: mergeReviews(held.cards, arrived.cards) }),
  courseStandings: (_, arrived) => arrived,
};

function show<Path extends LearnerPath>(path: Path, rows: LearnerRows[Path][]): LearnerRows[Path][] {
  const { records } = useLearner.getState();
  const held: Record<string, LearnerRows[Path]> = { ...records[path] };
  const merged = rows.map((row) => {
    const before = held[row.id];
    return (held[row.id] = before ? merges[path](before, row) : row);
  });
  useLearner.setState({ records: { ...records, [path]: held } });
  return merged;
}

/** Merges rows into what the screens show, at once, and into the device's copy. */
export const absorb = <Path extends LearnerPath>(path: Path, rows: LearnerRows[Path][]) =>
  Promise.all(show(path, rows).map((row) => shelf.write(`${path}/${row.id}`, row)));

const markSynced = (path: LearnerPath) =>
  useLearner.setState(({ synced }) => ({ error: null, synced: [...new Set([...synced, path])] }));

/** Shows the device's copy, and returns the time up to which it is whole. One damaged row means fetching all again. */
async function restore<Path extends LearnerPath>(path: Path, signal: AbortSignal): Promise<number> {
  const names = shelf.names(`${path}/`);
  const stored = await Promise.all(
    names.map((name) => shelf.read<LearnerRows[Path]>(name, learnerSchemas[path])),
  );
  const since = await shelf.read(path, z.number());
  const rows = stored.filter((row) => row !== undefined);
  if (signal.aborted) return 0;
  show(path, rows);
  if (since !== undefined) markSynced(path);
  return rows.length === names.length ? (since ?? 0) : 0;
}

async function follow(path: LearnerPath, userId: string, signal: AbortSignal): Promise<void> {
  let listener: Listener | undefined;
  // Once a row could not be stored, this stays rejected, so the stored time never passes that row.
  let stored: Promise<unknown> = Promise.resolve();
  const seen = new WeakSet<object>();

  function listenFrom(since: number) {
    listener?.stop();
    if (signal.aborted) return;
    listener = keepListening(
      learnerChangesSource(path, userId, since),
      ({ data, full, metadata }) => {
        if (metadata.fromCache) return;
        const fresh = data.filter((row) => !seen.has(row));
        for (const row of fresh) seen.add(row);
        const latest = data.at(-1)?.updatedAt ?? since;
        stored = Promise.all([stored, absorb(path, fresh)]).then(() =>
          signal.aborted ? undefined : shelf.write(path, latest),
        );
        stored.catch(console.warn);
        if (full && latest > since) listenFrom(latest);
        else markSynced(path);
      },
      (error) => useLearner.setState({ error }),
    );
  }

  signal.addEventListener('abort', () => listener?.stop());
  listenFrom(await restore(path, signal));
}

let following: AbortController | undefined;

/** Keeps a learner's records on the device, reading only those that changed since the last time. Returns the way to stop. */
export function followLearner(userId: string): () => void {
  const run = (following = new AbortController());
  for (const path of LEARNER_PATHS) void follow(path, userId, run.signal);
  return () => run.abort();
}

onTeardown(() => {
  following?.abort();
  useLearner.setState(useLearner.getInitialState());
});
