import { randomBytes } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { DAY, HOUR } from '@domain/common/fields';
import { MB } from '@domain/files/scope';
import { PAGE } from '@server/core/documents';
import { LEASE } from '@server/core/jobs';
import { openFile } from '@server/files/access';
import { readFile, storeFile } from '@server/files/store';
import { FILES_MAX_MB } from '@server/privacy/export';

import { ticketDesk } from '../../dev/ticket-desk';
import { refusal, testServer } from '../support/server';
import { tracesOf } from '../support/traces';

async function franchise() {
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const server = testServer({ mailer });
  const admin = await server.addPerson({ roles: ['admin'] });
  const leaver = await server.addPerson({ displayName: 'Quirin Zumwinkel', email: 'qz.leaver@example.com' });
  const about = { userId: leaver.id };
  return {
    server,
    mailer,
    mails,
    admin,
    leaver,
    about,
    ask: () =>
      server.db
        .doc(`deletionRequests/${leaver.id}`)
        .create({ ...about, status: 'pending', createdAt: new Date(server.now()) }),
    begin: () =>
      server.call(admin, 'privacy.file', about).then(() => server.call(admin, 'privacy.process', about)),
    traces: () => tracesOf(server.db, leaver.id, 'Quirin', 'Zumwinkel', 'qz.leaver'),
    addArea: (area) => void (server.ctx.areas = [...server.ctx.areas, area]),
  };
}

