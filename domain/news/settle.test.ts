import { expect, test } from 'vitest';

import { openingOf } from './content';
import { OPENING_MAX } from './post';
import { REMIND_AFTER, standingAt } from './required-read';
import { blankRead, settled, withConfirmations } from './settle';

const post = { status: 'published', requiresReceipt: true, audienceKeys: ['member'], askedRevision: 1 };
const person = { status: 'active', roles: ['member'], locationId: 'north', activatedAt: 0 };
const owed = settled(blankRead('post', 'person'), post, person, 10);

test('settling twice changes nothing', () => {
  expect(settled(owed, post, person, 20)).toBe(owed);
});

test('a mover keeps their reminder, and each date knows their location', () => {
  const moved = settled(owed, post, { ...person, locationId: 'south' }, 20);
  expect(moved.remindAt).toBe(10 + REMIND_AFTER);
  expect([9, 19, 20].map((at) => standingAt(moved, at)?.locationId)).toEqual([undefined, 'north', 'south']);
});

test('someone who comes back owes nothing that they had confirmed, and nothing for the time away', () => {
  const away = settled(withConfirmations(owed, { 1: 15 }), post, { ...person, status: 'disabled' }, 20);
  const back = settled(away, post, person, 30);
  expect([away.state, back.state, back.remindAt]).toEqual(['released', 'confirmed', null]);
  expect([14, 15, 25].map((at) => standingAt(back, at)?.confirmation)).toEqual([
    null,
    { revision: 1, at: 15 },
    undefined,
  ]);
});

test('a change that arrives late starts no earlier than the period before it', () => {
  const late = settled(owed, { ...post, askedRevision: 2 }, person, 5);
  expect(late.periods).toMatchObject([
    { from: 10, to: 10 },
    { from: 10, to: null },
  ]);
});

test('an opening never ends in half a character', () => {
  const start = 'x'.repeat(OPENING_MAX - 1);
  expect(openingOf(`${start}🥐`)).toEqual({ body: start, bodyCut: true });
});
