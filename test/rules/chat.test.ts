import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { MESSAGE_MAX } from '@domain/chat/message';

import { passes, rulesProject, STAFF } from '../support/rules';

const { as, seed, whoCan, letThrough } = rulesProject();

// The last three were members when they could still chat, or have been put there by mistake.
const memberIds = ['member', 'colleague', 'guest', 'disabled', 'invited'];
const MEMBERS = ['colleague', 'member'];

const messageAt = (db, id, chat = 'c') => doc(db, `conversations/${chat}/messages/${id}`);

function send(db, senderId, changes = {}, id = crypto.randomUUID(), chat = 'c') {
  const fields = {
    clientId: id,
    conversationId: chat,
    senderId,
    text: 'Hello',
    attachmentUrl: null,
    createdAt: serverTimestamp(),
    deletedAt: null,
    ...changes,
  };
  return setDoc(
    messageAt(db, id, chat),
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
  );
}

function retract(db, id, { signal = {}, ...changes } = {}) {
  const batch = writeBatch(db);
  batch.update(messageAt(db, id), {
    text: '',
    attachmentUrl: null,
    deletedAt: serverTimestamp(),
    ...changes,
  });
  if (signal) batch.set(doc(db, `conversations/c/retractions/${id}`), signal);
  return batch.commit();
}

beforeAll(async () => {
  await seed('conversations/c', { type: 'group', memberIds, ownerId: 'member' });
  await send(as('member'), 'member', {}, 'first');
});

describe('conversations', () => {
  test('only active staff who are members read one, and admins get no more than others', async () => {
    expect(await whoCan((db) => getDoc(doc(db, 'conversations/c')))).toEqual(MEMBERS);
    const of = (db, id) =>
      getDocs(query(collection(db, 'conversations'), where('memberIds', 'array-contains', id)));
    expect(await whoCan(of)).toEqual(STAFF);
    expect(await whoCan((db) => of(db, 'member'))).toEqual(['member']);
    expect(await whoCan((db) => getDocs(collection(db, 'conversations')))).toEqual([]);
    expect(await whoCan((db) => getDocs(collection(db, 'chatPairs')))).toEqual([]);
  });

  test('only the server writes one', async () => {
    expect(await whoCan((db, id) => updateDoc(doc(db, 'conversations/c'), { memberIds: [id] }))).toEqual([]);
    expect(await whoCan((db, id) => setDoc(doc(db, 'conversations/new'), { memberIds: [id] }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'conversations/c')))).toEqual([]);
  });
});

