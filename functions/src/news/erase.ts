import { readId } from '@domain/news/receipt';
import { requiredRead } from '@domain/news/required-read';
import { released } from '@domain/news/settle';

import type { Context } from '../core/context';
import { PAGE, parseDocs, updatePage } from '../core/documents';
import { writeRead } from './records';

export const readingRecords = (ctx: Context, userId: string) => ({
  receipts: ctx.db.collection('receipts').where('userId', '==', userId),
  requiredReads: ctx.db.collection('requiredReads').where('userId', '==', userId),
});

/** The person's id is part of these documents' paths, so they are moved. Past reports keep their numbers. */
function moveReadingRecords(ctx: Context, userId: string, aliasId: string): Promise<number> {
  const own = readingRecords(ctx, userId);
  return ctx.db.runTransaction(async (tx) => {
    const receipts = await tx.get(own.receipts.limit(PAGE / 4));
    const reads = await tx.get(own.requiredReads.limit(PAGE / 4));
    for (const given of receipts.docs)
      tx.set(given.ref.parent.doc(readId(given.get('postId'), aliasId)), {
        ...given.data(),
        userId: aliasId,
      });
    // Deleting can overtake the follow-up to disabling, which would no longer find these.
    for (const read of parseDocs(requiredRead, reads.docs))
      writeRead(ctx, tx, { ...released(read, ctx.now()), id: readId(read.postId, aliasId), userId: aliasId });
    for (const { ref } of [...receipts.docs, ...reads.docs]) tx.delete(ref);
    return receipts.size + reads.size;
  });
}

export async function eraseFromNews(ctx: Context, userId: string, aliasId: string): Promise<number> {
  const rename = (collection: string, field: string) =>
    updatePage(ctx.db.collection(collection).where(field, '==', userId), { [field]: aliasId });
  return (
    (await moveReadingRecords(ctx, userId, aliasId)) +
    (await rename('news', 'authorId')) +
    (await rename('newsRevisions', 'editorId'))
  );
}
