import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';

import { outboxWorld } from '../../../test/support/outbox-world';

const idsOf = (items) => items.map(({ id }) => id);
const rarely = fc.nat(4).map((n) => n === 0);
const step = (is, fields) => fc.record({ is: fc.constant(is), ...fields });
const THREADS = ['north', 'south'];

const steps = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: step('send', {
        tab: fc.nat(1),
        thread: fc.constantFrom(...THREADS),
        forbidden: rarely,
        attached: rarely,
      }),
    },
    { weight: 6, arbitrary: step('wait', { millis: fc.constantFrom(1, 3, 31, 62, 150, 2000, 25_000) }) },
    {
      weight: 4,
      arbitrary: step('fault', {
        fault: fc.constantFrom('outage', 'silence', 'lostAnswer', 'refusedAnswer'),
      }),
    },
    { weight: 2, arbitrary: step('restart', { tab: fc.nat(1), staleToken: rarely }) },
    step('connection', { online: fc.boolean() }),
    step('turn', { tab: fc.nat(1) }),
    step('storage', { full: rarely }),
    step('clock', { error: fc.constantFrom(-DAY, 0, DAY) }),
  ),
  { maxLength: 60, size: 'max' },
);

test('whatever happens, each accepted item arrives once and in order, and no text is lost', async () => {
  const property = fc.asyncProperty(fc.constantFrom(1, 2), steps, async (tabCount, script) => {
    const world = outboxWorld();
    const tabs = Array.from({ length: tabCount }, () => world.open());
    const accepted = [];
    for (const [index, next] of script.entries()) {
      const [id, tab] = [`note${index}`, next.tab % tabCount];
      if (next.is === 'send') {
        tabs[tab].send(id, next).then(
          () => accepted.push({ ...next, id, tab }),
          () => undefined,
        );
      }
      if (next.is === 'wait') await world.pass(next.millis);
      if (next.is === 'fault') world.faults.push(next.fault);
      if (next.is === 'connection') world.setOnline(next.online);
      if (next.is === 'turn') world.turnTo(tabs[tab]);
      if (next.is === 'storage') world.full = next.full;
      if (next.is === 'clock') world.clockError = next.error;
      if (next.is === 'restart') {
        tabs[tab].kill();
        tabs[tab] = world.open(next);
      }
    }
    world.full = false;
    world.setOnline(true);
    await world.pass(HOUR);

    const allowed = accepted.filter(({ forbidden }) => !forbidden);
    const refused = accepted.filter(({ forbidden }) => forbidden);
    expect(idsOf(world.records).sort()).toEqual(idsOf(allowed).sort());
    for (const { tab, thread } of allowed) {
      const written = idsOf(allowed.filter((item) => item.tab === tab && item.thread === thread));
      expect(idsOf(world.records).filter((id) => written.includes(id))).toEqual(written);
    }
    expect(new Set(idsOf(world.drafts))).toEqual(new Set(idsOf(refused)));
    for (const { id, payload } of [...world.records, ...world.drafts])
      expect(payload.text).toBe(`Text of ${id}`);
    for (const { filesThere } of world.records) expect(filesThere).toBe(true);
    for (const { id } of refused) expect(world.released).not.toContain(`file-${id}`);
    expect([...world.disk, ...tabs.flatMap(({ items }) => items)]).toEqual([]);
  });
  await fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: 500 });
});

test('one, two, three keep their order when the first try at one fails', async () => {
  const world = outboxWorld();
  const tab = world.open();
  world.setOnline(false);
  for (const id of ['one', 'two', 'three']) void tab.send(id);
  expect(idsOf(tab.items)).toEqual(['one', 'two', 'three']);

  await world.pass(MINUTE);
  world.faults.push('outage');
  world.setOnline(true);
  await world.pass(MINUTE);
  expect(idsOf(world.records)).toEqual(['one', 'two', 'three']);
});

test('a resend after a lost acknowledgement and a restart is no error', async () => {
  const world = outboxWorld();
  const tab = world.open();
  world.faults.push('lostAnswer');
  void tab.send('c1');
  await world.pass(1000);
  tab.kill();

  const restarted = world.open();
  expect(idsOf(restarted.items)).toEqual(['c1']);
  await world.pass(1000);
  expect([idsOf(world.records), world.errors, restarted.items]).toEqual([['c1'], [], []]);
});

test('a failed upload holds up only its own thread, until it is retried or deleted', async () => {
  const world = outboxWorld();
  const tab = world.open();
  world.faults.push('outage', 'outage');
  void tab.send('retried', { thread: 'a', attached: true });
  void tab.send('deleted', { thread: 'b', attached: true });
  void tab.send('behind', { thread: 'b' });
  void tab.send('elsewhere', { thread: 'c' });
  await world.pass(5000);
  expect(idsOf(world.records)).toEqual(['elsewhere']);
  expect(idsOf(tab.items.filter(({ failure }) => failure))).toEqual(['retried', 'deleted']);

  const [retried, deleted] = tab.items;
  tab.outbox.retry(retried.key);
  void tab.outbox.discard(deleted);
  await world.pass(1000);
  expect(idsOf(world.records)).toEqual(['elsewhere', 'behind', 'retried']);
  expect(world.released).toEqual(['file-deleted', 'file-retried']);
  expect([world.errors, world.disk.size]).toEqual([[], 0]);
});