describe('messages', () => {
  test('only members read, count and send them', async () => {
    const all = (db) => collection(db, 'conversations/c/messages');
    expect(await whoCan((db) => getDoc(messageAt(db, 'first')))).toEqual(MEMBERS);
    expect(await whoCan((db) => getDoc(messageAt(db, 'not-sent-yet')))).toEqual(MEMBERS);
    expect(await whoCan((db) => getDocs(all(db)))).toEqual(MEMBERS);
    expect(await whoCan((db) => getCountFromServer(all(db)))).toEqual(MEMBERS);
    expect(await whoCan((db) => getDocs(collectionGroup(db, 'messages')))).toEqual([]);
    expect(await whoCan(send)).toEqual(MEMBERS);
  });

  test('someone who is removed reads and sends nothing further', async () => {
    await seed('conversations/left', { type: 'group', memberIds });
    await send(as('member'), 'member', {}, 'own', 'left');
    await seed('conversations/left', { type: 'group', memberIds: ['colleague'] });
    expect(await whoCan((db) => getDoc(messageAt(db, 'own', 'left')))).toEqual(['colleague']);
    expect(await passes(send(as('member'), 'member', {}, 'late', 'left'))).toBe(false);
  });

  test('a message has its fields and no others, within the limits', async () => {
    const attempts = {
      longest: { text: 'ü'.repeat(MESSAGE_MAX) },
      imageAlone: { text: '', attachmentUrl: '/files/abc' },
      tooLong: { text: 'x'.repeat(MESSAGE_MAX + 1) },
      empty: { text: '' },
      notText: { text: 7 },
      asAnother: { senderId: 'colleague' },
      otherClientId: { clientId: 'other' },
      otherConversation: { conversationId: 'other' },
      ownClock: { createdAt: new Date(0) },
      bornDeleted: { deletedAt: serverTimestamp() },
      foreignUrl: { attachmentUrl: 'https://example.com/files/abc' },
      numberAsUrl: { attachmentUrl: 1 },
      extraField: { pinned: true },
      missingField: { deletedAt: undefined },
    };
    expect(await letThrough(attempts, (changes) => send(as('member'), 'member', changes))).toEqual([
      'longest',
      'imageAlone',
    ]);
    expect(await passes(send(as('member'), 'member', {}, 'a b'))).toBe(false);
  });

  test('only the sender deletes one, wholly, and no resend changes it or brings it back', async () => {
    const db = as('member');
    await send(db, 'member', { attachmentUrl: '/files/abc' }, 'regret');
    const misses = {
      edited: { text: 'Edited' },
      imageKept: { attachmentUrl: '/files/abc' },
      ownClock: { deletedAt: new Date(0) },
      moved: { createdAt: serverTimestamp() },
      unsignalled: { signal: null },
      loadedSignal: { signal: { note: 'x' } },
    };
    expect(await letThrough(misses, (changes) => retract(db, 'regret', changes))).toEqual([]);
    expect(await passes(send(db, 'member', {}, 'regret'))).toBe(false);
    expect(await whoCan((other) => setDoc(doc(other, 'conversations/c/retractions/regret'), {}))).toEqual([]);
    expect(await whoCan((other) => deleteDoc(messageAt(other, 'regret')))).toEqual([]);
    expect(await whoCan((other) => retract(other, 'regret'))).toEqual(['member']);
    expect(await passes(send(db, 'member', {}, 'regret'))).toBe(false);
  });
});

test('a retraction that is already there lets nobody else delete, and nobody backdate', async () => {
  await send(as('member'), 'member', {}, 'signalled');
  await seed('conversations/c/retractions/signalled', {});
  expect(await passes(retract(as('member'), 'signalled', { signal: null, deletedAt: new Date(0) }))).toBe(
    false,
  );
  expect(await whoCan((db) => retract(db, 'signalled', { signal: null }))).toEqual(['member']);
});

describe('chat reads', () => {
  const mark = (db, userId, changes = {}, id = `c_${userId}`) =>
    setDoc(
      doc(db, 'chatReads', id),
      { conversationId: 'c', userId, lastReadAt: new Date(5000), ...changes },
      { merge: true },
    );

  test('each member writes and reads only their own', async () => {
    expect(await whoCan(mark)).toEqual(MEMBERS);
    expect(await whoCan((db) => mark(db, 'member'))).toEqual(['member']);
    expect(await passes(mark(as('member'), 'member', {}, 'c_member_2'))).toBe(false);
    expect(await whoCan((db) => getDoc(doc(db, 'chatReads/c_member')))).toEqual(['member']);
    expect(await whoCan((db) => getDocs(collection(db, 'chatReads')))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'chatReads/c_member')))).toEqual([]);
  });

  test('the mark only moves forward, and never into the future', async () => {
    await mark(as('member'), 'member');
    const attempts = {
      muted: { muted: true },
      back: { lastReadAt: new Date(4000) },
      future: { lastReadAt: new Date(Date.now() + 86_400_000) },
      notATime: { lastReadAt: 6000 },
      notAFlag: { muted: 'yes' },
      asAnother: { userId: 'colleague' },
      otherConversation: { conversationId: 'other' },
      extraField: { unread: 0 },
      forward: { lastReadAt: new Date(6000) },
    };
    expect(await letThrough(attempts, (changes) => mark(as('member'), 'member', changes))).toEqual([
      'muted',
      'forward',
    ]);
  });
});
