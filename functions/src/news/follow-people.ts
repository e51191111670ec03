import { chunked } from '@domain/common/lists';
import { audienceKeysOf } from '@domain/news/audience';
import { post as postRecord } from '@domain/news/post';
import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { pagesOf, parseDoc, parseDocs } from '../core/documents';
import { withDevices } from '../notifications/push';
import { userRef } from '../people/records';
import { settleReads } from './reads';
import { postRef } from './records';
import { mailUnreachable, startMail, tell } from './tell';

const POSTS_AT_ONCE = 100;
const PEOPLE_AT_ONCE = 10;

/** A joiner may come to owe years of posts. Home lists them all; only the newest are announced. */
const ANNOUNCED_MAX = 3;

/** The live required posts that reach the person, newest first, then any others that still count them. */
async function postsConcerning(ctx: Context, person: User): Promise<string[]> {
  const reaching = ctx.db
    .collection('news')
    .where('status', '==', 'published')
    .where('requiresReceipt', '==', true)
    .where('audienceKeys', 'array-contains-any', audienceKeysOf(person))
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
async function followPerson(ctx: Context, changed: User): Promise<boolean> {
  let [announced, mailed] = [0, false];
  for (const postIds of chunked(await postsConcerning(ctx, changed), POSTS_AT_ONCE)) {
    const recipient = await withDevices(ctx, [changed]);
    const fresh = await ctx.db.runTransaction(async (tx) => {
      const person = parseDoc(user, await tx.get(userRef(ctx, changed.id)));
      if (!person) return [];
      const posts = parseDocs(postRecord, await tx.getAll(...postIds.map((id) => postRef(ctx, id))));
      const owed = (await settleReads(ctx, tx, posts, [person], ctx.now())).slice(
        0,
        ANNOUNCED_MAX - announced,
      );
      const requests = owed.map(({ post }) => ({ postId: post.id, person, kind: 'news.required' as const }));
      mailed = mailUnreachable(ctx, tx, requests, recipient) || mailed;
      return owed;
    });
    announced += fresh.length;
    for (const { post } of fresh) await tell(ctx, post, 'news.required', recipient);
  }
  return mailed;
}

/** Joiners come to owe the live required posts; leavers and movers are released, and their history stays. */
export async function followPeople(ctx: Context, people: User[]): Promise<void> {
  const mailed = [];
  const onceActive = people.filter(({ status }) => status !== 'invited');
  for (const some of chunked(onceActive, PEOPLE_AT_ONCE))
    mailed.push(...(await Promise.all(some.map((person) => followPerson(ctx, person)))));
  if (mailed.includes(true)) await startMail(ctx);
}
