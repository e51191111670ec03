import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { DAY } from '@domain/common/fields';
import { requestTimes, type Post } from '@domain/news/post';
import { addUpTo, figures, figuresOf, withConfirmed, type Figures } from '@domain/reports/figures';
import { NO_PLACE, sumOf, type Progress } from '@domain/reports/progress';
import { wordingFacts } from '@domain/reports/report';

import type { Context } from '../core/context';
import { PAGE, parseDoc, stamp } from '../core/documents';
import { runEach } from '../core/jobs';
import { revisionRef } from '../news/records';
import { allLocations } from '../people/locations';
import { arrivals, readArrivals } from './arrivals';
import {
  allReaders,
  atOneInstant,
  count,
  countProgress,
  newestConfirmed,
  readersIn,
  readsOf,
  reportedPost,
} from './records';
import { recount } from './recount';

/** The sweep keeps the tallies of the newest posts ready, since those are the reports that get opened. */
const KEPT_READY = { posts: 5, within: 3 * DAY };

/**
 * `readTallies/{postId}`: the last figures of a post. Counting every place takes two queries a place, so a report
 * starts from these, adds what happened since, and trusts the result only if it adds up to freshly counted totals.
 * Deleting a tally loses nothing.
 */
const tally = figures.extend({
  /** Changes with the post, and with each person whom its fan-out asks. */
  basis: z.string(),
  arrivals,
});
type Tally = z.infer<typeof tally>;

const tallyRef = (ctx: Context, postId: string) => ctx.db.collection('readTallies').doc(postId);

/** The stored figures with the confirmations since, unless those are too many to read. */
async function catchUp(ctx: Context, tx: Transaction, postId: string, stored: Tally, total: Progress) {
  if (total.confirmed - sumOf(Object.values(stored.places)).confirmed > PAGE) return null;
  const since = newestConfirmed(readsOf(ctx, postId)).where('confirmedAt', '>', stamp(stored.latest));
  const { docs } = await tx.get(since.limit(PAGE));
  return docs.length > 0 ? withConfirmed(stored, readersIn(docs, null)) : stored;
}

async function countAfresh(ctx: Context, tx: Transaction, post: Post, total: Progress): Promise<Figures> {
  const [locations, asking] = await Promise.all([
    allLocations(ctx, tx),
    tx.get(revisionRef(ctx, post.id, post.askedRevision)),
  ]);
  const askedAt = parseDoc(wordingFacts, asking)?.createdAt ?? post.updatedAt;
  const placeIds = [...locations.map(({ id }) => id), NO_PLACE];
  if (total.asked > 2 * placeIds.length) return recount(ctx, tx, post.id, figuresOf([], askedAt), placeIds);

  // So few people cost fewer reads than the counts would.
  const asked = readsOf(ctx, post.id).where('state', 'in', ['outstanding', 'confirmed']);
  return figuresOf(readersIn((await tx.get(asked.limit(2 * placeIds.length))).docs, null), askedAt);
}

async function readTally(ctx: Context, tx: Transaction, postId: string) {
  const post = await reportedPost(ctx, postId, tx);
  const reads = readsOf(ctx, postId);
  const [snapshot, total, newlyAsked, arrived] = await Promise.all([
    tx.get(tallyRef(ctx, postId)),
    countProgress(reads, tx),
    Promise.all(requestTimes(post).map((time) => count(reads.where('since', '==', stamp(time)), tx))),
    readArrivals(ctx, tx),
  ]);
  const marks = { basis: `${post.updatedAt} ${post.revision} ${newlyAsked.join()}`, arrivals: arrived };

  const stored = tally.safeParse(snapshot.data()).data;
  if (stored?.basis === marks.basis) {
    // Any other place can only have lost people, and then the sum is off.
    const stirred = Object.keys(arrived).filter((id) => arrived[id] !== stored.arrivals[id]);
    const caughtUp = await catchUp(ctx, tx, postId, stored, total);
    const current =
      caughtUp && stirred.length > 0 ? await recount(ctx, tx, postId, caughtUp, stirred) : caughtUp;
    if (current && addUpTo(current, total)) return { current, total, marks, changed: current !== stored };
  }
  return { current: await countAfresh(ctx, tx, post, total), total, marks, changed: true };
}

/** A post's figures now. */
export async function liveFigures(ctx: Context, postId: string): Promise<Figures> {
  const { current, total, marks, changed } = await atOneInstant(ctx, (tx) => readTally(ctx, tx, postId));
  // Counting by place misses those whom an archived post still lists at a location that has been deleted.
  const whole = addUpTo(current, total)
    ? current
    : figuresOf(await allReaders(ctx, postId, null), current.curve.from);
  if (changed) await tallyRef(ctx, postId).set({ ...whole, ...marks });
  return whole;
}

export async function keepTalliesReady(ctx: Context): Promise<void> {
  const { docs } = await ctx.db
    .collection('news')
    .where('requiresReceipt', '==', true)
    .where('status', '==', 'published')
    .where('updatedAt', '>', stamp(ctx.now() - KEPT_READY.within))
    .orderBy('updatedAt', 'desc')
    .select()
    .limit(KEPT_READY.posts)
    .get();
  await runEach(docs, ({ id }) => liveFigures(ctx, id));
}
