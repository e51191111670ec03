import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE } from '../common/fields';
import type { Message } from './message';

/** One sender's messages are shown as a run, under one name and photo, while they follow each other this closely. */
const RUN_GAP = 5 * MINUTE;

export interface TimelineRow {
  message: Message;
  /** Not on the server yet. */
  waiting: boolean;
  startsDay: boolean;
  startsRun: boolean;
  startsUnread: boolean;
}

interface ReadMark {
  since: number;
  readerId: string;
}

export const isUnread = ({ createdAt, senderId, deletedAt }: Message, { since, readerId }: ReadMark) =>
  createdAt > since && senderId !== readerId && deletedAt === null;

/**
 * A conversation from oldest to newest: what the server has, in its order, then what this device still has to send.
 * `stored` is newest first, and may hold the SDK's echo of a write that is still under way.
 */
export function timeline(
  stored: readonly Message[],
  waiting: readonly Message[],
  { unread, hasEarlier }: { unread?: ReadMark; hasEarlier?: boolean } = {},
): TimelineRow[] {
  const unsent = new Set(waiting.map(({ id }) => id));
  const sent = stored.filter(({ id }) => !unsent.has(id)).reverse();
  const firstUnread = unread && sent.find((message) => isUnread(message, unread));

  return [...sent, ...waiting].map((message, index, all) => {
    // The top of a page starts nothing: its row would shrink, and the list jump, when the page before it arrives.
    const before = index === 0 && hasEarlier ? message : all[index - 1];
    // A waiting message has the device's time, which may be a day behind.
    const gap = before ? message.createdAt - before.createdAt : Infinity;
    const startsDay = !before || (gap > 0 && !isSameDay(before.createdAt, message.createdAt));
    const startsUnread = message === firstUnread && message !== before;
    return {
      message,
      waiting: index >= sent.length,
      startsDay,
      startsUnread,
      startsRun: startsDay || startsUnread || gap > RUN_GAP || before?.senderId !== message.senderId,
    };
  });
}

/** How far someone has read who sees the end of these rows. Only the server's times count, since a device's may be off. */
export const readUpTo = (rows: readonly TimelineRow[]) =>
  rows.findLast(({ waiting, message }) => !waiting && !message.echo)?.message.createdAt;
