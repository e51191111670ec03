import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';
import { updatePage } from '@server/core/documents';
import { defineJob, LEASE, runDueJobs, TURN } from '@server/core/jobs';

import { dyingAfter } from '../support/commits';
import { testServer } from '../support/server';
import { documentsUnder } from '../support/traces';
import { inOrder, workingDay } from '../support/working-day';

const RANDOM_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|(?<![a-z\d])[a-z\d]{20}(?![a-z\d])/gi;

/** Caches and signals, which may count how often something ran. */
const BOOKKEEPING = /^(readTallies\/|counters\/arrivals)/;

/** A value without its times, random ids and order, and without the further link of a repeated invitation. */
function plain(value) {
  if (value instanceof Timestamp) return 'time';
  if (typeof value === 'string') return value.replace(RANDOM_ID, '*');
  if (Array.isArray(value)) return `[${value.map(plain).sort()}]`;
  if (typeof value !== 'object' || value === null) return String(value);
  const fields = Object.entries(value).filter(([key]) => key !== 'tokenHashes');
  return `{${fields.map(([key, field]) => `${plain(key)}: ${plain(field)}`).sort()}}`;
}

/** Plays the day, then the days on which reminders go out and tickets close. */
async function play(start, troubleFor) {
  const { server, mails, people, hours, settle } = await workingDay(start);
  const { deliver = inOrder, sweep = server.sweep } = troubleFor(server);
  async function pass(time) {
    await settle(deliver);
    server.advance(time);
    await sweep();
    await settle(deliver);
  }
  for (const hour of hours) await hour().then(() => pass(HOUR));
  for (const time of [3 * DAY, HOUR, 12 * DAY]) await pass(time);

  const documents = (await documentsUnder(server.db)).filter(({ path }) => !BOOKKEEPING.test(path));
  return {
    areas: server.ctx.areas,
    documents: documents.map(({ path, data }) => `${plain(path)} ${plain(data)}`).sort(),
    progress: await server.call(people.boss, 'reports.progress', { postId: 'recall' }),
    mails: mails.map(({ to, subject }) => plain({ to, subject })).sort(),
    pushes: Object.values(people).map((person) => server.pushesTo(person).map(plain).sort()),
  };
}

test('a working day ends the same with doubled triggers and sweeps, or with dying workers', async () => {
  const [repeated, interrupted] = [new Set(), new Set()];

  /** Events come newest first, and again after the next ones. Jobs and sweeps start twice at once. */
  function doubling(server) {
    let earlier = [];
    return {
      async deliver(events) {
        for (const { name, deliver } of events.toReversed())
          await Promise.all([deliver(), name === 'jobCreated' && deliver()]);
        await inOrder(earlier);
        for (const { name } of earlier) repeated.add(name);
        earlier = events;
      },
      sweep: () => Promise.all([server.sweep(), server.sweep()]),
    };
  }

  /** A job's first worker dies one commit after claiming it, its second after two, and so on. */
  async function killWorkers(ref, deliver) {
    const kind = (await ref.get()).get('kind');
    // An import gives a document up that has killed three workers.
    for (let life = kind === 'wordImport.run' ? 4 : 2; ; life++) {
      await dyingAfter(life, deliver);
      if (!(await ref.get()).exists) return;
      interrupted.add(kind);
      // Leases end without the clock moving, so that all three days keep the same time.
      await updatePage(ref.parent, { dueAt: new Date(0), attempts: 0 });
    }
  }
  const dying = ({ db }) => ({
    async deliver(events) {
      for (const { name, path, deliver } of events)
        await (name === 'jobCreated' ? killWorkers(db.doc(path), deliver) : deliver());
    },
  });

  const start = Date.now();
  const [calm, doubled, died] = await Promise.all(
    [() => ({}), doubling, dying].map((trouble) => play(start, trouble)),
  );
  expect(calm.progress).toMatchObject({ asked: 3, confirmed: 1 });
  expect(calm.documents.filter((line) => /^(jobs|mail)\/|leaver/.test(line))).toEqual([]);
  for (const part of ['documents', 'progress', 'mails', 'pushes'])
    expect.soft(doubled[part], `doubled: ${part}`).toEqual(calm[part]);
  for (const part of ['documents', 'progress']) expect.soft(died[part], `died: ${part}`).toEqual(calm[part]);
  // A worker that dies between the mail server's "accepted" and noting it must send that mail again.
  expect.soft(new Set(died.mails)).toEqual(new Set(calm.mails));

  const all = (names) => new Set(calm.areas.flatMap(names));
  expect.soft(repeated).toEqual(all(({ triggers = {} }) => Object.keys(triggers)));
  expect.soft(interrupted).toEqual(all(({ jobs = [] }) => jobs.map(({ kind }) => kind)));
}, 300_000);

describe('a job', () => {
  /** Queues a job whose state counts its steps from 1. */
  async function startJob(step) {
    const server = testServer();
    const job = defineJob('sample', z.number(), (_, nth) => step(nth, server));
    server.ctx.areas = [...server.ctx.areas, { jobs: [job] }];
    const batch = server.db.batch();
    job.enqueue(server.ctx, batch, 1);
    await batch.commit();
    return server;
  }

  test('that keeps failing is tried ever more rarely, reported to the admins once, and ends when mended', async () => {
    const tried = [];
    let [minute, broken] = [0, true];
    const server = await startJob(async () => {
      if (!broken) return null;
      tried.push(minute);
      throw new Error('Broken');
    });
    const [admin] = await server.addCrowd([{ roles: ['admin'] }, {}]);
    server.setTime('2030-01-01T08:00Z');
    for (; minute <= 122; minute += 2, server.advance(2 * MINUTE))
      await server.runJobs().catch(({ message }) => expect(message).toBe('Broken'));

    expect(tried).toEqual([0, 2, 6, 14, 30, 62, 122]);
    expect(await server.readAll('inbox')).toMatchObject([
      { userId: admin.id, kind: 'server.stuck', subject: 'sample' },
    ]);
    broken = false;
    server.advance(HOUR);
    await server.runJobs();
    expect(await server.readAll('jobs')).toEqual([]);
  });

  test('that is too long for one function goes on in the next', async () => {
    const steps = [];
    const server = await startJob(async (nth, { advance }) => {
      advance(TURN / 2);
      return steps.push(nth) < 5 ? nth + 1 : null;
    });
    for (const done of [2, 4, 5]) {
      const [{ id }] = await server.readAll('jobs');
      await server.fire('jobCreated', id);
      expect(steps).toEqual([1, 2, 3, 4, 5].slice(0, done));
    }
    expect(await server.readAll('jobs')).toEqual([]);
  });

  test('is not set back by a worker that was taken for dead', async () => {
    const steps = [];
    const server = await startJob(async (nth, { ctx, advance }) => {
      if (steps.push(nth) === 1) {
        advance(LEASE);
        await expect(runDueJobs(ctx)).rejects.toThrow('Interrupted');
      }
      return nth < 3 ? nth + 1 : Promise.reject(new Error('Interrupted'));
    });
    await runDueJobs(server.ctx);
    expect(steps).toEqual([1, 1, 2, 3]);
    expect(await server.readAll('jobs')).toMatchObject([{ state: 3 }]);
  });
});
