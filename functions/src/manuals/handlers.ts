import type { manualsCommands } from '@domain/manuals/commands';
import { Refusal } from '@domain/refusal';

import type { Handlers } from '../core/context';
import { deleteCategory, placeCategory, saveCategory } from './categories';
import { newVersion, takeOver } from './drafts';
import { requireVersion } from './records';
import { releaseDrafts, releaseTogether, withdraw } from './release';

export const manualsHandlers: Handlers<typeof manualsCommands> = {
  'manuals.saveCategory': saveCategory,
  'manuals.placeCategory': placeCategory,
  'manuals.deleteCategory': deleteCategory,
  'manuals.newVersion': newVersion,
  'manuals.takeOver': takeOver,
  'manuals.releaseTogether': releaseTogether,
  'manuals.withdraw': withdraw,

  'manuals.release': (ctx, { saveId, changeNote, ...key }, caller) =>
    ctx.db.runTransaction(async (tx) => {
      const draft = await requireVersion(ctx, tx, key);
      if (draft.status !== 'draft') throw new Refusal('manuals.refusals.notADraft');
      if (saveId && saveId !== draft.saveId) throw new Refusal('manuals.refusals.draftChanged');
      await releaseDrafts(ctx, tx, [draft], { releasedBy: caller.id, changeNote });
    }),
};
