import { expect, test } from 'vitest';

import { DAY } from '../common/fields';
import { afterAnswer, dueCards, mergeReviews } from './review';
import { scheduleCard } from './schedule';

const START = Date.UTC(2027, 0, 7);
const answer = (before, known, now = before?.dueAt ?? START, attempts = 0) =>
  scheduleCard(before, { known, now, attempts });
const pause = ({ dueAt, reviewedAt }) => Math.round((dueAt - reviewedAt) / DAY);

test('pauses grow while a card is known, up to a year, and shrink after "again"', () => {
  const reviews = [answer(undefined, true)];
  while (reviews.length < 8) reviews.push(answer(reviews.at(-1), true));
  const pauses = reviews.map(pause);
  expect(pauses[1]).toBeGreaterThan(pauses[0]);
  expect(pauses).toEqual(pauses.toSorted((a, b) => a - b));
  expect(pauses.at(-1)).toBe(365);
  expect(pause(answer(reviews[2], false))).toBeLessThan(pauses[1]);
});

test('a card that took a second go is due tomorrow', () => {
  expect(pause(answer(answer(undefined, false), true, START + 60_000))).toBe(1);
});

test('the later review wins in either order, also from a device whose clock is a day behind', () => {
  const first = answer(undefined, true);
  const second = answer(first, false, START - DAY);
  expect(mergeReviews({ a: first }, { a: second })).toEqual({ a: second });
  expect(mergeReviews({ a: second }, { a: first, b: first })).toEqual({ a: second, b: first });
});

test('a wrong test answer brings its lesson’s cards forward until each was gone through again', () => {
  const course = {
    lessons: [
      { id: 'one', cards: [{ id: 'a' }, { id: 'unseen' }] },
      { id: 'two', cards: [{ id: 'b' }] },
    ],
  };
  const reviews = { one: { a: answer(undefined, true) }, two: { b: answer(undefined, true) } };
  const due = (standing, until = START) =>
    dueCards(course, (id) => reviews[id], standing, until).map(({ id }) => id);
  expect(due(undefined)).toEqual([]);
  expect(due(undefined, START + 30 * DAY)).toEqual(['a', 'b']);

  const failed = { attempts: 1, repeatLessonIds: ['one'] };
  expect(due(failed)).toEqual(['a', 'unseen']);
  reviews.one.a = answer(reviews.one.a, true, START, 1);
  expect(due(failed)).toEqual(['unseen']);
});

test('the deck repeats an "again" card after the others', () => {
  expect(afterAnswer(['a', 'b', 'c'], false)).toEqual(['b', 'c', 'a']);
  expect(afterAnswer(['a', 'b'], true)).toEqual(['b']);
});
