import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { EDITORS, rulesProject } from '../support/rules';

const { seed, whoCan } = rulesProject();

test('an editor reads their own import, and only the server writes it', async () => {
  await seed('manualImports/editor', { status: 'done' });
  expect(await whoCan((db, id) => getDoc(doc(db, 'manualImports', id)))).toEqual(EDITORS);
  expect(await whoCan((db) => getDoc(doc(db, 'manualImports/editor')))).toEqual(['editor']);
  expect(await whoCan((db) => getDocs(collection(db, 'manualImports')))).toEqual([]);
  expect(await whoCan((db, id) => setDoc(doc(db, 'manualImports', id), { status: 'done' }))).toEqual([]);
  expect(await whoCan((db, id) => deleteDoc(doc(db, 'manualImports', id)))).toEqual([]);
});
