import { expect, test } from 'vitest';

import { DAY, MINUTE } from '@domain/common/fields';
import { openFile } from '@server/files/access';
import { storeFile } from '@server/files/store';
import { ticketsArea } from '@server/tickets/area';

import { ticketDesk } from '../../dev/ticket-desk';
import { refusal, testServer } from '../support/server';

async function helpDesk() {
  const server = testServer();
  const [mia, sam, kim, admin] = await server.addCrowd([
    { displayName: 'Mia', locationId: 'north' },
    { displayName: 'Sam', roles: ['agent'] },
    { displayName: 'Kim', roles: ['agent'] },
    { roles: ['admin'] },
  ]);
  for (const person of [mia, sam, kim]) await server.addDevice(person);
  return {
    server,
    desk: ticketDesk(server),
    mia,
    sam,
    kim,
    admin,
    told: (person) => server.pushesTo(person).map(({ title }) => title),
    stored: (id) => server.read(`tickets/${id}`),
    moves: async () => (await server.readAll('comments')).flatMap(({ change }) => change?.move ?? []).sort(),
  };
}

test('100 tickets that arrive at once get gapless numbers, although every trigger fires twice', async () => {
  const { server, desk, mia, moves } = await helpDesk();
  const instances = Array.from({ length: 5 }, () => ({ ...server.ctx }));
  const deliver = (turn, id) => ticketsArea.triggers.ticketCreated.run(instances[turn % 5], id, { id });
  await Promise.all(
    Array.from({ length: 100 }, async (_, index) => {
      const id = await desk.storeTicket(mia);
      await Promise.all([deliver(index, id), deliver(index + 1, id)]);
    }),
  );
  const tickets = await server.readAll('tickets');
  expect(tickets.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 100 }, (_, index) => index + 1),
  );
  expect(tickets[0]).toMatchObject({ status: 'open', assigneeId: null, locationId: 'north' });
  expect(await server.read('counters/tickets')).toEqual({ last: 100 });
  expect(await moves()).toHaveLength(100);
});

test('the sweep numbers and announces a ticket whose triggers were lost', async () => {
  const { server, desk, mia, sam } = await helpDesk();
  const id = await desk.storeTicket(mia, { subject: 'Till is down' });
  server.advance(2 * MINUTE);
  await Promise.all([server.sweep(), server.sweep()]);
  expect(server.pushesTo(sam)).toEqual([
    { title: 'New ticket from Mia', body: '#1 Till is down', path: `/tickets/${id}` },
  ]);
});

test('each event tells the creator and the assignee once, and never the one who acted', async () => {
  const { server, desk, mia, sam, kim, told, stored, moves } = await helpDesk();
  const id = await desk.raise(mia);
  await desk.assign(kim, id, sam);

  const question = await desk.stepFrom(id);
  await server.call(sam, 'tickets.ask', question);
  await server.call(sam, 'tickets.ask', question);
  server.advance(1);
  await desk.comment(sam, id, 'Which till?', { id: question.clientId });
  expect(await stored(id)).toMatchObject({ status: 'waiting' });

  server.advance(MINUTE);
  const answer = await desk.storeComment(mia, id, 'The front one');
  await Promise.all([server.fire('commentCreated', answer), server.fire('commentCreated', answer)]);
  expect(await stored(id)).toMatchObject({ status: 'in_progress', assigneeId: sam.id });
  await desk.move(kim, 'resolve', id);
  await desk.move(mia, 'reopen', id);

  expect(await moves()).toEqual(['answer', 'ask', 'assign', 'raise', 'reopen', 'resolve']);
  expect(told(mia)).toEqual(['Your ticket has been assigned', 'Question from Sam', 'Ticket resolved']);
  expect(told(kim)).toEqual(['New ticket from Mia']);
  expect(told(sam)).toEqual([
    'New ticket from Mia',
    'A ticket was assigned to you',
    'Reply from Mia',
    'Ticket resolved',
    'Ticket reopened',
  ]);
});

test('a comment from before the question does not answer it, however late its trigger is', async () => {
  const { server, desk, mia, sam, stored } = await helpDesk();
  const id = await desk.raise(mia);
  await desk.storeComment(mia, id, 'It is urgent');
  server.advance(1000);
  await desk.move(sam, 'ask', id);
  expect(await stored(id)).toMatchObject({ status: 'waiting', assigneeId: sam.id });
});

