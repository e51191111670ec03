import { deleteDoc, doc, orderBy, serverTimestamp, setDoc, where, writeBatch } from 'firebase/firestore';

import { inboxEntry, type Device } from '@domain/notifications/inbox';

import { db } from './firebase';
import { listSource } from './sources';

export const inboxSource = (userId: string, read: boolean, limit: number) =>
  listSource({
    path: 'inbox',
    key: ['mine', userId, read],
    schema: inboxEntry,
    constraints: [where('userId', '==', userId), where('read', '==', read), orderBy('createdAt', 'desc')],
    limit,
  });

export function markEntriesRead(ids: string[]): Promise<void> {
  const batch = writeBatch(db());
  for (const id of ids) batch.update(doc(db(), 'inbox', id), { read: true });
  return batch.commit();
}

export const saveDevice = ({ id, ...fields }: Omit<Device, 'updatedAt'>) =>
  setDoc(doc(db(), 'devices', id), { ...fields, updatedAt: serverTimestamp() });

export const removeDevice = (id: string) => deleteDoc(doc(db(), 'devices', id));
