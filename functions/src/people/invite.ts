import { HOUR } from '@domain/common/fields';
import type { PersonDetails } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { queueInvite } from '../auth/invites';
import { spend } from '../core/allowance';
import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { sendMailSoon } from '../mail/delivery';
import { changePerson } from './change';
import { requireLocation } from './locations';
import { newPerson, usersWithEmail, writePerson } from './records';

const RESENDS = { name: 'resend', most: 5, per: HOUR };

export async function invitePerson(ctx: Context, details: PersonDetails, actorId: string | null) {
  const person = newPerson(ctx, details);
  await ctx.db.runTransaction(async (tx) => {
    if (person.locationId) await requireLocation(ctx, tx, person.locationId);
    if (!(await tx.get(usersWithEmail(ctx, person.email))).empty)
      throw new Refusal('people.refusals.emailTaken');
    writePerson(ctx, tx, person);
    queueInvite(ctx, tx, person);
    sendMailSoon(ctx, tx);
    audit(ctx, tx, { action: 'invited', actorId, subjectId: person.id, detail: person.roles.join() });
  });
  return { userId: person.id };
}

export async function resendInvite(ctx: Context, { userId }: { userId: string }): Promise<void> {
  await spend(ctx, RESENDS, userId);
  await changePerson(
    ctx,
    userId,
    ({ status }) => {
      if (status !== 'invited') throw new Refusal('people.refusals.notInvited');
      return { inviteState: 'queued' };
    },
    (tx, person) => {
      queueInvite(ctx, tx, person);
      sendMailSoon(ctx, tx);
    },
  );
}
