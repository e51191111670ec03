import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { BODY_MAX, HOUR, TITLE_MAX } from '@domain/common/fields';
import { IMAGES_MAX } from '@domain/news/content';
import { LATE_CONFIRMATION } from '@domain/news/receipt';
import { LOCATIONS_MAX } from '@domain/people/location';

import { audienceOf, publish, samplePost } from '../../dev/news';
import { ACTIVE, EDITORS, passes, rulesProject, STAFF } from '../support/rules';

const { as, backend, whoCan, letThrough } = rulesProject();

const editor = { id: 'editor', roles: ['editor'] };
const north = audienceOf({ locationIds: ['north'] });
const read = (path) => (db) => getDoc(doc(db, path));

const draft = (fields = {}) => ({
  ...samplePost(),
  status: 'draft',
  authorId: 'editor',
  updatedAt: serverTimestamp(),
  ...fields,
});

const confirm = (userId, postId, revision, fields = {}, id = `${postId}_${userId}`) =>
  setDoc(
    doc(as(userId), 'receipts', id),
    {
      postId,
      userId,
      revision,
      readAt: serverTimestamp(),
      confirmations: { [revision]: serverTimestamp() },
      ...fields,
    },
    { merge: true },
  );

beforeAll(async () => {
  const posts = {
    staff: { requiresReceipt: true },
    north: { requiresReceipt: true, audience: north },
    guests: { requiresReceipt: true, audience: audienceOf({ guests: true }) },
    plain: {},
    archived: { requiresReceipt: true, audience: north },
    corrected: { requiresReceipt: true },
    scheduled: { requiresReceipt: true, publishAt: Date.UTC(2999, 0) },
  };
  for (const [postId, details] of Object.entries(posts))
    await publish(backend, editor, { postId, ...details });
  await backend.call(editor, 'news.archive', { postId: 'archived' });
  for (const revision of [1, 2])
    await backend.call(editor, 'news.correct', { postId: 'corrected', revision, askAgain: true });
  await backend.runJobs();
  await setDoc(doc(as('editor'), 'news/draft'), draft());
});

describe('posts', () => {
  test('a published post opens for its audience and for editors; a guest’s location opens nothing', async () => {
    expect(await whoCan(read('news/staff'))).toEqual(STAFF);
    expect(await whoCan(read('news/north'))).toEqual([...EDITORS, 'member']);
    expect(await whoCan(read('news/guests'))).toEqual([...EDITORS, 'guest']);
  });

  test.each(['draft', 'scheduled', 'archived'])('only editors read the %s post', async (postId) => {
    expect(await whoCan(read(`news/${postId}`))).toEqual(EDITORS);
  });

  test('a list may ask for one’s own keys only', async () => {
    const list = (keys) => (db) =>
      getDocs(
        query(
          collection(db, 'news'),
          where('status', '==', 'published'),
          where('audienceKeys', 'array-contains-any', keys),
        ),
      );
    expect(await whoCan(list(['member', 'location:north']))).toEqual([...EDITORS, 'member']);
    expect(await whoCan(list(['guest']))).toEqual([...EDITORS, 'guest']);
    expect(await whoCan(list(['guest', 'location:north']))).toEqual(EDITORS);
  });

  test('a guest cannot turn the ids in a post into names', async () => {
    const misses = { author: 'directory/editor', location: 'locations/north', all: 'catalogue/locations' };
    expect(await letThrough(misses, (path) => read(path)(as('guest')))).toEqual([]);
  });

  test('editors start drafts, and only the author changes or deletes one', async () => {
    expect(await whoCan((db, id) => setDoc(doc(db, `news/by-${id}`), draft({ authorId: id })))).toEqual(
      EDITORS,
    );
    expect(await whoCan((db, id) => setDoc(doc(db, 'news/draft'), draft({ authorId: id })))).toEqual([
      'editor',
    ]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'news/by-editor')))).toEqual(['editor']);
  });

  test('not even the author changes or deletes a post that is no longer a draft', async () => {
    const posts = { published: 'news/staff', scheduled: 'news/scheduled', archived: 'news/archived' };
    expect(await letThrough(posts, (path) => setDoc(doc(as('editor'), path), draft()))).toEqual([]);
    expect(await letThrough(posts, (path) => deleteDoc(doc(as('editor'), path)))).toEqual([]);
  });

  test('a draft is held to its shape and limits', async () => {
    const save = (fields) => setDoc(doc(as('editor'), 'news/draft'), draft(fields));
    const locations = (length) =>
      audienceOf({ locationIds: Array.from({ length }, (_, index) => `l${index}`) });
    const largest = {
      title: 'ä'.repeat(TITLE_MAX),
      body: 'ä'.repeat(BODY_MAX),
      imageUrls: Array(IMAGES_MAX).fill('/files/a'),
      audience: locations(LOCATIONS_MAX),
      confirmBy: new Date(),
      publishAt: new Date(),
    };
    expect(await passes(save(largest))).toBe(true);
    const misses = {
      published: { status: 'published' },
      scheduled: { status: 'scheduled' },
      givenAway: { authorId: 'coEditor' },
      serverField: { audienceKeys: ['guest'] },
      noTitle: { title: '' },
      longTitle: { title: 'x'.repeat(TITLE_MAX + 1) },
      longBody: { body: 'x'.repeat(BODY_MAX + 1) },
      manyImages: { imageUrls: Array(IMAGES_MAX + 1).fill('/files/a') },
      foreignUrl: { imageUrls: ['https://example.com/a.png'] },
      numberAsUrl: { imageUrls: [1] },
      urlsAsText: { imageUrls: '/files/a' },
      twoUrlsInOne: { imageUrls: ['/files/a /files/b'] },
      rolesAsText: { audience: audienceOf({ roles: 'all' }) },
      twoRolesInOne: { audience: audienceOf({ roles: ['member\nagent'] }) },
      audienceAsText: { audience: 'all' },
      extraAudience: { audience: audienceOf({ everyone: true }) },
      manyLocations: { audience: locations(LOCATIONS_MAX + 1) },
      pathAsLocation: { audience: audienceOf({ locationIds: ['a/b'] }) },
      unknownRole: { audience: audienceOf({ roles: ['owner'] }) },
      guestsAsText: { audience: audienceOf({ guests: 'yes' }) },
      receiptAsText: { requiresReceipt: 'yes' },
      dateAsText: { confirmBy: 'soon' },
      timeAsNumber: { publishAt: 1 },
      ownClock: { updatedAt: new Date() },
    };
    expect(await letThrough(misses, save)).toEqual([]);
    expect(await passes(setDoc(doc(as('editor'), 'news/a b'), draft()))).toBe(false);
  });
});

