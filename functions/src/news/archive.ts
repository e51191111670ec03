import { z } from 'zod';

import { id } from '@domain/common/fields';
import { postPath } from '@domain/news/post';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { deletePage, updatePage } from '../core/documents';
import { defineJob } from '../core/jobs';
import { requirePost, writePost } from './records';

/** Freezes an archived post's required reads, and takes back the notices that would now lead nowhere. */
export const windDown = defineJob('news.windDown', z.object({ postId: id }), async (ctx, { postId }) => {
  const reads = ctx.db
    .collection('requiredReads')
    .where('postId', '==', postId)
    .where('archived', '==', false);
  const changed = await Promise.all([
    updatePage(reads, { archived: true, remindAt: null }),
    deletePage(ctx.db.collection('inbox').where('path', '==', postPath(postId))),
  ]);
  return changed.some(Boolean) ? { postId } : null;
});

export function archivePost(ctx: Context, { postId }: { postId: string }, caller: User): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const post = await requirePost(ctx, postId, tx);
    if (post.status === 'archived') return;
    if (post.status !== 'published') throw new Refusal('news.refusals.notPublished');
    const now = ctx.now();
    writePost(ctx, tx, { ...post, status: 'archived', archivedAt: now, updatedAt: now });
    windDown.enqueue(ctx, tx, { postId });
    audit(ctx, tx, { action: 'archivedPost', actorId: caller.id, detail: post.title });
  });
}
