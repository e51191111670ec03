import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { ACTIVE, rulesProject } from '../support/rules';

const { as, seed, whoCan, letThrough } = rulesProject();

const ask = (db, userId, { id = userId, ...fields } = {}) =>
  setDoc(doc(db, 'deletionRequests', id), {
    userId,
    status: 'pending',
    createdAt: serverTimestamp(),
    ...fields,
  });

test('an active person, a guest too, makes one request of their own', async () => {
  const misses = {
    second: { id: 'another' },
    forColleague: { userId: 'colleague' },
    inColleaguesPlace: { id: 'colleague' },
    asColleague: { id: 'colleague', userId: 'colleague' },
    done: { status: 'done' },
    started: { startedAt: serverTimestamp() },
    unannounced: { filedByAdmin: true },
    backdated: { createdAt: new Date(0) },
  };
  for (const id of ['member', 'admin'])
    expect(await letThrough(misses, (fields) => ask(as(id), id, fields))).toEqual([]);
  expect(await whoCan(ask)).toEqual(ACTIVE);
  expect(await whoCan(ask)).toEqual([]);
});

test('the person and admins read a request, and nobody changes it', async () => {
  await seed('deletionRequests/earlier', { userId: 'guest', status: 'rejected' });
  const requests = (db) => collection(db, 'deletionRequests');
  expect(await whoCan((db) => getDocs(query(requests(db), where('userId', '==', 'guest'))))).toEqual([
    'admin',
    'guest',
  ]);
  expect(await whoCan((db) => getDocs(requests(db)))).toEqual(['admin']);
  expect(await whoCan((db) => updateDoc(doc(requests(db), 'earlier'), { status: 'pending' }))).toEqual([]);
  expect(await whoCan((db) => deleteDoc(doc(requests(db), 'earlier')))).toEqual([]);
});
