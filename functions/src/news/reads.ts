import type { Transaction } from 'firebase-admin/firestore';

import type { Post } from '@domain/news/post';
import { readId, receipt } from '@domain/news/receipt';
import { requiredRead } from '@domain/news/required-read';
import { blankRead, cameToOwe, settled, withConfirmations } from '@domain/news/settle';
import type { User } from '@domain/people/user';

import type { Context } from '../core/context';
import { parseDoc, parseDocs } from '../core/documents';
import { readRef, writeRead } from './records';

/**
 * Brings the required reads of these people for these posts up to date, and returns who came to owe which post.
 * Posts and people must have been read in the same transaction, so that a change to either cannot slip past.
 */
export async function settleReads(ctx: Context, tx: Transaction, posts: Post[], people: User[]) {
  const pairs = posts.flatMap((post) => people.map((person) => ({ post, person })));
  if (pairs.length === 0) return [];
  const snapshots = await tx.getAll(
    ...pairs.map(({ post, person }) => readRef(ctx, readId(post.id, person.id))),
  );
  const stored = new Map(parseDocs(requiredRead, snapshots).map((read) => [read.id, read]));

  const owing = [];
  for (const { post, person } of pairs) {
    const before = stored.get(readId(post.id, person.id)) ?? blankRead(post.id, person.id);
    const after = settled(before, post, person);
    if (after !== before) writeRead(ctx, tx, after);
    if (cameToOwe(before, after)) owing.push({ post, person });
  }
  return owing;
}

/** Copies a receipt's confirmations onto its required read, which may not have been written yet. */
export function copyReceipt(ctx: Context, id: string): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const given = parseDoc(receipt, await tx.get(ctx.db.collection('receipts').doc(id)));
    if (!given) return;
    const read =
      parseDoc(requiredRead, await tx.get(readRef(ctx, id))) ?? blankRead(given.postId, given.userId);
    if (Object.keys(given.confirmations).every((revision) => revision in read.confirmations)) return;
    writeRead(ctx, tx, withConfirmations(read, given.confirmations));
  });
}
