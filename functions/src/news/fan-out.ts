import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { reaches } from '@domain/news/audience';
import { user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { PAGE, parseDocs } from '../core/documents';
import { defineJob } from '../core/jobs';
import { withDevices } from '../notifications/push';
import { candidatesFor } from './audience';
import { settleReads } from './reads';
import { requirePost } from './records';
import { mailUnreachable, startMail, tell, type ReadRequest } from './tell';

/** Few enough to finish well within a job's lease. */
const PAGES_PER_STEP = 8;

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

/** Writes one page of required reads and mails. Its result knows where to go on, and can announce the page. */
function settlePage(ctx: Context, state: z.output<typeof progress>) {
  const { postId, keys, keysBefore, askAgain, after } = state;
  const everyone = candidatesFor(ctx, [...new Set([...keys, ...keysBefore])]).orderBy(FieldPath.documentId());
  const page = (after ? everyone.startAfter(after) : everyone).limit(PAGE);
  const knewIt = (person: User) => reaches(keysBefore, person);
  const requestTo = ({ person }: { person: User }): ReadRequest => ({
    postId,
    person,
    kind: knewIt(person) ? 'news.corrected' : 'news.required',
  });

  return ctx.db.runTransaction(async (tx) => {
    const post = await requirePost(ctx, postId, tx);
    const docs = post.status === 'published' ? (await tx.get(page)).docs : [];
    const people = parseDocs(user, docs);
    const readers = people.filter((person) => reaches(post.audienceKeys, person));
    const [owing, recipients] = await Promise.all([
      settleReads(ctx, tx, post.requiresReceipt ? [post] : [], people, post.updatedAt),
      withDevices(ctx, readers),
    ]);
    const mailed = mailUnreachable(ctx, tx, owing.map(requestTo), recipients) || state.mailed;

    async function announce() {
      const added = { ...recipients, people: readers.filter((person) => !knewIt(person)) };
      await tell(ctx, post, post.requiresReceipt ? 'news.required' : 'news.published', added);
      if (askAgain)
        await tell(ctx, post, 'news.corrected', { ...recipients, people: readers.filter(knewIt) });
    }
    return { announce, next: { ...state, mailed, after: docs[PAGE - 1]?.id ?? null } };
  });
}

/** Carries a publication or a correction to everyone it concerns: required reads, inbox, push and mail. */
export const fanOut = defineJob('news.fanOut', progress, async (ctx, state) => {
  let page = await settlePage(ctx, state);
  // The two overlap because they write to different collections, each of which takes only so many writes a second.
  for (let pages = 1; page.next.after && pages < PAGES_PER_STEP; pages++)
    [page] = await Promise.all([settlePage(ctx, page.next), page.announce()]);
  await page.announce();

  if (page.next.after) return page.next;
  if (page.next.mailed) await startMail(ctx);
  return null;
});
