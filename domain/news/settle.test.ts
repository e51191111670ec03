import { expect, test } from 'vitest';

import { openingOf } from './content';
import { OPENING_MAX } from './post';
import { REMIND_AFTER, standingAt } from './required-read';
import { blankRead, settled, withConfirmations } from './settle';

const request = { requiresReceipt: true, audienceKeys: ['member'], askedRevision: 1 };
const post = { ...request, status: 'published', publishedAt: 10, archivedAt: null, formerRequests: [] };
const north = { status: 'active', roles: ['member'], locationId: 'north' };
const person = { ...north, activatedAt: 0, formerStandings: [] };
const mover = { ...person, locationId: 'south', formerStandings: [{ ...north, until: 20 }] };
const blank = blankRead('post', 'person');
const owed = settled(blank, post, person);

test('a mover keeps their reminder, and each date knows their location', () => {
  const moved = settled(owed, post, mover);
  expect(moved.remindAt).toBe(10 + REMIND_AFTER);
  expect([9, 19, 20].map((at) => standingAt(moved, at)?.locationId)).toEqual([undefined, 'north', 'south']);
  expect(settled(moved, post, mover)).toBe(moved);
});

test('someone who comes back owes nothing that they had confirmed, and nothing for the time away', () => {
  const formerStandings = [
    { ...north, until: 20 },
    { ...north, status: 'disabled', until: 30 },
  ];
  const back = settled(withConfirmations(owed, { 1: 15 }), post, { ...person, formerStandings });
  expect([back.state, back.remindAt]).toEqual(['confirmed', null]);
  expect([14, 15, 25].map((at) => standingAt(back, at)?.confirmation)).toEqual([
    null,
    { revision: 1, at: 15 },
    undefined,
  ]);
});

test('a record that is written late has each change at its own date, up to the archiving', () => {
  const corrected = { ...post, askedRevision: 2, formerRequests: [{ ...request, until: 15 }] };
  const periodsIfArchived = (archivedAt) =>
    settled(blank, { ...corrected, status: 'archived', archivedAt }, mover).periods;
  expect(periodsIfArchived(25)).toEqual([
    { from: 10, to: 15, locationId: 'north', revision: 1 },
    { from: 15, to: 20, locationId: 'north', revision: 2 },
    { from: 20, to: null, locationId: 'south', revision: 2 },
  ]);
  expect(periodsIfArchived(18).at(-1)).toEqual({ from: 15, to: null, locationId: 'north', revision: 2 });
});

test('a change dated by a slower clock starts no earlier than the period before it', () => {
  const late = settled(
    owed,
    { ...post, askedRevision: 2, formerRequests: [{ ...request, until: 5 }] },
    person,
  );
  expect(late.periods).toMatchObject([
    { from: 10, to: 10 },
    { from: 10, to: null },
  ]);
});

test('an opening never ends in half a character', () => {
  const start = 'x'.repeat(OPENING_MAX - 1);
  expect(openingOf(`${start}🥐`)).toEqual({ body: start, bodyCut: true });
});
