import { expect, test } from 'vitest';

import { isServed } from './indexes';

const index = (...fields) => ({
  collectionGroup: 'tickets',
  queryScope: 'COLLECTION',
  fields: fields.map((field) => ({
    fieldPath: field.replace('-', ''),
    order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  })),
});

test.each([
  ['its own index, filters in any order', [index('b', 'a', '-time')], true],
  ['two that merge', [index('a', '-time'), index('b', '-time')], true],
  ['none', [], false],
  ['one of its two filters', [index('a', '-time')], false],
  ['the other direction', [index('a', 'b', 'time')], false],
  ['an index with a further filter', [index('a', 'b', 'c', '-time')], false],
])('a query with %s', (_, declared, served) => {
  expect(isServed(index('a', 'b', '-time'), declared)).toBe(served);
});
