import { doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { rulesProject } from '../support/rules';

const { seed, whoCan } = rulesProject();

test.each([
  ['imports/one', ['admin']],
  ['importPages/one_0', []],
  ['addresses/hash', []],
])('%s is read by %j and written by no client', async (path, readers) => {
  await seed(path, { actorId: 'admin' });
  expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(readers);
  expect(await whoCan((db, id) => setDoc(doc(db, path), { actorId: id }))).toEqual([]);
  expect(await whoCan((db, id) => setDoc(doc(db, `${path}new`), { actorId: id }))).toEqual([]);
});
