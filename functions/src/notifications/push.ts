import { error as logError } from 'firebase-functions/logger';

import { chunked } from '@domain/common/lists';
import { device, type Device, type InboxEntry } from '@domain/notifications/inbox';
import { notices } from '@domain/notifications/notices';
import { directoryEntry, user, type User } from '@domain/people/user';

import type { Context } from '../core/context';
import { IN_MAX, parseDocs, readMany } from '../core/documents';

/** One event, as the inbox stores it for each recipient. */
export interface Announcement extends Pick<InboxEntry, 'kind' | 'subject' | 'actorId' | 'path'> {
  /** Names the event. A person gets one entry for each key. */
  key: string;
}

export const entryId = (key: string, userId: string) => `${key}_${userId}`;

/** The devices on which push can reach these people: none without a sender. */
async function pushDevices(ctx: Context, userIds: string[]): Promise<Device[]> {
  if (!ctx.pushSender) return [];
  const pages = await Promise.all(
    chunked(userIds, IN_MAX).map((ids) => ctx.db.collection('devices').where('userId', 'in', ids).get()),
  );
  return pages.flatMap((page) => parseDocs(device, page.docs));
}

/** People whom a caller has read already, with their devices, so that neither is read again. */
export interface Recipients {
  people: User[];
  devices: Device[];
}

export const withDevices = async (ctx: Context, people: User[]): Promise<Recipients> => ({
  people,
  devices: await pushDevices(
    ctx,
    people.map(({ id }) => id),
  ),
});

/** Pushes to those whose toggle is on, in their language. The inbox already holds the news, so a failure is only logged. */
export async function push(
  ctx: Context,
  announcement: Announcement,
  userIds: string[],
  known?: Recipients,
): Promise<void> {
  const devices =
    known?.devices.filter(({ userId }) => userIds.includes(userId)) ?? (await pushDevices(ctx, userIds));
  if (!ctx.pushSender || devices.length === 0) return;

  const { key, kind, subject, actorId, path } = announcement;
  const notice = notices[kind];
  const [owners, [actor]] = await Promise.all([
    known?.people ?? readMany(ctx.db, 'users', user, [...new Set(devices.map(({ userId }) => userId))]),
    readMany(ctx.db, 'directory', directoryEntry, actorId ? [actorId] : []),
  ]);
  const willing = owners.filter(
    (owner) => owner.status === 'active' && (!notice.toggle || owner.notifyPrefs[notice.toggle]),
  );
  const localeOf = new Map(willing.map(({ id, locale }) => [id, locale]));
  const deliveries = devices.flatMap((target) => {
    const locale = localeOf.get(target.userId);
    if (!locale) return [];
    const message = { ...notice[locale]({ subject, actor: actor?.displayName ?? '' }), path };
    return [{ device: target, entryId: entryId(key, target.userId), message }];
  });
  if (deliveries.length === 0) return;

  try {
    const { deadTokens } = await ctx.pushSender.send(deliveries);
    const dead = devices.filter(({ pushToken }) => deadTokens.includes(pushToken));
    await Promise.all(dead.map(({ id }) => ctx.db.collection('devices').doc(id).delete()));
  } catch (failure) {
    logError('Push failed', failure);
  }
}
