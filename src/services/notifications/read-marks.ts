import { z } from 'zod';

import type { InboxEntry } from '@domain/notifications/inbox';

import { markEntryRead, markReadUpTo } from '@/api-client/notifications';

import type { OutboxKind } from '../outbox/kind';
import { enqueue } from '../outbox/outbox';

/** One entry, or without an id all of them, as far as the person saw: what arrived after `upTo` stays unread. */
const readMark = z.object({ entryId: z.string().nullable(), upTo: z.number() });
type ReadMark = z.infer<typeof readMark>;

export const covers = ({ entryId, upTo }: ReadMark, { id, createdAt }: InboxEntry) =>
  (entryId === null || entryId === id) && createdAt <= upTo;

const send = (userId: string, { entryId, upTo }: ReadMark) =>
  entryId === null ? markReadUpTo(userId, upTo) : markEntryRead(entryId, upTo);

export const queuedInboxRead: OutboxKind<ReadMark> = {
  name: 'inboxRead',
  payload: readMark,
  send: ({ userId, payload }) => send(userId, payload),
  // A mark is refused when its entry is gone or has turned unread again. Neither is worth an error.
  arrived: () => Promise.resolve(true),
  merge: (_, later) => later,
};

/** A full device cannot queue the mark, but can still send it. */
const mark = (userId: string, payload: ReadMark) =>
  void enqueue(queuedInboxRead, { id: payload.entryId ?? 'all', payload })
    .catch(() => send(userId, payload))
    .catch(console.warn);

export const markRead = ({ id, userId, createdAt }: InboxEntry) =>
  mark(userId, { entryId: id, upTo: createdAt });

/** Marks this entry and all older ones, also those that the device does not hold. */
export const markAllRead = (newest: InboxEntry) =>
  mark(newest.userId, { entryId: null, upTo: newest.createdAt });
