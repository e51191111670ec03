import { DAY } from '@domain/common/fields';
import type { User } from '@domain/people/user';
import { deletionRequest } from '@domain/privacy/deletion';
import { Refusal } from '@domain/refusal';

import { spend } from '../core/allowance';
import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { PAGE, parseDoc, stamp } from '../core/documents';
import { sendMailSoon } from '../mail/delivery';
import { notify } from '../notifications/notify';
import { activeAdmins } from '../people/change';
import { requireUser } from '../people/records';
import { rejectedMail } from './mails';
import { requests, requireRequest, undecidedRequest } from './records';

/** Each new request rings every admin's bell. */
const WITHDRAWALS = { name: 'withdrawDeletion', most: 3, per: DAY };

/** Tells the admins of a request that a person made themselves. */
export async function announceRequest(ctx: Context, id: string): Promise<void> {
  const request = parseDoc(deletionRequest, await requests(ctx).doc(id).get());
  if (request?.status !== 'pending' || request.startedAt !== null || request.filedByAdmin) return;
  const { docs } = await activeAdmins(ctx).select().limit(PAGE).get();
  await notify(
    ctx,
    {
      key: `deletion-${request.createdAt}`,
      kind: 'privacy.requested',
      subject: '',
      actorId: null,
      path: '/deletion-requests',
    },
    docs.map((admin) => admin.id).filter((adminId) => adminId !== request.userId),
  );
}

export const fileRequest = (ctx: Context, { userId }: { userId: string }) =>
  ctx.db.runTransaction(async (tx) => {
    await requireUser(ctx, tx, userId);
    if (await undecidedRequest(ctx, tx, userId)) return;
    tx.set(requests(ctx).doc(userId), {
      userId,
      status: 'pending',
      filedByAdmin: true,
      createdAt: stamp(ctx.now()),
    });
  });

export async function withdrawRequest(ctx: Context, userId: string): Promise<void> {
  await spend(ctx, WITHDRAWALS, userId);
  await ctx.db.runTransaction(async (tx) => {
    const { filedByAdmin } = await requireRequest(ctx, tx, userId);
    if (filedByAdmin) throw new Refusal('common.refusals.forbidden');
    tx.delete(requests(ctx).doc(userId));
  });
}

export const rejectRequest = (
  ctx: Context,
  { userId, reason }: { userId: string; reason: string },
  admin: User,
) =>
  ctx.db.runTransaction(async (tx) => {
    const { createdAt, filedByAdmin } = await requireRequest(ctx, tx, userId);
    const person = await requireUser(ctx, tx, userId);
    tx.delete(requests(ctx).doc(userId));
    tx.set(requests(ctx).doc(), {
      userId,
      status: 'rejected',
      reason,
      filedByAdmin,
      createdAt: stamp(createdAt),
      decidedAt: stamp(ctx.now()),
    });
    audit(ctx, tx, { action: 'rejectedDeletion', actorId: admin.id, subjectId: userId });
    // Someone who never asked needs no answer.
    if (filedByAdmin) return;
    rejectedMail.queue(ctx, tx, person, { reason });
    sendMailSoon(ctx, tx);
  });
