import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { reaches } from '@domain/news/audience';
import { user, type User } from '@domain/people/user';

import { PAGE, parseDocs } from '../core/documents';
import { defineJob } from '../core/jobs';
import { candidatesFor } from './audience';
import { settleReads } from './reads';
import { requirePost } from './records';
import { mailUnreachable, startMail, tell } from './tell';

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

/** Carries a publication or a correction to everyone it concerns: required reads, inbox, push and mail. */
export const fanOut = defineJob('news.fanOut', progress, async (ctx, state) => {
  const { postId, keys, keysBefore, askAgain, after } = state;
  const everyone = candidatesFor(ctx, [...new Set([...keys, ...keysBefore])]).orderBy(FieldPath.documentId());
  const page = (after ? everyone.startAfter(after) : everyone).limit(PAGE);
  const knewIt = (person: User) => reaches(keysBefore, person);

  const { post, people, last, mailed } = await ctx.db.runTransaction(async (tx) => {
    const post = await requirePost(ctx, postId, tx);
    const { docs } = await tx.get(page);
    const people = parseDocs(user, docs);
    const owing = await settleReads(ctx, tx, post.requiresReceipt ? [post] : [], people, post.updatedAt);
    const queued = await mailUnreachable(
      ctx,
      tx,
      owing.map(({ person }) => ({
        postId,
        person,
        kind: knewIt(person) ? 'news.corrected' : 'news.required',
      })),
    );
    return { post, people, last: docs[PAGE - 1]?.id, mailed: queued || state.mailed };
  });
  if (post.status !== 'published') return null;

  const readers = people.filter((person) => reaches(post.audienceKeys, person));
  const added = readers.filter((person) => !knewIt(person));
  await tell(ctx, post, post.requiresReceipt ? 'news.required' : 'news.published', added);
  if (askAgain) await tell(ctx, post, 'news.corrected', readers.filter(knewIt));

  if (last) return { ...state, after: last, mailed };
  if (mailed) await startMail(ctx);
  return null;
});
