import type { Area } from '../core/context';
import { deletePage, updatePage } from '../core/documents';
import { resendJob } from './bulk';
import { followUp } from './change';
import { importJob } from './import/job';
import { dropAbandonedPages, eraseFromPages } from './import/pages';

const importsBy = (db: FirebaseFirestore.Firestore, userId: string) =>
  db.collection('imports').where('actorId', '==', userId);

export const peopleArea: Area = {
  jobs: [followUp, importJob, resendJob],
  sweeps: [dropAbandonedPages],
  erase: async (ctx, userId, aliasId) =>
    (await eraseFromPages(ctx, userId)) +
    (await updatePage(importsBy(ctx.db, userId), { actorId: aliasId })) +
    (await deletePage(ctx.db.collection('addresses').where('userId', '==', userId))),
  ownRecords: (ctx, userId) => ({ imports: importsBy(ctx.db, userId) }),
};
