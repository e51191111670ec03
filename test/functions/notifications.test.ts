import { expect, test } from 'vitest';

import { testServer } from '../support/server';

import { notify } from '@server/notifications/notify';

const notice = {
  key: 'post',
  kind: 'news.published',
  subject: 'Spring menu',
  actorId: null,
  path: '/news/post',
};

test('everyone gets one inbox entry, and push follows toggle and language, however often it is said', async () => {
  const server = testServer();
  const off = { news: false, chat: true, tickets: true, learning: true };
  const people = await server.addCrowd([{}, { locale: 'de' }, { notifyPrefs: off }]);
  for (const person of people) await server.addDevice(person);
  const ids = people.map(({ id }) => id);
  await Promise.all([notify(server.ctx, notice, ids), notify(server.ctx, notice, ids)]);

  expect(await server.readAll('inbox')).toHaveLength(3);
  const [english, german, silent] = people.map(server.pushesTo);
  expect([english.length, german.length, silent.length]).toEqual([1, 1, 0]);
  expect(german[0].title).not.toBe(english[0].title);
});

test('a token belongs to whoever saved it last, in whatever order the events arrive', async () => {
  const server = testServer();
  const [before, after] = await server.addCrowd([{}, {}]);
  const old = await server.addDevice(before, 'T');
  server.advance(1000);
  const current = await server.addDevice(after, 'T');
  for (const id of [old, current, old]) await server.fire('deviceWritten', id);
  await notify(server.ctx, notice, [before.id]);

  expect((await server.readAll('devices')).map(({ userId }) => userId)).toEqual([after.id]);
  expect(server.pushesTo(before)).toEqual([]);
});
