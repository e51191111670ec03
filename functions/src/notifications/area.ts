import { DAY } from '@domain/common/fields';
import { device } from '@domain/notifications/inbox';

import type { Area, Context } from '../core/context';
import { deletePage, PAGE, parseDoc, parseDocs, stamp, updatePage } from '../core/documents';
import { announceStuckJob } from './stuck-job';

const INBOX_KEPT = 90 * DAY;

/** Firestore refuses to look for a value of about 1,500 bytes or more. No real token comes near that. */
const QUERY_VALUE_MAX = 1400;

const owned = (ctx: Context, collection: string, userId: string) =>
  ctx.db.collection(collection).where('userId', '==', userId);

/** A push token belongs to whoever saved it last: on a shared tablet, the person before may have signed out offline. */
function dropEarlierHolders(ctx: Context, deviceId: string): Promise<void> {
  const devices = ctx.db.collection('devices');
  return ctx.db.runTransaction(async (tx) => {
    const saved = parseDoc(device, await tx.get(devices.doc(deviceId)));
    if (!saved || Buffer.byteLength(saved.pushToken) > QUERY_VALUE_MAX) return;
    const { docs } = await tx.get(devices.where('pushToken', '==', saved.pushToken).limit(PAGE));
    const [, ...earlier] = parseDocs(device, docs).sort((a, b) => b.updatedAt - a.updatedAt);
    for (const { id } of earlier) tx.delete(devices.doc(id));
  });
}

export const notificationsArea: Area = {
  triggers: { deviceWritten: { document: 'devices/{id}', on: 'write', run: dropEarlierHolders } },
  sweeps: [
    (ctx) => deletePage(ctx.db.collection('inbox').where('createdAt', '<', stamp(ctx.now() - INBOX_KEPT))),
  ],
  onStuckJob: announceStuckJob,
  erase: async (ctx, userId, aliasId) =>
    (await deletePage(owned(ctx, 'devices', userId))) +
    (await deletePage(owned(ctx, 'inbox', userId))) +
    (await updatePage(ctx.db.collection('inbox').where('actorId', '==', userId), { actorId: aliasId })),
  ownRecords: (ctx, userId) => ({
    devices: owned(ctx, 'devices', userId),
    inbox: owned(ctx, 'inbox', userId).select('kind', 'subject', 'read', 'createdAt'),
  }),
};
