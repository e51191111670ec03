import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { PUSH_TOKEN_MAX } from '@domain/notifications/inbox';

import { ACTIVE, EDITORS, EVERYONE, rulesProject, STAFF } from '../support/rules';

const { as, seed, whoCan, letThrough } = rulesProject();

const prefs = { news: false, chat: true, tickets: true, learning: true };

describe('users', () => {
  test('everyone with a login reads their own document, and only admins the others', async () => {
    expect(await whoCan((db, id) => getDoc(doc(db, 'users', id)))).toEqual(
      EVERYONE.filter((id) => id !== 'nobody'),
    );
    expect(await whoCan((db) => getDoc(doc(db, 'users/member')))).toEqual(['admin', 'member']);
    expect(await whoCan((db) => getDocs(collection(db, 'users')))).toEqual(['admin']);
  });

  test('an active person changes their own language and toggles', async () => {
    expect(
      await whoCan((db, id) =>
        setDoc(doc(db, 'users', id), { locale: 'de', notifyPrefs: prefs }, { merge: true }),
      ),
    ).toEqual(ACTIVE);
    expect(await whoCan((db) => updateDoc(doc(db, 'users/member'), { locale: 'en' }))).toEqual(['member']);
    expect(await whoCan((db, id) => deleteDoc(doc(db, 'users', id)))).toEqual([]);
  });

  test.each(['member', 'admin'])('%s changes nothing else', async (id) => {
    const misses = {
      roles: { roles: ['admin', 'editor'] },
      status: { status: 'invited' },
      location: { locationId: 'south' },
      audience: { audienceKeys: ['location:south'] },
      name: { displayName: 'Someone else' },
      claims: { claimsVersion: 9 },
      language: { locale: 'fr' },
      extraToggle: { notifyPrefs: { ...prefs, more: true } },
      missingToggle: { notifyPrefs: { news: true } },
      toggleType: { notifyPrefs: { ...prefs, news: 'yes' } },
    };
    expect(await letThrough(misses, (miss) => updateDoc(doc(as(id), 'users', id), miss))).toEqual([]);
  });
});

describe('what only the server writes', () => {
  test.each([
    ['directory/member', STAFF],
    ['directory/deleted', STAFF],
    ['directory/guest', ['admin', ...EDITORS]],
    ['locations/north', STAFF],
    ['catalogue/locations', STAFF],
    ['auditLog/entry', ['admin']],
    ['invites/member', []],
    ['mail/invite_member', []],
    ['jobs/job', []],
    ['allowances/reset_member', []],
    ['chatAnnouncements/message', []],
    ['closedLocations/north', []],
    ['readTallies/post', []],
  ])('%s', async (path, readers) => {
    if (!path.startsWith('directory')) await seed(path, { userId: 'member' });
    expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(readers);
    expect(await whoCan((db) => setDoc(doc(db, path), { name: 'x' }, { merge: true }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });

  test('staff list the directory only without its guests', async () => {
    expect(
      await whoCan((db) => getDocs(query(collection(db, 'directory'), where('staff', '==', true)))),
    ).toEqual(STAFF);
    expect(await whoCan((db) => getDocs(collection(db, 'directory')))).toEqual(['admin', ...EDITORS]);
  });
});

describe('inbox', () => {
  const entry = (userId) => ({ userId, read: false, path: '/news/a' });

  test('only an active recipient reads an entry and marks it read', async () => {
    for (const id of EVERYONE) await seed(`inbox/a_${id}`, entry(id));
    expect(
      await whoCan((db, id) => getDocs(query(collection(db, 'inbox'), where('userId', '==', id)))),
    ).toEqual(ACTIVE);
    expect(await whoCan((db) => getDoc(doc(db, 'inbox/a_member')))).toEqual(['member']);
    expect(await whoCan((db) => updateDoc(doc(db, 'inbox/a_member'), { read: true }))).toEqual(['member']);
    expect(await whoCan((db, id) => updateDoc(doc(db, `inbox/a_${id}`), { read: true }))).toEqual(ACTIVE);
  });

  test('nobody makes, deletes or rewrites one', async () => {
    await seed('inbox/b_member', entry('member'));
    expect(await whoCan((db, id) => setDoc(doc(db, `inbox/c_${id}`), entry(id)))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'inbox/b_member')))).toEqual([]);
    const misses = {
      path: { read: true, path: '/x' },
      owner: { read: true, userId: 'admin' },
      type: { read: 1 },
    };
    expect(await letThrough(misses, (miss) => updateDoc(doc(as('member'), 'inbox/b_member'), miss))).toEqual(
      [],
    );
  });
});

describe('devices', () => {
  const device = (userId) => ({
    userId,
    pushToken: 't'.repeat(PUSH_TOKEN_MAX),
    platform: 'ios',
    updatedAt: serverTimestamp(),
  });

  test('only an active owner saves, reads and removes a device', async () => {
    expect(await whoCan((db, id) => setDoc(doc(db, `devices/phone_${id}`), device(id)))).toEqual(ACTIVE);
    expect(await whoCan((db, id) => setDoc(doc(db, 'devices/phone_member'), device(id)))).toEqual(['member']);
    expect(await whoCan((db) => getDoc(doc(db, 'devices/phone_member')))).toEqual(['member']);
    expect(await whoCan((db) => getDocs(collection(db, 'devices')))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'devices/phone_member')))).toEqual(['member']);
  });

  test('near misses', async () => {
    const misses = {
      owner: { userId: 'admin' },
      emptyToken: { pushToken: '' },
      longToken: { pushToken: 't'.repeat(PUSH_TOKEN_MAX + 1) },
      platform: { platform: 'fax' },
      ownClock: { updatedAt: new Date('2099-01-01') },
      extra: { note: 'x' },
    };
    expect(
      await letThrough(misses, (miss) =>
        setDoc(doc(as('member'), 'devices/tablet_member'), { ...device('member'), ...miss }),
      ),
    ).toEqual([]);
    const oddIds = { spaced: 'my phone_member', threeParts: 'phone_member_admin' };
    expect(
      await letThrough(oddIds, (id) => setDoc(doc(as('member'), 'devices', id), device('member'))),
    ).toEqual([]);
  });
});
