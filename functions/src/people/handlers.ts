import type { peopleCommands } from '@domain/people/commands';

import { queueInvite, voidInvite } from '../auth/invites';
import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { sendMailSoon } from '../mail/delivery';
import { discardMail, retryMail, unsentMail } from '../mail/unsent';
import { auditChanges } from './audit';
import { exportPeople, resendInvites } from './bulk';
import { changePerson } from './change';
import { previewImport } from './import/plan';
import { startImport } from './import/start';
import { correctEmail, invitePerson, resendInvite } from './invite';
import { deleteLocation, requireLocation, saveLocation } from './locations';

export const peopleHandlers: Handlers<typeof peopleCommands> = {
  'people.invite': (ctx, details, caller) => invitePerson(ctx, details, caller.id),
  'people.resendInvite': resendInvite,
  'people.resendInvites': resendInvites,
  'people.correctEmail': correctEmail,
  'people.previewImport': previewImport,
  'people.startImport': startImport,
  'people.export': exportPeople,
  'people.unsentMail': unsentMail,
  'people.retryMail': retryMail,
  'people.discardMail': discardMail,
  'people.saveLocation': saveLocation,
  'people.deleteLocation': deleteLocation,
  'people.renameSelf': (ctx, name, caller) => changePerson(ctx, caller.id, () => name),

  'people.update': (ctx, { userId, ...fields }, caller) => {
    let locationName = '';
    return changePerson(
      ctx,
      userId,
      async (_, tx) => {
        if (fields.locationId) locationName = (await requireLocation(ctx, tx, fields.locationId)).name;
        return fields;
      },
      (tx, before, after) => auditChanges(ctx, tx, caller.id, { before, after, locationName }),
    );
  },

  'people.disable': (ctx, { userId }, caller) =>
    changePerson(
      ctx,
      userId,
      () => ({ status: 'disabled', inviteState: null }),
      (tx, before) => {
        if (before.status === 'disabled') return;
        voidInvite(ctx, tx, userId);
        audit(ctx, tx, { action: 'disabled', actorId: caller.id, subjectId: userId });
      },
    ),

  'people.enable': (ctx, { userId }, caller) =>
    changePerson(
      ctx,
      userId,
      ({ status, activatedAt }) => {
        if (status !== 'disabled') return {};
        return activatedAt === null ? { status: 'invited', inviteState: 'queued' } : { status: 'active' };
      },
      (tx, before, after) => {
        if (before.status !== 'disabled') return;
        audit(ctx, tx, { action: 'enabled', actorId: caller.id, subjectId: userId });
        if (after.status !== 'invited') return;
        queueInvite(ctx, tx, after);
        sendMailSoon(ctx, tx);
      },
    ),
};
