import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE } from '@domain/common/fields';
import { placesOf } from '@domain/reports/report';

import { audienceOf, confirmRead, publish } from '../../dev/news';
import { testServer } from '../support/server';

const SEED = Number(process.env.SEED ?? 8);
const HISTORIES = Number(process.env.HISTORIES ?? 4);

const WEIGHTS = {
  confirm: 9,
  overtake: 2,
  move: 4,
  disable: 2,
  enable: 2,
  join: 2,
  erase: 1,
  fix: 1,
  askAgain: 1,
  readdress: 1,
};
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  who: fc.nat(99),
  what: fc.nat(99),
  minutes: fc.integer({ min: 1, max: 600 }),
  // An editor who looks leaves a tally behind, which the next look builds on.
  look: fc.boolean(),
  // The jobs that a step starts may wait, and then run in any order with those of later steps.
  delayed: fc.boolean(),
});
const history = fc.record({ steps: fc.array(step, { minLength: 28, maxLength: 36 }), archive: fc.boolean() });

const pickFrom = (items, index) => items[index % items.length];

/** The reference: who is asked, straight from the people and the post as they are. It knows nothing of periods or tallies. */
const askedIn = ({ people, audience }) =>
  people.filter(
    ({ status, locationId }) =>
      status === 'active' && (audience.roles.length > 0 || audience.locationIds.includes(locationId)),
  );

const reference = (world) =>
  askedIn(world).map((person) => ({
    person,
    placeId: person.locationId ?? 'none',
    confirmation: person.confirmed.find(({ revision }) => revision >= world.askedRevision) ?? null,
  }));

async function startWorld() {
  const server = testServer();
  const [editor, admin] = await server.addCrowd([{ roles: ['editor'] }, { roles: ['admin'] }]);
  const locationIds = [];
  for (const name of ['A', 'B', 'C'])
    locationIds.push((await server.call(admin, 'people.saveLocation', { name, region: '' })).id);
  const member = (index) => ({
    displayName: `Sample ${index}`,
    locationId: pickFrom(locationIds, index),
    notifyPrefs: { news: false, chat: false, tickets: false, learning: false },
  });
  // About as many are asked as it takes for the server to count them instead of reading them, so both ways run.
  const crowd = await server.addCrowd(Array.from({ length: 14 }, (_, index) => member(index)));
  const audience = audienceOf({ locationIds: locationIds.slice(0, 2) });
  const postId = await publish(server, editor, { requiresReceipt: true, audience });
  await server.runJobs();
  const people = crowd.map((person) => ({ ...person, confirmed: [] }));
  return {
    server,
    editor,
    admin,
    locationIds,
    member,
    postId,
    people,
    audience,
    revision: 1,
    askedRevision: 1,
  };
}

/** Does one thing on the server, and notes it in the world. */
async function play(world, { kind, who, what, delayed }) {
  const { server, editor, admin, locationIds, postId } = world;
  const having = (...statuses) =>
    pickFrom(
      world.people.filter(({ status }) => statuses.includes(status)),
      who,
    );
  const correct = (fields) =>
    server.call(editor, 'news.correct', { postId, revision: world.revision, askAgain: false, ...fields });

  async function confirm(reader, revision, backend = server) {
    if (!reader || reader.confirmed.some((given) => given.revision === revision)) return;
    server.advance(1);
    reader.confirmed.push({ revision, at: server.now() });
    await confirmRead(backend, reader, postId, revision);
  }
  async function change(person, names, fields, input = {}) {
    if (!person) return;
    for (const name of names) await server.call(admin, name, { userId: person.id, ...input });
    Object.assign(person, fields);
  }
  async function reword(askAgain) {
    await correct({ body: `Wording ${world.revision + 1}`, askAgain });
    world.revision++;
    if (askAgain) world.askedRevision = world.revision;
  }

  const place = { locationId: pickFrom([...locationIds, null], what) };
  await {
    // One in four was queued offline, with the wording before on screen.
    confirm: () =>
      confirm(pickFrom(askedIn(world), who), Math.max(world.revision - Number(what % 4 === 0), 1)),
    async overtake() {
      const [first, second] = [who, who + 1].map((index) => pickFrom(askedIn(world), index));
      await confirm(first, world.revision, { ...server, fire: async () => undefined });
      await confirm(second, world.revision);
      await server.call(editor, 'reports.read', { postId });
      await server.fire('receiptWritten', `${postId}_${first?.id}`);
    },
    move: () => change(having('active'), ['people.update'], place, place),
    disable: () => change(having('active'), ['people.disable'], { status: 'disabled' }),
    enable: () => change(having('disabled'), ['people.enable'], { status: 'active' }),
    erase: () =>
      change(having('active', 'disabled'), ['privacy.file', 'privacy.process'], {
        status: 'deleted',
        displayName: null,
      }),
    join: async () =>
      world.people.push({ ...(await server.addPerson(world.member(world.people.length))), confirmed: [] }),
    fix: () => reword(false),
    askAgain: () => reword(true),
    readdress() {
      const kept = locationIds.filter((_, index) => index !== what % 4);
      world.audience = audienceOf(kept.length < 3 ? { locationIds: kept } : { roles: ['member'] });
      return correct({ audience: world.audience });
    },
  }[kind]();
  if (!delayed) await server.runJobs();
}

