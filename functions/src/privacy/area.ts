import { FieldPath } from 'firebase-admin/firestore';

import { user } from '@domain/people/user';

import type { Area, Context } from '../core/context';
import { changePage, deletePage } from '../core/documents';
import { deletion, nobodysId } from './deletion';
import { deletedMail, dropUndeliverable, rejectedMail } from './mails';
import { requests } from './records';
import { announceRequest } from './requests';

const logged = (ctx: Context, field: 'actorId' | 'subjectId', userId: string) =>
  ctx.db.collection('auditLog').where(field, '==', userId);

/** An admin remembers whom they invited or deleted on a day, so the alias in those entries would give the person away. */
const unlog = (ctx: Context, field: 'actorId' | 'subjectId', userId: string) =>
  changePage(logged(ctx, field, userId).select(), (batch, { ref }) =>
    batch.update(ref, { [field]: nobodysId(ctx) }),
  );

export const privacyArea: Area = {
  triggers: { deletionRequested: { document: 'deletionRequests/{id}', on: 'create', run: announceRequest } },
  jobs: [deletion],
  mails: [deletedMail, rejectedMail],
  sweeps: [dropUndeliverable],
  erase: async (ctx, userId) =>
    (await unlog(ctx, 'actorId', userId)) +
    (await unlog(ctx, 'subjectId', userId)) +
    (await deletePage(requests(ctx).where('userId', '==', userId).where('status', '==', 'rejected'))),
  ownRecords: (ctx, userId) => ({
    profile: ctx.db
      .collection('users')
      .where(FieldPath.documentId(), '==', userId)
      .select(...user.omit({ id: true, claimsVersion: true, claimedRoles: true }).keyof().options),
    deletionRequests: requests(ctx).where('userId', '==', userId),
    // Without the ids of the others involved.
    actionsByYou: logged(ctx, 'actorId', userId).select('action', 'createdAt'),
    actionsAboutYou: logged(ctx, 'subjectId', userId).select('action', 'detail', 'createdAt'),
  }),
};
