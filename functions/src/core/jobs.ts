import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { instant, MINUTE } from '@domain/common/fields';

import type { Area, Context, JobKind } from './context';
import { parseDoc, stamp, won, type Writer } from './documents';

/** How long a step may take before the sweep takes its worker for dead. */
export const LEASE = 2 * MINUTE;

/** The largest Word document that can be imported takes over a gigabyte to convert. */
export const JOB_MEMORY = '2GiB';

const jobRecord = z.object({ kind: z.string(), state: z.unknown(), dueAt: instant });

export interface Job<State> extends JobKind {
  /** Stores the job in the same commit as the change that calls for it. A trigger starts it; the sweep resumes it. */
  enqueue: (ctx: Context, writer: Writer, state: State) => void;
}

/**
 * Declares long work. `step` does one page and returns the state for the next, or null at the end.
 * After a crash the last step runs again, so a second run must change nothing.
 */
export function defineJob<S extends z.ZodType>(
  kind: string,
  state: S,
  step: (ctx: Context, state: z.output<S>) => Promise<z.input<S> | null>,
): Job<z.input<S>> {
  return {
    kind,
    advance: (ctx, stored) => step(ctx, state.parse(stored)),
    enqueue: (ctx, writer, first) =>
      void writer.set(ctx.db.collection('jobs').doc(), { kind, state: first, dueAt: stamp(0) }),
  };
}

/** Runs a job to its end, unless someone is working on it. */
export async function runJob(ctx: Context, snapshot: DocumentSnapshot): Promise<void> {
  const job = parseDoc(jobRecord, snapshot);
  if (!job || job.dueAt > ctx.now()) return;
  const lease = () => ({ dueAt: stamp(ctx.now() + LEASE) });
  if (!(await won(snapshot.ref.update(lease(), { lastUpdateTime: snapshot.updateTime })))) return;

  const kind = ctx.areas.flatMap((area) => area.jobs ?? []).find((known) => known.kind === job.kind);
  if (!kind) throw new Error(`No area runs jobs of the kind ${job.kind}`);
  let state = await kind.advance(ctx, job.state);
  while (state !== null) {
    if (!(await won(snapshot.ref.update({ state, ...lease() })))) return;
    state = await kind.advance(ctx, state);
  }
  await snapshot.ref.delete();
}

/** Runs the jobs that nobody is working on, and returns their number. One that fails holds up no other. */
export async function runDueJobs(ctx: Context): Promise<number> {
  const { docs } = await ctx.db.collection('jobs').where('dueAt', '<=', stamp(ctx.now())).limit(100).get();
  await runEach(docs, (snapshot) => runJob(ctx, snapshot));
  return docs.length;
}

/** Gives every item its turn, and only then reports the failures. */
export async function runEach<T>(items: readonly T[], run: (item: T) => Promise<unknown>): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await run(item).catch((failure: unknown) => failures.push(failure));
  failures.slice(1).forEach((failure) => logError(failure));
  if (failures.length > 0) throw failures[0];
}

export const jobsArea: Area = {
  triggers: {
    jobCreated: {
      document: 'jobs/{id}',
      on: 'create',
      memory: JOB_MEMORY,
      run: async (ctx, id) => runJob(ctx, await ctx.db.collection('jobs').doc(id).get()),
    },
  },
  sweeps: [runDueJobs],
};
