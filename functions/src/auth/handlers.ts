import type { authCommands } from '@domain/auth/commands';
import { HOUR } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';

import { spend } from '../core/allowance';
import type { Handlers } from '../core/context';
import { deletePage, parseDoc, won } from '../core/documents';
import { sendMailSoon } from '../mail/delivery';
import { changePerson } from '../people/change';
import { findByEmail } from '../people/records';
import { invite, inviteeOf, inviteRef } from './invites';
import { newResetCode, resetMail } from './reset';

const RESETS = { name: 'reset', most: 5, per: HOUR };

export const authHandlers: Handlers<typeof authCommands> = {
  'auth.redeemInvite': async (ctx, { token, exchange }) => {
    const person = await inviteeOf(ctx, token);
    if (exchange && !(await won(inviteRef(ctx, person.id).update({ redeemed: true })))) {
      throw new Refusal('auth.refusals.inviteUnknown');
    }
    return {
      email: person.email,
      locale: person.locale,
      resetCode: exchange ? await newResetCode(ctx, person) : null,
    };
  },

  'auth.activate': (ctx, _, caller) =>
    changePerson(ctx, caller.id, async ({ status }, tx) => {
      if (status === 'active') return {};
      const held = parseDoc(invite, await tx.get(inviteRef(ctx, caller.id)));
      if (status !== 'invited' || !held?.redeemed) throw new Refusal('auth.refusals.inviteUnknown');
      return { status: 'active', activatedAt: ctx.now(), inviteState: null };
    }),

  'auth.forgetDevices': async (ctx, _, caller) => {
    await deletePage(ctx.db.collection('devices').where('userId', '==', caller.id));
  },

  // The answer is the same for every address, also past the cap, so that it tells nobody who has an account.
  'auth.requestReset': async (ctx, { email }) => {
    const person = (await findByEmail(ctx, [email])).get(email);
    if (person?.status !== 'active') return;
    try {
      await spend(ctx, RESETS, person.id);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }
    const batch = ctx.db.batch();
    resetMail.queueFirst(ctx, batch, person, {});
    sendMailSoon(ctx, batch);
    await batch.commit();
  },
};
