import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../core/context';
import { PAGE, won } from '../core/documents';
import { runEach, runJob } from '../core/jobs';

const LOOKS = 10;
const BETWEEN_LOOKS = 500;

async function jobsNaming(ctx: Context, userId: string, ownKind: string) {
  const { docs } = await ctx.db.collection('jobs').where('kind', '!=', ownKind).limit(PAGE).get();
  return docs.filter((job) => JSON.stringify(job.get('state')).includes(userId));
}

/**
 * Sees every other job that names the person to its end, among them the follow-up to their being disabled. Such a
 * job could otherwise write their id back after it was erased. Resolves to false while one is still at work elsewhere.
 */
export async function settleJobs(ctx: Context, userId: string, ownKind: string): Promise<boolean> {
  for (let look = 0; look < LOOKS; look++) {
    const jobs = await jobsNaming(ctx, userId, ownKind);
    if (jobs.length === 0) return true;
    if (look > 0) await sleep(BETWEEN_LOOKS);
    await runEach(jobs, (job) => runJob(ctx, job));
  }
  return false;
}

/** For jobs that keep failing: they must not hold a deletion up for ever, nor keep the person's id. */
export async function renameInJobs(ctx: Context, userId: string, aliasId: string, ownKind: string) {
  await runEach(await jobsNaming(ctx, userId, ownKind), (job) => {
    const state: unknown = JSON.parse(JSON.stringify(job.get('state')).replaceAll(userId, aliasId));
    return won(job.ref.update({ state }));
  });
}
