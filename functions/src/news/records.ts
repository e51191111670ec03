import type { Transaction } from 'firebase-admin/firestore';

import { post, type Post } from '@domain/news/post';
import type { RequiredRead } from '@domain/news/required-read';
import { revisionId } from '@domain/news/revision';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, stamp, type Writer } from '../core/documents';

export const postRef = (ctx: Context, postId: string) => ctx.db.collection('news').doc(postId);

export const revisionRef = (ctx: Context, postId: string, revision: number) =>
  ctx.db.collection('newsRevisions').doc(revisionId(postId, revision));

export const readRef = (ctx: Context, id: string) => ctx.db.collection('requiredReads').doc(id);

export async function findPost(ctx: Context, postId: string, tx?: Transaction): Promise<Post | null> {
  const ref = postRef(ctx, postId);
  return parseDoc(post, await (tx ? tx.get(ref) : ref.get()));
}

export async function requirePost(ctx: Context, postId: string, tx?: Transaction): Promise<Post> {
  const found = await findPost(ctx, postId, tx);
  if (!found) throw new Refusal('common.refusals.notFound');
  return found;
}

/** Named times as Firestore stores them. */
export const stamped = (times: Record<string, number | null>) =>
  Object.fromEntries(Object.entries(times).map(([name, time]) => [name, time === null ? null : stamp(time)]));

export function writePost(ctx: Context, writer: Writer, { id, ...fields }: Post): void {
  const { confirmBy, publishAt, updatedAt, publishedAt, correctedAt, archivedAt } = fields;
  writer.set(postRef(ctx, id), {
    ...fields,
    ...stamped({ confirmBy, publishAt, updatedAt, publishedAt, correctedAt, archivedAt }),
    formerRequests: fields.formerRequests.map((former) => ({ ...former, until: stamp(former.until) })),
    formerDeadlines: fields.formerDeadlines.map(stamped),
  });
}

export function writeRead(ctx: Context, writer: Writer, { id, ...fields }: RequiredRead): void {
  const { since, confirmedAt, remindAt, remindedAt } = fields;
  writer.set(readRef(ctx, id), {
    ...fields,
    ...stamped({ since, confirmedAt, remindAt, remindedAt }),
    periods: fields.periods.map(({ from, to, ...asked }) => ({ ...asked, ...stamped({ from, to }) })),
    confirmations: stamped(fields.confirmations),
  });
}
