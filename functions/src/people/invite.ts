import { HOUR } from '@domain/common/fields';
import type { PersonDetails, User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { queueInvite } from '../auth/invites';
import { spend } from '../core/allowance';
import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { sendMailSoon } from '../mail/delivery';
import { auditInvite } from './audit';
import { changePerson } from './change';
import { requireLocation } from './locations';
import { syncLogin } from './login';
import { addressRef, findByEmail, newPerson, writePerson } from './records';

const RESENDS = { name: 'resend', most: 5, per: HOUR };

async function requireFreeAddress(
  ctx: Context,
  tx: FirebaseFirestore.Transaction,
  email: string,
): Promise<void> {
  if ((await findByEmail(ctx, [email], tx)).has(email)) throw new Refusal('people.refusals.emailTaken');
}

export async function invitePerson(ctx: Context, details: PersonDetails, actorId: string | null) {
  const person = newPerson(ctx, details);
  await ctx.db.runTransaction(async (tx) => {
    if (person.locationId) await requireLocation(ctx, tx, person.locationId);
    await requireFreeAddress(ctx, tx, person.email);
    writePerson(ctx, tx, person);
    queueInvite(ctx, tx, person);
    sendMailSoon(ctx, tx);
    auditInvite(ctx, tx, actorId, person);
  });
  return { userId: person.id };
}

/** Voids the earlier links and sends a new one, to another address if there is a `correction`. */
async function inviteAgain(ctx: Context, userId: string, correction?: { email: string; actorId: string }) {
  await spend(ctx, RESENDS, userId);
  await changePerson(
    ctx,
    userId,
    async (person, tx) => {
      if (person.status !== 'invited') throw new Refusal('people.refusals.notInvited');
      const { email } = correction ?? person;
      if (email !== person.email) await requireFreeAddress(ctx, tx, email);
      return { email, inviteState: 'queued' };
    },
    (tx, before, after) => {
      queueInvite(ctx, tx, after);
      sendMailSoon(ctx, tx);
      if (!correction || before.email === after.email) return;
      tx.delete(addressRef(ctx, before.email));
      audit(ctx, tx, { action: 'changedEmail', actorId: correction.actorId, subjectId: userId });
    },
  );
}

export const resendInvite = (ctx: Context, { userId }: { userId: string }) => inviteAgain(ctx, userId);

/** Only before the invite is accepted: afterwards it would let an admin take over the account and read its chats. */
export async function correctEmail(
  ctx: Context,
  { userId, email }: { userId: string; email: string },
  caller: User,
) {
  await inviteAgain(ctx, userId, { email, actorId: caller.id });
  await syncLogin(ctx, userId);
}
