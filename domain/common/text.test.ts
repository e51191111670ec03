import { expect, test } from 'vitest';

import { matchesSearch, searchKeyOf, searchKeys } from './text';

test.each(['müller', 'MUELLER', 'Muller', 'mu\u0308l', 'jörg mü', 'gross', 'Groß'])(
  '"%s" finds Jörg Müller-Groß',
  (search) => {
    expect(searchKeys('Jörg Müller-Groß')).toContain(searchKeyOf(search));
    expect(matchesSearch(search, 'Jörg Müller-Groß')).toBe(true);
  },
);

test('every word of a search must match, and a search without words has no key', () => {
  expect(matchesSearch('anna müller', 'Jörg Müller')).toBe(false);
  expect(searchKeyOf(' -- ')).toBeNull();
});