test('each resolution starts 14 days, which hold although the sweep is late', async () => {
  const { server, desk, mia, sam, stored, moves } = await helpDesk();
  const id = await desk.raise(mia);
  await desk.move(sam, 'resolve', id);
  server.advance(14 * DAY - 1);
  await server.sweep();
  await desk.move(mia, 'reopen', id);
  await desk.move(sam, 'resolve', id);

  server.advance(14 * DAY - 1);
  await server.sweep();
  expect(await stored(id)).toMatchObject({ status: 'resolved' });
  server.advance(1);
  await expect(desk.move(mia, 'reopen', id)).rejects.toMatchObject(refusal('tickets.refusals.closed'));

  await Promise.all([server.sweep(), server.sweep()]);
  expect(await stored(id)).toMatchObject({ status: 'closed' });
  expect(await moves()).toEqual(['close', 'raise', 'reopen', 'resolve', 'resolve']);
  await expect(desk.assign(sam, id)).rejects.toMatchObject(refusal('tickets.refusals.closed'));
});

test('a move is refused with its reason', async () => {
  const { server, desk, mia, sam, kim, admin } = await helpDesk();
  const id = await desk.raise(mia);
  await expect(desk.assign(sam, id, admin)).rejects.toMatchObject(refusal('tickets.refusals.notAnAgent'));
  await expect(desk.move(mia, 'reopen', id)).rejects.toMatchObject(refusal('tickets.refusals.illegalMove'));
  await expect(desk.move(mia, 'resolve', id)).rejects.toMatchObject(refusal('common.refusals.forbidden'));

  const stale = await desk.stepFrom(id);
  await desk.move(kim, 'resolve', id);
  await expect(server.call(sam, 'tickets.ask', stale)).rejects.toMatchObject(
    refusal('tickets.refusals.overtaken'),
  );
  await expect(desk.move(sam, 'reopen', id)).rejects.toMatchObject(refusal('tickets.refusals.illegalMove'));
  await expect(desk.move(admin, 'reopen', id)).rejects.toMatchObject(refusal('common.refusals.notFound'));
});

test.each(['a member', 'the assigned agent'])(
  'an internal note and its file never reach a creator who is %s',
  async (who) => {
    const { server, desk, mia, sam, kim, admin, told, stored } = await helpDesk();
    const [lou] = await server.addCrowd([{ roles: ['agent'] }]);
    const creator = who === 'a member' ? mia : kim;
    const attach = async (scope, uploader) => [
      (
        await storeFile(
          server.ctx,
          { scope, name: 'sample.txt', uploaderId: uploader.id },
          Buffer.from('sample'),
        )
      ).url,
    ];
    const onTicket = await attach({ kind: 'ticket', id: 'refund' }, creator);
    const onReply = await attach({ kind: 'comment', id: 'reply', parentId: 'refund' }, sam);
    const onNote = await attach({ kind: 'comment', id: 'note', parentId: 'refund' }, sam);

    await desk.raise(creator, { id: 'refund', attachmentUrls: onTicket });
    await server.db.doc('tickets/refund').update({ assigneeId: kim.id });
    server.advance(1000);
    await desk.comment(sam, 'refund', 'We are checking', { id: 'reply', attachmentUrls: onReply });
    const before = await stored('refund');
    server.advance(1000);
    await desk.comment(sam, 'refund', 'Refuse the refund', {
      id: 'note',
      internal: true,
      attachmentUrls: onNote,
    });

    expect(await stored('refund')).toEqual(before);
    expect(told(creator)).toEqual(['Reply from Sam']);
    expect((await server.readAll('inbox')).filter(({ userId }) => userId === creator.id)).toHaveLength(1);
    expect(told(kim).includes('Internal note from Sam')).toBe(creator === mia);

    const opens = async (person) =>
      (
        await Promise.allSettled(
          [...onTicket, ...onReply, ...onNote].map((url) => openFile(server.ctx, url, person)),
        )
      ).map(({ status }) => status === 'fulfilled');
    expect(await opens(creator)).toEqual([true, true, false]);
    expect(await opens(lou)).toEqual([true, true, true]);
    expect(await opens(admin)).toEqual([false, false, false]);
  },
);

test('the tickets of an agent who is disabled or loses the role go back to the queue', async () => {
  const { server, desk, mia, sam, kim, admin, told, stored } = await helpDesk();
  const [asked, resolved, kims] = [await desk.raise(mia), await desk.raise(mia), await desk.raise(mia)];
  await desk.move(sam, 'ask', asked);
  await desk.move(sam, 'resolve', resolved);
  await desk.assign(kim, kims);

  await server.call(admin, 'people.disable', { userId: sam.id });
  await server.runJobs();
  expect(await stored(asked)).toMatchObject({ status: 'waiting', assigneeId: null });
  expect(await stored(kims)).toMatchObject({ assigneeId: kim.id });
  await desk.move(mia, 'reopen', resolved);
  expect(told(kim).at(-1)).toBe('Ticket reopened');

  await server.call(admin, 'people.update', { userId: kim.id, roles: ['member'] });
  await server.runJobs();
  expect(await stored(kims)).toMatchObject({ assigneeId: null });
});
