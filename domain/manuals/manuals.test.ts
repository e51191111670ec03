import { expect, test } from 'vitest';

import { TITLE_MAX } from '../common/fields';
import { changedCatalogue, EMPTY_CATALOGUE, RELEASED_MAX } from './catalogue';
import { obstacleTo } from './editing';
import { manualId } from './manual';
import { treeRows } from './tree';

const head = (title, categoryId) => ({ manualId: title, version: 1, title, categoryId, releasedAt: 0 });

test('the fullest catalogue fits in one document', () => {
  const released = Array.from({ length: RELEASED_MAX }, (_, index) => ({
    ...head('語'.repeat(TITLE_MAX), 'category'),
    manualId: manualId.parse(String(index).padStart(64, 'x')),
    version: 1_000_000,
  }));
  expect(manualId.safeParse('x'.repeat(65)).success).toBe(false);
  // As JSON an entry is longer than in Firestore.
  expect(Buffer.byteLength(JSON.stringify(changedCatalogue(EMPTY_CATALOGUE, { released })))).toBeLessThan(
    2 ** 20,
  );
});

test('the tree counts through its levels, sorts by number, hides what is empty and loses no manual', () => {
  const categories = Object.entries({ shop: null, ovens: 'shop', empty: null, safety: null }).map(
    ([id, parentId], sort) => ({ id, name: id, parentId, sort }),
  );
  const manuals = [
    head('10 Closing', 'shop'),
    head('2 Opening', 'shop'),
    head('Steam', 'ovens'),
    head('Hands', 'safety'),
    head('Early', 'unknown'),
  ];
  expect(
    treeRows(categories, manuals, (id) => id !== 'safety').map((row) => [row.id, row.depth, row.count]),
  ).toEqual([
    ['shop', 0, 3],
    ['2 Opening', 1, undefined],
    ['10 Closing', 1, undefined],
    ['ovens', 1, 1],
    ['Steam', 2, undefined],
    ['safety', 0, 1],
    ['Early', 0, undefined],
  ]);
});

test('imported chapters keep their order in their own category, and manuals written later find a place', () => {
  const chapter = (title, position, categoryId = 'shop') => ({
    ...head(title, 'shop'),
    chapter: { categoryId, position },
  });
  const manuals = [
    chapter('Welcome', 0),
    chapter('1 Opening', 1),
    head('1a Proofing', 'shop'),
    chapter('2 Closing', 2),
    chapter('Appendix', 3),
    head('Allergens', 'shop'),
    chapter('Moved here', 0, 'safety'),
  ];
  const shop = { id: 'shop', name: 'Shop', parentId: null, sort: 0 };
  const rows = treeRows([shop], [...manuals].reverse(), () => true);
  expect(rows.slice(1).map((row) => row.manual)).toEqual(manuals);
});

const draft = { status: 'draft', ownerId: 'me', saveId: 'a' };

test.each([
  ['unchanged', 2, draft, null],
  ['not loaded yet', 2, undefined, null],
  ['new', 1, null, null],
  ['saved elsewhere', 2, { ...draft, saveId: 'b' }, 'conflict'],
  ['taken over', 2, { ...draft, ownerId: 'colleague' }, 'takenOver'],
  ['released', 2, { ...draft, status: 'released', ownerId: null }, 'gone'],
  ['discarded', 2, null, 'gone'],
])('a copy of a draft that is %s', (_, version, stored, obstacle) => {
  expect(obstacleTo({ version, stored, knownSaves: ['a'], userId: 'me' })).toBe(obstacle);
});
