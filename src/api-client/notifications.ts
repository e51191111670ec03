import {
  deleteDoc,
  doc,
  orderBy,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { inboxEntry, type Device } from '@domain/notifications/inbox';

import { db } from './firebase';
import { listSource } from './sources';

const MARKED_AT_ONCE = 200;

export const inboxSource = (userId: string, read: boolean, limit: number, upTo?: number) =>
  listSource({
    path: 'inbox',
    key: upTo === undefined ? ['mine', userId, read] : ['until', userId, read, upTo],
    schema: inboxEntry,
    constraints: [
      where('userId', '==', userId),
      where('read', '==', read),
      ...(upTo === undefined ? [] : [where('createdAt', '<', Timestamp.fromMillis(upTo + 1))]),
      orderBy('createdAt', 'desc'),
    ],
    limit,
  });

/**
 * The rules let only `read` change, so they refuse this if the entry now stands for a later event. It relies on the
 * server storing `createdAt` in whole milliseconds.
 */
export const markEntryRead = (id: string, createdAt: number) =>
  updateDoc(doc(db(), 'inbox', id), { read: true, createdAt: Timestamp.fromMillis(createdAt) });

export async function markReadUpTo(userId: string, upTo: number): Promise<void> {
  const unread = await inboxSource(userId, false, MARKED_AT_ONCE, upTo).read();
  const batch = writeBatch(db());
  for (const { id } of unread) batch.update(doc(db(), 'inbox', id), { read: true });
  await batch.commit();
  if (unread.length === MARKED_AT_ONCE) await markReadUpTo(userId, upTo);
}

export const saveDevice = ({ id, ...fields }: Omit<Device, 'updatedAt'>) =>
  setDoc(doc(db(), 'devices', id), { ...fields, updatedAt: serverTimestamp() });

export const removeDevice = (id: string) => deleteDoc(doc(db(), 'devices', id));
