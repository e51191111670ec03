import { sameSet } from '@domain/common/lists';
import { keysOfAudience } from '@domain/news/audience';
import { imagesOf, openingOf, sameWording, type PostContent, type Wording } from '@domain/news/content';
import { post as postRecord, type Post } from '@domain/news/post';
import { postRevision } from '@domain/news/revision';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDoc, stamp, type Writer } from '../core/documents';
import { runEach } from '../core/jobs';
import { fanOut } from './fan-out';
import { findPost, postRef, revisionRef, stamped, writePost } from './records';

const PUBLISHED_PER_SWEEP = 50;

/** Keeps a wording as the post's current revision. */
export function writeRevision(ctx: Context, writer: Writer, post: Post, wording: Wording, editorId: string) {
  const { id: postId, revision, requiresReceipt, askedRevision, updatedAt } = post;
  const { title, body, imageUrls } = wording;
  writer.set(revisionRef(ctx, postId, revision), {
    postId,
    revision,
    title,
    body,
    imageUrls,
    fileUrls: imagesOf(wording),
    asksToConfirm: requiresReceipt && askedRevision === revision,
    editorId,
    createdAt: stamp(updatedAt),
  });
}

type NewPost = Pick<Post, 'id' | 'title' | 'body' | 'audience' | 'requiresReceipt' | 'authorId'> &
  Partial<Pick<Post, 'imageUrls' | 'confirmBy' | 'publishAt' | 'manualId'>>;

/**
 * Publishes a post as revision 1 in the caller's commit, and reads nothing, so another area can call it at any point
 * of its transaction. With `manualId`, the post offers to open that manual.
 */
export function publishPost(ctx: Context, writer: Writer, content: NewPost): void {
  const now = ctx.now();
  const whole = { imageUrls: [], confirmBy: null, publishAt: null, ...content };
  const post = postRecord.parse({
    ...whole,
    ...openingOf(whole.body),
    status: 'published',
    audienceKeys: keysOfAudience(whole.audience),
    revision: 1,
    askedRevision: 1,
    publishedAt: now,
    updatedAt: now,
  });
  writePost(ctx, writer, post);
  writeRevision(ctx, writer, post, whole, post.authorId);
  fanOut.enqueue(ctx, writer, { postId: post.id, keys: post.audienceKeys, keysBefore: [], askAgain: false });
  audit(ctx, writer, { action: 'publishedPost', actorId: post.authorId, detail: post.title });
}

const wentOutAs = (post: Post, content: PostContent) =>
  post.status === 'published' &&
  sameSet(post.audienceKeys, keysOfAudience(content.audience)) &&
  (['requiresReceipt', 'confirmBy', 'publishAt'] as const).every((field) => post[field] === content[field]);

export function publishOrSchedule(ctx: Context, input: PostContent & { postId: string }, caller: User) {
  const { postId, ...chosen } = input;
  const content = {
    ...chosen,
    confirmBy: chosen.requiresReceipt ? chosen.confirmBy : null,
    authorId: caller.id,
  };
  const { publishAt, confirmBy } = content;

  return ctx.db.runTransaction(async (tx) => {
    const now = ctx.now();
    const stored = await findPost(ctx, postId, tx);
    if (stored && stored.revision > 0) {
      // The same request again, after its answer was lost, has nothing left to do.
      const first = parseDoc(postRevision, await tx.get(revisionRef(ctx, postId, 1)));
      if (first && sameWording(first, content) && wentOutAs(stored, content)) return;
      throw new Refusal('news.refusals.alreadyPublished');
    }
    if (stored && stored.authorId !== caller.id) throw new Refusal('news.refusals.notYours');
    if (publishAt !== null && publishAt <= now) throw new Refusal('news.refusals.publishTimePassed');
    if (confirmBy !== null && confirmBy <= (publishAt ?? now))
      throw new Refusal('news.refusals.confirmByTooEarly');

    if (publishAt === null) return publishPost(ctx, tx, { ...content, id: postId });
    tx.set(postRef(ctx, postId), {
      ...content,
      ...stamped({ publishAt, confirmBy, updatedAt: now }),
      status: 'scheduled',
    });
  });
}

export async function publishDue(ctx: Context): Promise<void> {
  const { docs } = await ctx.db
    .collection('news')
    .where('status', '==', 'scheduled')
    .where('publishAt', '<=', stamp(ctx.now()))
    .select()
    .limit(PUBLISHED_PER_SWEEP)
    .get();
  await runEach(docs, ({ id }) =>
    ctx.db.runTransaction(async (tx) => {
      const post = await findPost(ctx, id, tx);
      if (post?.status === 'scheduled' && (post.publishAt ?? 0) <= ctx.now()) publishPost(ctx, tx, post);
    }),
  );
}
