import type { Area } from '../core/context';
import { updatePage } from '../core/documents';
import { manualImages } from './images';
import { manuals } from './records';

export const manualsArea: Area = {
  fileScopes: { manual: manualImages },
  // A draft that has passed to the alias is taken over like any colleague's.
  erase: async (ctx, userId, aliasId) =>
    (await updatePage(manuals(ctx).where('ownerId', '==', userId), { ownerId: aliasId })) +
    (await updatePage(manuals(ctx).where('releasedBy', '==', userId), { releasedBy: aliasId })),
  ownRecords: (ctx, userId) => ({
    manualDrafts: manuals(ctx).where('ownerId', '==', userId),
    manualReleases: manuals(ctx)
      .where('releasedBy', '==', userId)
      .select('manualId', 'title', 'version', 'changeNote', 'releasedAt'),
  }),
};
