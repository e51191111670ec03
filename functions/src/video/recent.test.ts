import { expect, test } from 'vitest';

import { recentValues } from './recent';

test('the value that was used longest ago makes room, and one that is too heavy is not held', () => {
  const words = recentValues<string, string>(6, ({ length }) => length);
  words.set('a', 'one');
  words.set('b', 'two');
  words.get('a');
  words.set('c', 'six');
  expect(['a', 'b', 'c'].map(words.get)).toEqual(['one', undefined, 'six']);

  expect(words.set('d', 'seventy')).toBe('seventy');
  expect(words.get('d')).toBeUndefined();
});