test.each([
  ['is undone', true, [], []],
  ['is reported where it cannot be undone', false, ['regretted'], ['tooLate']],
])('a deleted item that had arrived unnoticed %s, also after a restart', async (_, undoes, left, errors) => {
  const world = outboxWorld();
  const tab = world.open({ undoes });
  world.faults.push('lostAnswer');
  void tab.send('regretted');
  await world.pass(1000);
  world.setOnline(false);
  void tab.outbox.discard(tab.items[0]);
  await world.pass(1000);
  tab.kill();

  world.open({ undoes });
  world.setOnline(true);
  await world.pass(MINUTE);
  expect([idsOf(world.records), world.errors, world.disk.size]).toEqual([left, errors, 0]);
});

test('an item that goes out while the person is asked whether to delete it is undone too', async () => {
  const world = outboxWorld();
  const tab = world.open({ undoes: true });
  void tab.send('regretted');
  const [item] = tab.items;
  await world.pass(1000);
  expect([idsOf(world.records), tab.items]).toEqual([['regretted'], []]);
  void tab.outbox.discard(item);
  await world.pass(1000);
  expect(world.records).toEqual([]);
});

test.each([true, false])('a timed-out write can be deleted only if it can be undone: %s', async (undoes) => {
  const world = outboxWorld();
  const tab = world.open({ undoes });
  world.faults.push(...Array(9).fill('silence'));
  void tab.send('slow');
  await world.pass(2 * MINUTE);
  expect(tab.items.filter(({ failure }) => failure).map(tab.outbox.canDiscard)).toEqual([undoes]);
});

test('deleting the item that opens a thread takes those behind it along', async () => {
  const world = outboxWorld();
  const tab = world.open({ opensThread: true });
  world.setOnline(false);
  void tab.send('ticket');
  void tab.send('comment', { attached: true });
  void tab.send('elsewhere', { thread: 'other' });
  await world.pass(1000);
  void tab.outbox.discard(tab.items[0]);
  world.setOnline(true);
  await world.pass(MINUTE);
  expect([idsOf(world.records), world.released, world.errors]).toEqual([['elsewhere'], ['file-comment'], []]);
});

test('a true refusal is reported once, and becomes a draft with its attachment', async () => {
  const world = outboxWorld();
  void world.open().send('late', { forbidden: true, attached: true });
  await world.pass(MINUTE);
  expect(world.drafts).toMatchObject([{ id: 'late', attachments: [{ name: 'plan.png' }] }]);
  expect(world.errors).toEqual(['refused']);
});

test('an item refused in two tabs holds up nothing, and becomes one draft where the person turns next', async () => {
  const world = outboxWorld();
  const [first, second] = [world.open(), world.open()];
  void first.send('refused', { forbidden: true });
  void first.send('behind');
  world.turnTo(undefined);
  await world.pass(MINUTE);
  expect([idsOf(world.records), world.drafts, idsOf(first.items)]).toEqual([['behind'], [], ['refused']]);

  world.turnTo(second);
  await world.pass(1000);
  world.turnTo(first);
  await world.pass(1000);
  expect([idsOf(world.drafts), world.errors, first.items]).toEqual([['refused'], ['refused'], []]);
});

test('a full device rejects the item, which is then neither shown nor sent', async () => {
  const world = outboxWorld();
  const tab = world.open();
  world.full = true;
  await Promise.all([expect(tab.send('one')).rejects.toThrow('full'), world.pass(MINUTE)]);
  expect([tab.items, world.records]).toEqual([[], []]);
});

test('a damaged item costs only itself, and one of an unknown kind is left alone', async () => {
  const world = outboxWorld();
  const tab = world.open();
  world.setOnline(false);
  for (const id of ['damaged', 'newer', 'whole']) void tab.send(id);
  await world.pass(1000);
  tab.kill();
  const [damaged, newer] = world.disk;
  world.disk.set(damaged[0], damaged[1].slice(0, 20));
  world.disk.set(newer[0], newer[1].replace('"note"', '"poll"'));

  world.open();
  world.setOnline(true);
  await world.pass(1000);
  expect([idsOf(world.records), world.errors, [...world.disk.keys()]]).toEqual([
    ['whole'],
    ['damaged'],
    [newer[0]],
  ]);
});

test('items with one id merge while they wait, and nothing is lost that comes during a send', async () => {
  const world = outboxWorld();
  const tab = world.open();
  const report = (part) => void tab.outbox.enqueue(tab.progress, { id: 'lesson', payload: [part] });
  world.setOnline(false);
  [1, 2].forEach(report);
  await world.pass(1000);
  expect(world.disk.size).toBe(1);

  world.setOnline(true);
  report(3);
  await world.pass(1000);
  expect(world.records.map(({ payload }) => payload.join())).toEqual(['1,2', '1,2,3']);
  expect(world.disk.size).toBe(0);
});

test('after signing out, an item whose upload was under way is not sent', async () => {
  const world = outboxWorld();
  const tab = world.open();
  void tab.send('mine', { attached: true });
  await world.pass(10);
  tab.outbox.stop();
  await world.pass(HOUR);
  expect([world.uploaded.size, world.records]).toEqual([1, []]);
});
