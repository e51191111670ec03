import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { chunked } from '@domain/common/lists';
import { reaches } from '@domain/news/audience';
import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { PAGE, parseDocs } from '../core/documents';
import { defineJob } from '../core/jobs';
import { withDevices } from '../notifications/push';
import { userRef } from '../people/records';
import { candidatesFor } from './audience';
import { settleReads } from './reads';
import { requirePost } from './records';
import { mailUnreachable, startMail, tell, type ReadRequest } from './tell';

/** Few enough to finish well within a job's lease. */
const PEOPLE_PER_STEP = 8 * PAGE;

const progress = z.object({
  postId: id,
  /** The audience after the change and before it. Nobody held a new post. */
  keys: z.array(z.string()),
  keysBefore: z.array(z.string()),
  askAgain: z.boolean(),
  /** The last person who has been dealt with. */
  after: id.nullable().default(null),
  mailed: z.boolean().default(false),
});

/** Writes one page of required reads and mails, then announces the post to it. Says whether it queued any mail. */
async function reachPage(ctx: Context, state: z.output<typeof progress>, userIds: string[]) {
  const { postId, keysBefore, askAgain } = state;
  const knewIt = (person: User) => reaches(keysBefore, person);
  const requestTo = ({ person }: { person: User }): ReadRequest => ({
    postId,
    person,
    kind: knewIt(person) ? 'news.corrected' : 'news.required',
  });

  const page = await ctx.db.runTransaction(async (tx) => {
    const post = await requirePost(ctx, postId, tx);
    const refs = userIds.map((userId) => userRef(ctx, userId));
    const people = parseDocs(user, await tx.getAll(...refs, { fieldMask: Object.keys(user.shape) }));
    const readers = people.filter(
      (person) =>
        post.status === 'published' && person.status === 'active' && reaches(post.audienceKeys, person),
    );
    const [owing, recipients] = await Promise.all([
      settleReads(ctx, tx, post.requiresReceipt ? [post] : [], people),
      withDevices(ctx, readers),
    ]);
    return { post, recipients, mailed: mailUnreachable(ctx, tx, owing.map(requestTo), recipients) };
  });

  const { post, recipients } = page;
  const added = { ...recipients, people: recipients.people.filter((person) => !knewIt(person)) };
  await tell(ctx, post, post.requiresReceipt ? 'news.required' : 'news.published', added);
  if (askAgain)
    await tell(ctx, post, 'news.corrected', { ...recipients, people: recipients.people.filter(knewIt) });
  return page.mailed;
}

/** Carries a publication or a correction to everyone it concerns: required reads, inbox, push and mail. */
export const fanOut = defineJob('news.fanOut', progress, async (ctx, state) => {
  const { keys, keysBefore, after } = state;
  // One query for the ids of many pages lets those pages run side by side.
  const everyone = candidatesFor(ctx, [...new Set([...keys, ...keysBefore])])
    .orderBy(FieldPath.documentId())
    .select();
  const { docs } = await (after ? everyone.startAfter(after) : everyone).limit(PEOPLE_PER_STEP).get();
  const userIds = docs.map((person) => person.id);
  const queued = await Promise.all(chunked(userIds, PAGE).map((page) => reachPage(ctx, state, page)));

  const mailed = state.mailed || queued.includes(true);
  const last = userIds[PEOPLE_PER_STEP - 1];
  if (last) return { ...state, mailed, after: last };
  if (mailed) await startMail(ctx);
  return null;
});
