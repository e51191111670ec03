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
import { beforeAll, expect, test } from 'vitest';

import { BODY_MAX, TITLE_MAX } from '@domain/common/fields';

import { EDITORS, passes, rulesProject, STAFF } from '../support/rules';

const { as, seed, whoCan, letThrough } = rulesProject();

const save = (fields = {}) => ({
  title: 'Opening',
  categoryId: 'shop',
  body: 'Text',
  saveId: crypto.randomUUID(),
  updatedAt: serverTimestamp(),
  ...fields,
});
const draft = (manualId, fields = {}) =>
  save({ manualId, version: 1, status: 'draft', ownerId: 'editor', ...fields });
const seedVersion = (manualId, fields) =>
  seed(`manuals/${manualId}_1`, draft(manualId, { updatedAt: new Date(), ...fields }));

const badContent = {
  oddCategoryId: { categoryId: 'a b' },
  noTitle: { title: '' },
  longTitle: { title: 'x'.repeat(TITLE_MAX + 1) },
  longBody: { body: 'x'.repeat(BODY_MAX + 1) },
  bodyNoText: { body: ['x'] },
  unknownCategory: { categoryId: 'nowhere' },
  saveIdNoId: { saveId: 7 },
  ownClock: { updatedAt: new Date() },
  released: { status: 'released' },
  forSomeoneElse: { ownerId: 'coEditor' },
  otherVersion: { version: 2 },
  otherManual: { manualId: 'other' },
  changeNote: { changeNote: 'Mine' },
};

beforeAll(async () => {
  await seed('manualCategories/shop', { name: 'Shop', parentId: null, sort: 0 });
  for (const status of ['draft', 'released', 'withdrawn']) await seedVersion(status, { status });
});

test.each([
  ['released', STAFF],
  ['draft', EDITORS],
  ['withdrawn', EDITORS],
])('who reads a %s version', async (status, readers) => {
  expect(await whoCan((db) => getDoc(doc(db, `manuals/${status}_1`)))).toEqual(readers);
  expect(
    await whoCan((db) => getDocs(query(collection(db, 'manuals'), where('status', '==', status)))),
  ).toEqual(readers);
});

test('only editors list a manual’s history', async () => {
  expect(
    await whoCan((db) => getDocs(query(collection(db, 'manuals'), where('manualId', '==', 'released')))),
  ).toEqual(EDITORS);
});

test.each(['manualCategories/shop', 'catalogue/manuals', 'catalogue/manualCategories'])(
  'staff read %s, and nobody writes it',
  async (path) => {
    expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(STAFF);
    expect(await whoCan((db) => setDoc(doc(db, path), { name: 'Mine', parentId: null, sort: 0 }))).toEqual(
      [],
    );
  },
);

test('an editor creates a first draft of their own, and no later version', async () => {
  expect(await whoCan((db, id) => setDoc(doc(db, `manuals/${id}_1`), draft(id, { ownerId: id })))).toEqual(
    EDITORS,
  );
  const create = (id, fields) => setDoc(doc(as('editor'), 'manuals', id), fields);
  expect(await letThrough(badContent, (miss) => create('new_1', draft('new', miss)))).toEqual([]);
  expect(await passes(create('released_2', draft('released', { version: 2 })))).toBe(false);
  expect(await passes(create('new_1', draft('new', { version: '1' })))).toBe(false);
  expect(await passes(create('a_b_1', draft('a_b')))).toBe(false);
  expect(
    await passes(create('new_1', draft('new', { title: 'ü'.repeat(TITLE_MAX), body: 'ü'.repeat(BODY_MAX) }))),
  ).toBe(true);
});

test('only its owner saves or discards a draft, and each save has a new id', async () => {
  await seedVersion('mine', { saveId: 'first' });
  const misses = { ...badContent, sameSaveId: { saveId: 'first' } };
  expect(
    await letThrough(misses, (miss) => updateDoc(doc(as('editor'), 'manuals/mine_1'), save(miss))),
  ).toEqual([]);
  expect(await whoCan((db, id) => updateDoc(doc(db, 'manuals/mine_1'), save({ ownerId: id })))).toEqual([
    'editor',
  ]);
  expect(await whoCan((db) => deleteDoc(doc(db, 'manuals/mine_1')))).toEqual(['editor']);
});

test('nobody writes a released or withdrawn version, or the draft of someone who is no longer an editor', async () => {
  await seedVersion('orphan', { ownerId: 'demoted' });
  for (const id of ['released_1', 'withdrawn_1', 'orphan_1']) {
    expect(await whoCan((db) => updateDoc(doc(db, 'manuals', id), save()))).toEqual([]);
    expect(await whoCan((db) => deleteDoc(doc(db, 'manuals', id)))).toEqual([]);
  }
});
