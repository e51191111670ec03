import { DAY } from '@domain/common/fields';
import { chunked } from '@domain/common/lists';
import { audienceKeysOf } from '@domain/news/audience';
import { post as postRecord, type PostStatus } from '@domain/news/post';
import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { pagesOf, parseDoc, parseDocs, stamp } from '../core/documents';
import { withDevices } from '../notifications/push';
import { userRef } from '../people/records';
import { DISJUNCTIONS_MAX } from './audience';
import { settleReads } from './reads';
import { postRef } from './records';
import { mailUnreachable, startMail, tell } from './tell';

const POSTS_AT_ONCE = 100;
const PEOPLE_AT_ONCE = 10;

/** A joiner may come to owe years of posts. Home lists them all; only the newest are announced. */
const ANNOUNCED_MAX = 3;

/** How late a follow-up may run and still reach a post that was readdressed or archived while it waited. */
const LATE_MAX = 3 * DAY;

const requiredPosts = (ctx: Context, ...statuses: PostStatus[]) =>
  ctx.db.collection('news').where('status', 'in', statuses).where('requiresReceipt', '==', true);

async function latelyChanged(ctx: Context): Promise<string[]> {
  const lately = requiredPosts(ctx, 'published', 'archived').where(
    'updatedAt',
    '>',
    stamp(ctx.now() - LATE_MAX),
  );
  const { docs } = await lately.orderBy('updatedAt', 'desc').select().limit(POSTS_AT_ONCE).get();
  return docs.map(({ id }) => id);
}

/** The live required posts that reach or once reached the person, newest first, then any others that count them. */
async function postsConcerning(ctx: Context, person: User): Promise<string[]> {
  const keys = new Set([...person.formerStandings, person].reverse().flatMap(audienceKeysOf));
  const reaching = requiredPosts(ctx, 'published')
    .where('audienceKeys', 'array-contains-any', [...keys].slice(0, DISJUNCTIONS_MAX))
    .orderBy('publishedAt', 'desc')
    .select('publishedAt');
  const counting = ctx.db
    .collection('requiredReads')
    .where('userId', '==', person.id)
    .where('archived', '==', false)
    .select('postId');

  const postIds = new Set<string>();
  for await (const posts of pagesOf(reaching)) posts.forEach(({ id }) => postIds.add(id));
  for await (const reads of pagesOf(counting)) reads.forEach((read) => postIds.add(read.get('postId')));
  return [...postIds];
}

/** Says whether it queued any mail. */
async function followPerson(ctx: Context, changed: User, changedPostIds: string[]): Promise<boolean> {
  let [announced, mailed] = [0, false];
  const concerning = new Set([...(await postsConcerning(ctx, changed)), ...changedPostIds]);
  for (const postIds of chunked([...concerning], POSTS_AT_ONCE)) {
    const recipient = await withDevices(ctx, [changed]);
    const fresh = await ctx.db.runTransaction(async (tx) => {
      const person = parseDoc(user, await tx.get(userRef(ctx, changed.id)));
      if (!person) return [];
      const posts = parseDocs(postRecord, await tx.getAll(...postIds.map((id) => postRef(ctx, id))));
      const owed = (await settleReads(ctx, tx, posts, [person])).slice(0, ANNOUNCED_MAX - announced);
      const requests = owed.map(({ post }) => ({ postId: post.id, person, kind: 'news.required' as const }));
      mailed = mailUnreachable(ctx, tx, requests, recipient) || mailed;
      // Before the commit: a notice can be repeated, but a second run would find nothing new to announce.
      for (const { post } of owed) await tell(ctx, post, 'news.required', recipient);
      return owed;
    });
    announced += fresh.length;
  }
  return mailed;
}

/** Joiners come to owe the live required posts; leavers and movers are released, and their history stays. */
export async function followPeople(ctx: Context, people: User[]): Promise<void> {
  const mailed = [];
  const onceActive = people.filter(({ status }) => status !== 'invited');
  const changedPostIds = await latelyChanged(ctx);
  for (const some of chunked(onceActive, PEOPLE_AT_ONCE))
    mailed.push(...(await Promise.all(some.map((person) => followPerson(ctx, person, changedPostIds)))));
  if (mailed.includes(true)) await startMail(ctx);
}
