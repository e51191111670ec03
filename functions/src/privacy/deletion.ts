import { z } from 'zod';

import { HOUR, id } from '@domain/common/fields';
import { user, type User } from '@domain/people/user';
import { deletionRequest } from '@domain/privacy/deletion';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { hasCode, parseDoc, stamp } from '../core/documents';
import { defineJob } from '../core/jobs';
import { sendMailSoon } from '../mail/delivery';
import { changePerson } from '../people/change';
import { userRef } from '../people/records';
import { deletedMail } from './mails';
import { requests, requireRequest } from './records';
import { DELETION_JOB, overruleJobs, settleJobs } from './settle-jobs';

/** How long a deletion waits for other jobs. */
const PATIENCE = HOUR;

/** An id that looks like a person's and belongs to nobody. */
export const nobodysId = (ctx: Context) => ctx.db.collection('users').doc().id;

/** Lets the areas from `from` on erase, until one finds something. Returns that one's position, or null. */
async function eraseSome(ctx: Context, userId: string, aliasId: string, from: number) {
  for (const [position, area] of ctx.areas.entries()) {
    if (position >= from && (await area.erase?.(ctx, userId, aliasId))) return position;
  }
  return null;
}

async function removeAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.auth.deleteUser(userId).catch((error: unknown) => {
    if (!hasCode(error, 'auth/user-not-found')) throw error;
  });
  await ctx.db.runTransaction(async (tx) => {
    const person = parseDoc(user, await tx.get(userRef(ctx, userId)));
    const request = parseDoc(deletionRequest, await tx.get(requests(ctx).doc(userId)));
    if (!person || !request) return;
    tx.delete(userRef(ctx, userId));
    tx.delete(ctx.db.collection('directory').doc(userId));
    tx.delete(requests(ctx).doc(userId));
    tx.set(requests(ctx).doc(), {
      userId: nobodysId(ctx),
      status: 'done',
      filedByAdmin: request.filedByAdmin,
      createdAt: stamp(request.createdAt),
      decidedAt: stamp(ctx.now()),
    });
    deletedMail.queue(ctx, tx, { ...person, id: null }, {}, nobodysId(ctx));
    sendMailSoon(ctx, tx);
  });
}

/** The job's state is the only place where id and alias stand together, and it goes with the job. */
export const deletion = defineJob(
  DELETION_JOB,
  z.object({
    userId: id,
    aliasId: id,
    startedAt: z.number(),
    /** The position of the area that is erasing; null until the other jobs have settled. */
    area: z.number().nullable(),
  }),
  async (ctx, state) => {
    const { userId, aliasId, startedAt, area } = state;
    if (area === null) {
      await (ctx.now() - startedAt > PATIENCE ? overruleJobs(ctx, userId, aliasId) : settleJobs(ctx, userId));
      return { ...state, area: 0 };
    }

    const busy = await eraseSome(ctx, userId, aliasId, area);
    // One area's erasing can leave work for an earlier one, so only a whole round that finds nothing ends it.
    if (busy !== null || area > 0) return { ...state, area: busy };
    await removeAccount(ctx, userId);
    return null;
  },
);

export const processRequest = (ctx: Context, { userId }: { userId: string }, admin: User) =>
  changePerson(
    ctx,
    userId,
    async (_, tx) => {
      await requireRequest(ctx, tx, userId);
      return { status: 'disabled', inviteState: null };
    },
    (tx) => {
      const startedAt = ctx.now();
      tx.update(requests(ctx).doc(userId), { startedAt: stamp(startedAt) });
      audit(ctx, tx, { action: 'deleted', actorId: admin.id, subjectId: userId });
      deletion.enqueue(ctx, tx, { userId, aliasId: nobodysId(ctx), startedAt, area: null });
    },
  );
