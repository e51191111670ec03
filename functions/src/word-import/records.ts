import type { Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/refusal';
import { manualImport, type ManualImport } from '@domain/word-import/import';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';
import { deleteCategory } from '../manuals/categories';
import { versionRef } from '../manuals/records';

export interface ImportKey {
  userId: string;
  fileId: string;
}

export const imports = (ctx: Context) => ctx.db.collection('manualImports');

/** Works on an import in a transaction. Resolves to null if it has ended, or another has taken its place. */
export function withImport<T>(
  ctx: Context,
  { userId, fileId }: ImportKey,
  work: (tx: Transaction, record: ManualImport) => T | Promise<T>,
): Promise<T | null> {
  return ctx.db.runTransaction(async (tx) => {
    const record = parseDoc(manualImport, await tx.get(imports(ctx).doc(userId)));
    return record?.fileId === fileId ? work(tx, record) : null;
  });
}

/** The import's drafts that are still its editor's: not deleted, released or taken over since. */
export async function remainingDrafts(ctx: Context, tx: Transaction, { id, drafts }: ManualImport) {
  const keys = drafts.map(({ manualId }) => ({ manualId, version: 1 }));
  if (keys.length === 0) return [];
  const stored = await tx.getAll(...keys.map((key) => versionRef(ctx, key)), { fieldMask: ['ownerId'] });
  return keys.filter((_, index) => stored[index]?.get('ownerId') === id);
}

/**
 * Takes back what an import made, in one commit with `end`, which deletes its record or marks it as failed.
 * The file sweep removes the images.
 */
export async function undoImport(ctx: Context, key: ImportKey, end: (tx: Transaction) => unknown) {
  const undone = await withImport(ctx, key, async (tx, record) => {
    for (const draft of await remainingDrafts(ctx, tx, record)) tx.delete(versionRef(ctx, draft));
    end(tx);
    return record;
  });
  if (!undone?.choices.split) return;
  // A refusal means that something else has been put into the category, so it stays.
  await deleteCategory(ctx, { id: undone.categoryId }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}