describe('receipts', () => {
  test('those whom a required post reaches confirm it, each for themselves', async () => {
    expect(await whoCan((_, id) => confirm(id, 'north', 1))).toEqual(['member']);
    expect(await whoCan((_, id) => confirm(id, 'guests', 1))).toEqual(['guest']);
    expect(await whoCan((_, id) => confirm(id, 'staff', 1, { userId: 'agent' }, 'staff_agent'))).toEqual([
      'agent',
    ]);
  });

  test('a first confirmation is held to its shape', async () => {
    const misses = {
      notAsked: ['plain', 1],
      scheduled: ['scheduled', 1],
      noSuchPost: ['missing', 1],
      futureRevision: ['staff', 2],
      revisionZero: ['staff', 0],
      revisionAsText: ['staff', '1'],
      backdated: ['staff', 1, { confirmations: { 1: new Date(0) } }],
      backdatedReadAt: ['staff', 1, { readAt: new Date(0) }],
      twoAtOnce: ['corrected', 1, { confirmations: { 1: serverTimestamp(), 2: serverTimestamp() } }],
      extraField: ['staff', 1, { note: 'x' }],
      oddPostId: ['a b', 1],
      otherId: ['staff', 1, {}, 'plain_member'],
    };
    expect(await letThrough(misses, (miss) => confirm('member', ...miss))).toEqual([]);
  });

  test('a confirmation that was on its way is taken for a while after archiving, from those who were asked', async () => {
    const archivedAgo = (age) =>
      backend.db.doc('news/archived').update({ archivedAt: new Date(Date.now() - age) });
    await archivedAgo(LATE_CONFIRMATION + HOUR);
    expect(await whoCan((_, id) => confirm(id, 'archived', 1))).toEqual([]);
    await archivedAgo(LATE_CONFIRMATION - HOUR);
    expect(await whoCan((_, id) => confirm(id, 'archived', 1))).toEqual(['member']);
  });

  test('confirmations are only added, also for a wording that has been corrected since', async () => {
    expect(await passes(confirm('colleague', 'corrected', 1))).toBe(true);
    const misses = {
      again: [1],
      removing: [2, { confirmations: { 1: deleteField(), 2: serverTimestamp() } }],
      redating: [2, { confirmations: { 1: serverTimestamp(), 2: serverTimestamp() } }],
    };
    expect(await letThrough(misses, (miss) => confirm('colleague', 'corrected', ...miss))).toEqual([]);
    expect(await passes(confirm('colleague', 'corrected', 3))).toBe(true);
    expect(await whoCan((db) => deleteDoc(doc(db, 'receipts/corrected_colleague')))).toEqual([]);
  });

  test('a receipt opens for its reader and editors, and nobody else learns whether there is one', async () => {
    await confirm('admin', 'staff', 1);
    expect(await whoCan(read('receipts/staff_admin'))).toEqual(['admin', ...EDITORS]);
    expect(await whoCan(read('receipts/plain_admin'))).toEqual(['admin', ...EDITORS]);
    expect(await whoCan((db, id) => read(`receipts/plain_${id}`)(db))).toEqual(ACTIVE);
    expect(await whoCan((db) => getDocs(collection(db, 'receipts')))).toEqual(EDITORS);
  });
});

describe('what only the server writes', () => {
  test('readers get the current wording, one that they confirmed, and the one before they were asked again', async () => {
    await confirm('agent', 'corrected', 1);
    await backend.db.doc('requiredReads/corrected_member').update({ periods: [{ revision: 3 }] });
    expect(await whoCan(read('newsRevisions/corrected_3'))).toEqual(STAFF);
    expect(await whoCan(read('newsRevisions/corrected_2'))).toEqual(STAFF.filter((id) => id !== 'member'));
    expect(
      await letThrough({ agent: 'agent', admin: 'admin' }, (id) => read('newsRevisions/corrected_1')(as(id))),
    ).toEqual(['agent']);
    expect(await whoCan(read('newsRevisions/archived_1'))).toEqual(EDITORS);
    expect(await whoCan((db) => getDocs(collection(db, 'newsRevisions')))).toEqual(EDITORS);
  });

  test('a required read opens for its person and editors', async () => {
    const own = (db, id) => getDocs(query(collection(db, 'requiredReads'), where('userId', '==', id)));
    expect(await whoCan(own)).toEqual(ACTIVE);
    expect(await whoCan(read('requiredReads/staff_member'))).toEqual([...EDITORS, 'member']);
  });

  test.each(['newsRevisions/staff_1', 'requiredReads/staff_member'])('no client writes %s', async (path) => {
    expect(await whoCan((db) => updateDoc(doc(db, path), { revision: 2 }))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });
});
