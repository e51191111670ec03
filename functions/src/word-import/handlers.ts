import { fileUrlOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';
import type { wordImportCommands } from '@domain/word-import/commands';
import { manualImport, type ImportChoices, type ManualImport } from '@domain/word-import/import';

import type { Context, Handlers } from '../core/context';
import { parseDoc, won } from '../core/documents';
import { openFile } from '../files/access';
import { removeFile } from '../files/records';
import { allCategories, saveCategory } from '../manuals/categories';
import { releaseTogether } from '../manuals/release';
import { importDocument } from './job';
import { imports, remainingDrafts, undoImport, withImport } from './records';

async function categoryFor(ctx: Context, { split, name, categoryId }: ImportChoices): Promise<string> {
  const category = split
    ? await saveCategory(ctx, { name, parentId: categoryId })
    : (await allCategories(ctx)).find(({ id }) => id === categoryId);
  if (!category) throw new Refusal('manuals.refusals.unknownCategory');
  return category.id;
}

export const wordImportHandlers: Handlers<typeof wordImportCommands> = {
  async 'wordImport.start'(ctx, { fileId, choices }, caller) {
    const file = await openFile(ctx, fileUrlOf(fileId), caller);
    if (file.scope.kind !== 'temporary') throw new Refusal('common.refusals.forbidden');
    const stored = await imports(ctx).doc(caller.id).get();
    const earlier = parseDoc(manualImport, stored);
    if (earlier && earlier.status !== 'failed') {
      if (earlier.fileId === fileId) return;
      throw new Refusal('wordImport.refusals.unfinished');
    }

    const record: Omit<ManualImport, 'id'> = {
      fileId,
      fileName: file.name,
      choices,
      categoryId: await categoryFor(ctx, choices),
      status: 'reading',
      progress: 0,
      attempts: 0,
      drafts: [],
      written: 0,
      losses: [],
      failure: null,
    };
    const batch = ctx.db.batch();
    if (earlier) batch.update(stored.ref, record, { lastUpdateTime: stored.updateTime });
    else batch.create(stored.ref, record);
    importDocument.enqueue(ctx, batch, { userId: caller.id, fileId });
    if (!(await won(batch.commit()))) throw new Refusal('wordImport.refusals.unfinished');
  },

  async 'wordImport.finish'(ctx, { fileId, outcome }, caller) {
    const key = { userId: caller.id, fileId };
    const drafts = await withImport(ctx, key, (tx, record) => {
      if (outcome !== 'discard' && record.status !== 'done')
        throw new Refusal('wordImport.refusals.unfinished');
      return remainingDrafts(ctx, tx, record);
    });
    if (!drafts) return;
    if (outcome === 'release' && drafts.length > 0) await releaseTogether(ctx, { drafts }, caller);
    await (outcome === 'discard' ? undoImport : withImport)(ctx, key, (tx) =>
      tx.delete(imports(ctx).doc(caller.id)),
    );
    await removeFile(ctx, fileId);
  },
};
