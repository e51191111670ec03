import { expect, test } from 'vitest';

import { lessonsAfter } from './onward';
import { lessonsToRepeat } from './standing';

const lessons = [...'abcd'].map((id) => ({ id }));
const failed = { attempts: 1, passed: false, repeatLessonIds: ['a', 'd', 'removed'] };

test.each([
  ['nothing is done', '', undefined, 'cda'],
  ['the next is done', 'ac', undefined, 'd'],
  ['all are done', 'abcd', undefined, ''],
  ['the test was failed', 'abcd', failed, 'd'],
  ['the test was passed', 'abcd', { ...failed, passed: true }, ''],
])('after the second of four lessons, when %s', (_, done, standing, expected) => {
  const after = lessonsAfter(lessons, 'b', (id) => done.includes(id), standing);
  expect(after.map(({ id }) => id).join('')).toBe(expected);
});

test('nobody is advised to repeat a lesson that has been removed', () => {
  expect(lessonsToRepeat([...'abcd'], failed)).toEqual(['a', 'd']);
});
