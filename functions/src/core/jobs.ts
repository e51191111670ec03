import type { DocumentReference, DocumentSnapshot, WriteResult } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { HOUR, instant, MINUTE } from '@domain/common/fields';

import type { Area, Context, JobKind } from './context';
import { parseDoc, stamp, won, type Writer } from './documents';
import { reportFailures, runStaggered } from './stagger';

/** How long a step may take before the sweep takes its worker for dead. */
export const LEASE = 2 * MINUTE;

/** The largest Word document that can be imported takes over a gigabyte to convert. */
export const JOB_MEMORY = '2GiB';

/** After this long a worker leaves the rest to a new job, so that none runs into its function's time limit. */
export const TURN = 2 * MINUTE;

/** So many attempts at one step take half an hour. The job is never given up: a corrected release finishes it. */
const STUCK_AFTER = 4;

const jobRecord = z.object({
  kind: z.string(),
  state: z.unknown(),
  dueAt: instant,
  /** How often the current step was begun. A worker that is killed cannot count its own failure. */
  attempts: z.number().default(0),
});
type JobRecord = z.infer<typeof jobRecord>;

/** Each attempt gets twice as long as the one before, which also spaces out those that fail. */
const leaseFor = (ctx: Context, attempts: number) => ({
  attempts,
  dueAt: stamp(ctx.now() + Math.min(LEASE * 2 ** (attempts - 1), HOUR)),
});

const storeJob = (ctx: Context, writer: Writer, kind: string, state: unknown) =>
  void writer.set(ctx.db.collection('jobs').doc(), { kind, state, dueAt: stamp(0) });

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
    enqueue: (ctx, writer, first) => storeJob(ctx, writer, kind, first),
  };
}

async function takeTurn(ctx: Context, ref: DocumentReference, job: JobRecord, claim: WriteResult) {
  const kind = ctx.areas.flatMap((area) => area.jobs ?? []).find((known) => known.kind === job.kind);
  if (!kind) throw new Error(`No area runs jobs of the kind ${job.kind}`);
  const turnEnds = ctx.now() + TURN;
  let lastUpdateTime = claim.writeTime;

  let state = await kind.advance(ctx, job.state);
  while (state !== null && ctx.now() < turnEnds) {
    // A worker that was taken for dead stops here, or it would set its successor back.
    const saving = ref.update({ state, ...leaseFor(ctx, 1) }, { lastUpdateTime });
    if (!(await won(saving))) return;
    lastUpdateTime = (await saving).writeTime;
    state = await kind.advance(ctx, state);
  }
  if (state === null) return void (await ref.delete());

  const handOver = ctx.db.batch().delete(ref, { lastUpdateTime });
  storeJob(ctx, handOver, job.kind, state);
  await won(handOver.commit());
}

/** Works on a job for one turn, unless someone else is. */
export async function runJob(ctx: Context, snapshot: DocumentSnapshot): Promise<void> {
  const job = parseDoc(jobRecord, snapshot);
  if (!job || job.dueAt > ctx.now()) return;
  const claim = snapshot.ref.update(leaseFor(ctx, job.attempts + 1), { lastUpdateTime: snapshot.updateTime });
  if (!(await won(claim))) return;

  if (job.attempts >= STUCK_AFTER) {
    logError('A job keeps failing', { path: snapshot.ref.path, kind: job.kind, attempts: job.attempts });
    await runEach(ctx.areas, async (area) => area.onStuckJob?.(ctx, job.kind)).catch(logError);
  }
  await takeTurn(ctx, snapshot.ref, job, await claim);
}

/** Runs the jobs that nobody is working on, and returns their number. One that fails or is slow holds up no other. */
export async function runDueJobs(ctx: Context): Promise<number> {
  const { docs } = await ctx.db.collection('jobs').where('dueAt', '<=', stamp(ctx.now())).limit(100).get();
  await runStaggered(docs, (snapshot) => runJob(ctx, snapshot));
  return docs.length;
}

/** Gives every item its turn, and only then reports the failures. */
export async function runEach<T>(items: readonly T[], run: (item: T) => Promise<unknown>): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await run(item).catch((failure: unknown) => failures.push(failure));
  reportFailures(failures);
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
