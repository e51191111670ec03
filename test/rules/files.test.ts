import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { rulesProject } from '../support/rules';

const { seed, whoCan } = rulesProject();

test.each(['files', 'files/a/chunks', 'videoGrants'])('no client reads or writes %s', async (path) => {
  const own = { uploaderId: 'member', userId: 'member' };
  await seed(`${path}/a`, own);
  expect(await whoCan((db) => getDoc(doc(db, path, 'a')))).toEqual([]);
  expect(await whoCan((db) => getDocs(collection(db, path)))).toEqual([]);
  expect(await whoCan((db) => setDoc(doc(db, path, 'b'), own))).toEqual([]);
});
