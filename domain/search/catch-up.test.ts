import fc from 'fast-check';
import { expect, test } from 'vitest';

import { catchUp } from './catch-up';

const latestFirst = (rows) => [...rows].sort((a, b) => b.updatedAt - a.updatedAt || a.id.localeCompare(b.id));

/** Catches up with `stored`, failing after so many requests, and tells the copy and what it cost. */
async function run(copy, stored, { failAfter = Infinity, most = 1000, page = 3 } = {}) {
  const outcome = { copy, reads: 0 };
  function ask({ from = 0, to = Infinity }) {
    if (failAfter-- <= 0) throw new Error('offline');
    return latestFirst(stored).filter(({ updatedAt }) => updatedAt >= from && updatedAt <= to);
  }
  const remote = {
    async read(period, limit) {
      const rows = ask(period).slice(0, limit);
      outcome.reads += Math.max(rows.length, 1);
      return rows;
    },
    async count(period) {
      outcome.reads++;
      return ask(period).length;
    },
  };
  await catchUp(copy, remote, async (rows) => void (outcome.copy = rows), { most, page }).catch((error) =>
    expect(error.message).toBe('offline'),
  );
  return outcome;
}

test('after any history of changes, removals and broken-off attempts, the copy equals the server', async () => {
  const event = fc.record({ id: fc.nat(25).map(String), removes: fc.boolean(), later: fc.nat(1) });
  const round = fc.record({ events: fc.array(event, { maxLength: 30, size: 'max' }), failAfter: fc.nat(8) });
  await fc.assert(
    fc.asyncProperty(fc.array(round, { maxLength: 6 }), async (rounds) => {
      let [stored, copy, now] = [[], [], 0];
      for (const { events, failAfter } of rounds) {
        now++;
        for (const { id, removes, later } of events) {
          stored = stored.filter((row) => row.id !== id);
          if (!removes) stored.push({ id, updatedAt: (now += later) });
        }
        ({ copy } = await run(copy, stored, { failAfter }));
      }
      expect(latestFirst((await run(copy, stored)).copy)).toEqual(latestFirst(stored));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('it keeps only the latest, and with nothing changed it reads one count a page', async () => {
  const stored = Array.from({ length: 5000 }, (_, index) => ({ id: `post${index}`, updatedAt: index }));
  const size = { most: 2000, page: 200 };
  const { copy } = await run([], stored, size);
  expect(copy).toEqual(latestFirst(stored).slice(0, 2000));
  expect(await run(copy, stored, size)).toEqual({ copy, reads: 11 });
});