async function expectFigures({ server, editor, postId }, asOf, expected) {
  const report = await server.call(editor, 'reports.read', { postId, asOf });
  const score = (rows) => `${rows.filter((row) => row.confirmation).length}/${rows.length}`;
  expect(`${report.confirmed}/${report.asked}`).toBe(score(expected));
  expect(
    Object.fromEntries(placesOf(report).map((one) => [one.id, `${one.confirmed}/${one.asked}`])),
  ).toEqual(
    Object.fromEntries(
      expected.map(({ placeId }) => [placeId, score(expected.filter((row) => row.placeId === placeId))]),
    ),
  );
  const { from, step: length, counts } = report.curve;
  expect(counts.flatMap((count, index) => Array(count).fill(index))).toEqual(
    expected
      .flatMap(({ confirmation }) => (confirmation ? Math.floor((confirmation.at - from) / length) : []))
      .sort((a, b) => a - b),
  );
}

async function expectPeople({ server, editor, postId }, asOf, expected) {
  const line = (name, { placeId, confirmation }) =>
    [name, placeId, confirmation?.revision, confirmation?.at].join();
  for (const group of ['confirmed', 'outstanding']) {
    const { rows } = await server.call(editor, 'reports.readers', { postId, asOf, group });
    const wanted = expected.filter(({ confirmation }) => !!confirmation === (group === 'confirmed'));
    expect(rows.map((row) => line(row.name, row)).sort()).toEqual(
      wanted.map((row) => line(row.person.displayName, row)).sort(),
    );
  }
}

test(
  'after any history, the report now and as of every earlier moment agrees with the reference',
  { timeout: HISTORIES * 60_000 },
  async () => {
    const agrees = fc.asyncProperty(history, async ({ steps, archive }) => {
      const world = await startWorld();
      const { server, editor, postId } = world;
      const moments = [
        { at: server.now() - 1, expected: [] },
        { at: server.now(), expected: reference(world) },
      ];
      for (const next of steps) {
        server.advance(next.minutes * MINUTE);
        await play(world, next);
        moments.push({ at: server.now(), expected: reference(world) });
        if (next.look && next.delayed) await server.call(editor, 'reports.read', { postId });
        if (next.look && !next.delayed) await expectFigures(world, null, reference(world));
      }

      const final = reference(world);
      server.advance(MINUTE);
      if (archive) {
        await server.call(editor, 'news.archive', { postId });
        for (const kind of ['move', 'erase', 'join']) await play(world, { ...steps[0], kind });
      }
      await server.runJobs();
      for (const { at, expected } of [...moments, { at: null, expected: final }])
        await Promise.all([expectFigures(world, at, expected), expectPeople(world, at, expected)]);
    });
    // Each try builds a franchise, so shrinking a failure would take very long.
    await fc.assert(agrees, { seed: SEED, numRuns: HISTORIES, unbiased: true, endOnFailure: true });
  },
);
