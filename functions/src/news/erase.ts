import { readId } from '@domain/news/receipt';

import type { Context } from '../core/context';
import { PAGE, updatePage } from '../core/documents';
import { findUser, userRef } from '../people/records';
import { followPeople } from './follow-people';

export const readingRecords = (ctx: Context, userId: string) => ({
  receipts: ctx.db.collection('receipts').where('userId', '==', userId),
  requiredReads: ctx.db.collection('requiredReads').where('userId', '==', userId),
});

/**
 * Deleting can overtake the follow-up to disabling. The person's past is carried into their required reads and then
 * dropped, or that follow-up would build them again under the person's id.
 */
async function closePast(ctx: Context, userId: string): Promise<void> {
  const person = await findUser(ctx, userId);
  if (!person?.formerStandings.length) return;
  await followPeople(ctx, [person]);
  await userRef(ctx, userId).update({ formerStandings: [] });
}

/** The person's id is part of these documents' paths, so they are moved. Past reports keep their numbers. */
function moveReadingRecords(ctx: Context, userId: string, aliasId: string): Promise<number> {
  const own = Object.values(readingRecords(ctx, userId));
  return ctx.db.runTransaction(async (tx) => {
    const found = await Promise.all(own.map((records) => tx.get(records.limit(PAGE / 4))));
    const records = found.flatMap(({ docs }) => docs);
    for (const record of records) {
      const moved = record.ref.parent.doc(readId(record.get('postId'), aliasId));
      tx.set(moved, { ...record.data(), userId: aliasId }).delete(record.ref);
    }
    return records.length;
  });
}

export async function eraseFromNews(ctx: Context, userId: string, aliasId: string): Promise<number> {
  const rename = (collection: string, field: string) =>
    updatePage(ctx.db.collection(collection).where(field, '==', userId), { [field]: aliasId });
  await closePast(ctx, userId);
  return (
    (await moveReadingRecords(ctx, userId, aliasId)) +
    (await rename('news', 'authorId')) +
    (await rename('newsRevisions', 'editorId'))
  );
}
