import { setTimeout as sleep } from 'node:timers/promises';

import { error as logError } from 'firebase-functions/logger';

import type { Context } from '../core/context';
import { PAGE, won } from '../core/documents';
import { runEach, runJob } from '../core/jobs';

export const DELETION_JOB = 'privacy.delete';

/** About a minute in all, which is well within this job's own lease. */
const LOOKS = 200;
const BETWEEN_LOOKS = 250;

async function jobsNaming(ctx: Context, userId: string) {
  const { docs } = await ctx.db.collection('jobs').where('kind', '!=', DELETION_JOB).limit(PAGE).get();
  return docs.filter((job) => JSON.stringify(job.get('state')).includes(userId));
}

/**
 * Sees every other job that names the person to its end, among them the follow-up to their being disabled. Such a
 * job could otherwise write their id back after it was erased. Fails while one is still at work elsewhere.
 */
export async function settleJobs(ctx: Context, userId: string): Promise<void> {
  for (let look = 0; look < LOOKS; look++) {
    const jobs = await jobsNaming(ctx, userId);
    if (jobs.length === 0) return;
    if (look > 0) await sleep(BETWEEN_LOOKS);
    await runEach(jobs, (job) => runJob(ctx, job));
  }
  throw new Error('A deletion is waiting for another job; the sweep will resume it');
}

/** Gives those jobs a last turn and puts the alias into any that remain, so that none holds a deletion up for ever. */
export async function overruleJobs(ctx: Context, userId: string, aliasId: string): Promise<void> {
  await runEach(await jobsNaming(ctx, userId), (job) => runJob(ctx, job)).catch(logError);
  for (const job of await jobsNaming(ctx, userId)) {
    const state: unknown = JSON.parse(JSON.stringify(job.get('state')).replaceAll(userId, aliasId));
    await won(job.ref.update({ state }));
  }
}
