import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { INVITE_DAYS } from '@domain/auth/credentials';
import { DAY, id, instant } from '@domain/common/fields';
import { user, type User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, parseDocs, stamp, type Writer } from '../core/documents';
import { hashOf, newSecret } from '../core/secrets';
import type { Recipient } from '../mail/mail-kind';
import { defineMail } from '../mail/queue';
import { ensureLogin } from '../people/login';
import { findUser, userRef } from '../people/records';
import { inviteLetter } from './letters';

/** `invites/{userId}`, which also holds the `tokenHashes` of the links that were sent. */
export const invite = z.object({ id, expiresAt: instant, redeemed: z.boolean().default(false) });

export const inviteRef = (ctx: Context, userId: string) => ctx.db.collection('invites').doc(userId);

/** Writes only if the recipient is still invited under this address, and then returns them. */
function whileInvited(
  ctx: Context,
  to: Recipient,
  write: (tx: FirebaseFirestore.Transaction, person: User) => void,
) {
  return ctx.db.runTransaction(async (tx) => {
    const person = to.id ? parseDoc(user, await tx.get(userRef(ctx, to.id))) : null;
    if (person?.status !== 'invited' || person.email !== to.email) return null;
    write(tx, person);
    return person;
  });
}

export const inviteMail = defineMail(
  'invite',
  z.object({}),
  async (ctx, to) => {
    const token = newSecret();
    // An attempt that seemed to fail may have been delivered, so a retry adds its link beside the earlier one.
    const link = {
      tokenHashes: FieldValue.arrayUnion(hashOf(token)),
      expiresAt: stamp(ctx.now() + INVITE_DAYS * DAY),
    };
    const person = await whileInvited(ctx, to, (tx, { id }) =>
      tx.set(inviteRef(ctx, id), link, { merge: true }),
    );
    if (!person) return null;
    await ensureLogin(ctx, person);
    return inviteLetter[to.locale](`${ctx.appUrl}/invite/${token}`);
  },
  async (ctx, to, inviteState) => {
    const outcome = { inviteState, ...(inviteState === 'sent' && { inviteSentAt: stamp(ctx.now()) }) };
    await whileInvited(ctx, to, (tx, { id }) => tx.update(userRef(ctx, id), outcome));
  },
);

export const voidInvite = (ctx: Context, writer: Writer, userId: string) =>
  void writer.delete(inviteRef(ctx, userId));

/** Voids the person's earlier links and queues a mail with a new one. */
export function queueInvite(ctx: Context, writer: Writer, person: User): void {
  voidInvite(ctx, writer, person.id);
  inviteMail.queueFirst(ctx, writer, person, {});
}

/** The person whom a link invites, or a refusal that says why it no longer works. */
export async function inviteeOf(ctx: Context, token: string): Promise<User> {
  const { docs } = await ctx.db
    .collection('invites')
    .where('tokenHashes', 'array-contains', hashOf(token))
    .limit(1)
    .get();
  const [found] = parseDocs(invite, docs);
  const person = found && (await findUser(ctx, found.id));
  if (!person || person.status === 'disabled') throw new Refusal('auth.refusals.inviteUnknown');
  if (person.status === 'active') throw new Refusal('auth.refusals.inviteUsed');
  if (found.expiresAt <= ctx.now()) throw new Refusal('auth.refusals.inviteExpired', { days: INVITE_DAYS });
  return person;
}
