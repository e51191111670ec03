import sharp from 'sharp';
import { expect, test } from 'vitest';

import { DAY } from '@domain/common/fields';
import { storeFile } from '@server/files/store';

import { confirmRead, publish } from '../../dev/news';
import { addChat } from '../../dev/sample/chat';
import { addLearning } from '../../dev/sample/learning';
import { addManuals } from '../../dev/sample/manuals';
import { addPeople } from '../../dev/sample/people';
import { addTickets } from '../../dev/sample/tickets';
import { testServer } from '../support/server';
import { tracesOf } from '../support/traces';

/** Delivers every trigger that listens to one of these documents. */
async function deliverTriggers(server, paths) {
  for (const { document, run } of server.ctx.areas.flatMap((area) => Object.values(area.triggers ?? {}))) {
    const pattern = new RegExp(`^${document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    for (const params of paths.flatMap((path) => pattern.exec(path)?.groups ?? []))
      await run(server.ctx, params.id, params);
  }
}

/** Plays the sample franchise, with one person in the leading parts of every area. */
async function playEveryArea(server, people, person) {
  const today = server.now();
  const franchise = {
    ...people,
    backend: server,
    daysAgo: (days) => server.setTime(today - Math.round(days * DAY)),
  };
  for (const [add, parts] of [
    [addChat, { member: person }],
    [addTickets, { member: person, agent: person }],
    [addManuals, { editor: person }],
    [addLearning, { editor: person, member: person }],
  ]) {
    await add({ ...franchise, ...parts });
    franchise.daysAgo(0);
    await server.runJobs();
  }

  const call = (name, input) => server.call(person, name, input);
  const postId = await publish(server, person, { requiresReceipt: true });
  await publish(server, person, { publishAt: today + DAY });
  await server.runJobs();
  await confirmRead(server, person, postId);
  await call('news.correct', { postId, revision: 1, askAgain: true, body: 'Corrected.' });
  await server.runJobs();
  await call('reports.remind', { postId });
  await call('reports.export', { postId, format: 'csv', locale: 'en', timeZone: 'UTC' });
  const document = { scope: { kind: 'temporary', id: person.id }, name: 'Rules.md', uploaderId: person.id };
  await storeFile(server.ctx, { ...document, id: 'rules' }, Buffer.from('# Rules\n\nLock up.'));
  await call('wordImport.start', {
    fileId: 'rules',
    choices: { split: true, name: 'Rules', categoryId: null },
  });

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
  const upload = (scope) => storeFile(server.ctx, { scope, name: 'photo.png', uploaderId: person.id }, photo);
  await call('files.setPhoto', { photoUrl: (await upload({ kind: 'person', id: person.id })).url });
  await upload({ kind: 'ticket', id: 'unsent' });
  await server.addDevice(person);
  await call('learning.submitTest', { courseId: 'hygiene', version: 1, clientId: 'first', answers: {} });
  await call('chat.createGroup', {
    conversationId: crypto.randomUUID(),
    title: 'Early shift',
    memberIds: [people.member.id],
  });
  const rows = `email,name\n${person.email},${person.displayName} II\nnew@example.com,New Sample`;
  await call('people.startImport', { importId: 'first', file: Buffer.from(rows).toString('base64') });
  await call('privacy.export', {});
  await server.call(null, 'auth.requestReset', { email: person.email });
}

test('after a person who used every area is deleted, nothing holds their id, name or address', async () => {
  const server = testServer({ mailer: { send: async () => undefined } });
  server.advance(-90 * DAY);
  const people = await addPeople(server);
  const person = await server.addPerson({
    displayName: 'Quirin Zumwinkel',
    email: 'qzleaver@example.com',
    roles: ['member', 'editor', 'agent', 'admin'],
    locationId: people.locations.hamburg,
  });
  server.advance(90 * DAY);
  const traces = () => tracesOf(server.db, person.id, 'Quirin', 'Zumwinkel', 'qzleaver');

  await playEveryArea(server, people, person);
  await deliverTriggers(server, await traces());
  const before = await traces();
  expect([...new Set(before.map((path) => path.split('/').at(-2)))]).toEqual(
    expect.arrayContaining(
      `allowances attempts auditLog chatPairs comments conversations courses courseStandings devices directory files
      imports inbox mail manualImports manuals messages news progress receipts requiredReads reviews tickets users`.split(
        /\s+/,
      ),
    ),
  );
  const lasting = ['news', 'receipts', 'conversations', 'messages', 'tickets', 'manuals', 'courses'];
  const sizes = () =>
    Promise.all(lasting.map(async (name) => [name, (await server.db.collectionGroup(name).get()).size]));
  await server.runJobs();
  const sizesBefore = await sizes();
  const ticket = (await server.readAll('tickets')).find(({ creatorId }) => creatorId === person.id);

  await server.call(people.admin, 'privacy.file', { userId: person.id });
  await server.call(people.admin, 'privacy.process', { userId: person.id });
  await server.runJobs();
  expect(await traces()).toEqual([]);
  expect(await sizes()).toEqual(sizesBefore);

  const { creatorId: alias } = await server.read(`tickets/${ticket.id}`);
  expect(
    (await tracesOf(server.db, alias)).filter((path) =>
      /^(auditLog|deletionRequests|jobs|mail)\//.test(path),
    ),
  ).toEqual([]);

  await deliverTriggers(server, before);
  server.advance(3 * DAY);
  await server.sweep();
  expect(await traces()).toEqual([]);
});