test('a request notifies admins once, and can be withdrawn, rejected and made again', async () => {
  const { server, mails, admin, leaver, about, ask, traces } = await franchise();
  await ask();
  await Promise.all([1, 2].map(() => server.fire('deletionRequested', leaver.id)));
  expect(await server.readAll('inbox')).toMatchObject([{ userId: admin.id, kind: 'privacy.requested' }]);

  await server.call(leaver, 'privacy.withdraw', {});
  await expect(server.call(admin, 'privacy.process', about)).rejects.toMatchObject(
    refusal('privacy.refusals.noRequest'),
  );

  await ask();
  await expect(server.call(admin, 'privacy.reject', { ...about, reason: ' ' })).rejects.toMatchObject(
    refusal('common.refusals.invalidInput'),
  );
  await server.call(admin, 'privacy.reject', { ...about, reason: 'Quirin, your contract runs until May.' });
  await server.runJobs();
  expect(await server.readAll('deletionRequests')).toMatchObject([{ ...about, status: 'rejected' }]);
  expect(mails[0].text).toContain('your contract runs until May.');

  await ask();
  await server.call(admin, 'privacy.process', about);
  await server.runJobs();
  expect(mails.map(({ to, subject }) => [to.address, subject])).toEqual([
    [leaver.email, 'Your deletion request was rejected'],
    [leaver.email, 'Your Branchline account has been deleted'],
  ]);
  expect(await server.readAll('deletionRequests')).toMatchObject([{ status: 'done' }]);
  expect((await server.readAll('auditLog')).map(({ action }) => action).sort()).toEqual([
    'deleted',
    'rejectedDeletion',
  ]);
  await expect(server.ctx.auth.getUser(leaver.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await traces()).toEqual([]);
});

test('a person cannot withdraw the request that an admin filed', async () => {
  const { server, admin, leaver, about } = await franchise();
  await server.call(admin, 'privacy.file', about);
  await expect(server.call(leaver, 'privacy.withdraw', {})).rejects.toMatchObject(
    refusal('common.refusals.forbidden'),
  );
});

test('the last active admin cannot be deleted', async () => {
  const { server, admin } = await franchise();
  await server.call(admin, 'privacy.file', { userId: admin.id });
  await expect(server.call(admin, 'privacy.process', { userId: admin.id })).rejects.toMatchObject(
    refusal('people.refusals.lastAdmin'),
  );
  expect(await server.read(`users/${admin.id}`)).toMatchObject({ status: 'active' });
  expect(await server.readAll('jobs')).toEqual([]);
});

test('an interrupted deletion cannot be undone, and the sweep finishes it under one alias', async () => {
  const { server, mails, admin, leaver, about, begin, traces, addArea } = await franchise();
  const desk = ticketDesk(server);
  const ticketId = await desk.raise(leaver);
  await Promise.all(
    Array.from({ length: PAGE + 1 }, () => desk.storeComment(leaver, ticketId, 'Hello', { pending: false })),
  );
  const authors = async () => new Set((await server.readAll('comments')).map(({ authorId }) => authorId));

  const whole = server.ctx.areas;
  const dying =
    (area) =>
    async (...args) => {
      const changed = (await area.erase?.(...args)) ?? 0;
      if (changed >= PAGE) throw new Error('The function died');
      return changed;
    };
  server.ctx.areas = [];
  for (const area of whole) addArea({ ...area, erase: dying(area) });
  await begin();
  await expect(server.runJobs()).rejects.toThrow('The function died');
  expect((await authors()).size).toBe(2);
  expect((await server.ctx.auth.getUser(leaver.id)).disabled).toBe(true);
  for (const name of ['people.enable', 'privacy.process', 'privacy.reject']) {
    await expect(server.call(admin, name, { ...about, reason: 'No' })).rejects.toMatchObject(
      refusal('privacy.refusals.beingDeleted'),
    );
  }

  server.ctx.areas = whole;
  server.advance(LEASE);
  await Promise.all([server.sweep(), server.sweep()]);
  await server.runJobs();
  expect([...(await authors())]).toEqual([(await server.read(`tickets/${ticketId}`)).creatorId]);
  expect(mails).toHaveLength(1);
  expect(await traces()).toEqual([]);
});

test('a job that names the person and keeps failing delays the deletion by an hour at most', async () => {
  const { server, leaver, begin, traces, addArea } = await franchise();
  addArea({ jobs: [{ kind: 'stuck', advance: () => Promise.reject(new Error('Stuck')) }] });
  await server.db.doc('jobs/stuck').set({ kind: 'stuck', state: { actorId: leaver.id }, dueAt: new Date(0) });
  await begin();
  const { id } = (await server.readAll('jobs')).find(({ kind }) => kind === 'privacy.delete');
  await expect(server.fire('jobCreated', id)).rejects.toThrow('Stuck');
  expect(await server.read(`users/${leaver.id}`)).toMatchObject({ status: 'disabled' });

  server.advance(HOUR + 1);
  await server.fire('jobCreated', id);
  await server.runJobs();
  expect(await traces()).toEqual([]);
});

test('the address goes although the last mail can never be delivered', async () => {
  const { server, mailer, begin, traces } = await franchise();
  mailer.send = () => Promise.reject(new Error('The mail server is down'));
  await begin();
  await server.runJobs();
  expect(await traces()).toEqual([expect.stringMatching(/^mail\//)]);

  server.advance(4 * DAY);
  await server.sweep();
  await server.sweep();
  expect(await traces()).toEqual([]);
});

test('the download holds all of the person’s records and files, and opens for nobody else', async () => {
  const { server, admin, leaver } = await franchise();
  const [agent] = await server.addCrowd([{ roles: ['agent'] }]);
  const desk = ticketDesk(server);
  const store = (uploader, scope, name, bytes) =>
    storeFile(server.ctx, { scope, name, uploaderId: uploader.id }, bytes);
  const plan = Buffer.concat([Buffer.from('%PDF-'), randomBytes(1_200_000)]);
  const own = await store(leaver, { kind: 'ticket', id: 'door' }, 'Größe Tür #2.pdf', plan);
  await store(leaver, { kind: 'temporary', id: leaver.id }, 'people.csv', Buffer.from('Secret list'));
  await store(
    agent,
    { kind: 'comment', id: 'note', parentId: 'door' },
    'note.txt',
    Buffer.from('Secret file'),
  );
  await desk.raise(leaver, { id: 'door', subject: 'The door sticks', attachmentUrls: [own.url] });
  await desk.assign(agent, 'door');
  await desk.comment(agent, 'door', 'Secret note', { internal: true });
  await Promise.all(Array.from({ length: PAGE }, () => desk.storeComment(leaver, 'door', 'Any news?')));

  const { url } = await server.call(leaver, 'privacy.export', {});
  const zip = unzipSync(await readFile(server.ctx, await openFile(server.ctx, url, leaver)));
  const records = (name) => JSON.parse(strFromU8(zip[`records/${name}.json`]));
  expect(records('profile')).toMatchObject([
    { email: leaver.email, createdAt: new Date(server.now()).toISOString() },
  ]);
  expect(records('tickets')).toMatchObject([{ number: 1, subject: 'The door sticks' }]);
  expect(new Set(records('ticketComments').map(({ id }) => id)).size).toBe(PAGE + 1);
  expect(plan.equals(zip[`${own.url.slice(1)}/Größe Tür #2.pdf`])).toBe(true);
  const others = new RegExp(`Secret|${agent.id}|${admin.id}`);
  expect(Object.keys(zip).filter((name) => others.test(strFromU8(zip[name], true)))).toEqual([]);

  await expect(openFile(server.ctx, url, admin)).rejects.toMatchObject(refusal('common.refusals.notFound'));
  expect(await server.readAll('auditLog')).toMatchObject([{ action: 'exportedOwnData', actorId: leaver.id }]);
});

test('a file that no longer fits into the download is named, and a smaller one after it still goes in', async () => {
  const { server, leaver } = await franchise();
  for (const id of ['a', 'b', 'c']) {
    const details = { id, scope: { kind: 'ticket', id: 'door' }, name: `${id}.txt`, uploaderId: leaver.id };
    await storeFile(server.ctx, details, Buffer.from(id));
  }
  await server.db.doc('files/b').update({ 'info.size': FILES_MAX_MB * MB });

  const { url } = await server.call(leaver, 'privacy.export', {});
  const zip = unzipSync(await readFile(server.ctx, await openFile(server.ctx, url, leaver)));
  expect(Object.keys(zip).filter((name) => name.startsWith('files/'))).toEqual([
    'files/a/a.txt',
    'files/c/c.txt',
  ]);
  expect(strFromU8(zip['README.txt'])).toMatch(/did not fit.*\nfiles\/b\/b\.txt\n$/);
});
