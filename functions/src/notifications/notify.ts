import { chunked } from '@domain/common/lists';

import type { Context } from '../core/context';
import { PAGE, stamp, won } from '../core/documents';
import { entryId, push, type Announcement, type Recipients } from './push';

export interface Notification extends Announcement {
  /**
   * For a thread whose events share one entry, such as a conversation: the time of this event. An entry that has
   * been read turns unread again if it is older, and everyone is pushed to. The caller sees to it that each event
   * is announced once.
   */
  threadEventAt?: number;
}

/** Writes the entries that are missing, and returns whose they are. */
async function writeEntries(
  ctx: Context,
  notification: Notification,
  userIds: string[],
  look: boolean,
): Promise<string[]> {
  const { key, threadEventAt, ...fields } = notification;
  const createdAt = stamp(threadEventAt ?? ctx.now());
  const refOf = (userId: string) => ctx.db.collection('inbox').doc(entryId(key, userId));
  const stored = look ? await ctx.db.getAll(...userIds.map(refOf)) : [];

  const batch = ctx.db.batch();
  const written: string[] = [];
  for (const [index, userId] of userIds.entries()) {
    const before = stored[index];
    const entry = { ...fields, userId, read: false, createdAt };
    if (!before?.exists) batch.create(refOf(userId), entry);
    else if (
      threadEventAt !== undefined &&
      before.get('read') === true &&
      before.get('createdAt') < createdAt
    ) {
      batch.set(before.ref, entry);
    } else continue;
    written.push(userId);
  }
  // Losing means that a second delivery of the same event wrote some of them, so fewer are left.
  return written.length === 0 || (await won(batch.commit()))
    ? written
    : writeEntries(ctx, notification, userIds, true);
}

/** The one way to tell people something: always the inbox, then push. Saying the same thing twice changes nothing. */
export async function notify(
  ctx: Context,
  notification: Notification,
  userIds: string[],
  known?: Recipients,
): Promise<void> {
  const inThread = notification.threadEventAt !== undefined;
  for (const page of chunked([...new Set(userIds)], PAGE)) {
    // Outside a thread the entries are nearly always new, so they are read only if creating them fails.
    const written = await writeEntries(ctx, notification, page, inThread);
    await push(ctx, notification, inThread ? page : written, known);
  }
}
