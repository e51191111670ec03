import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';
import { resendJob } from '@server/people/bulk';
import { importJob } from '@server/people/import/job';
import { peopleArea } from '@server/people/area';

import { freshAddress, mailsTo, nthMail } from '../support/mailbox';
import { refusal, testServer } from '../support/server';
import { smtpLine } from '../support/smtp-line';

const encoded = (text) => Buffer.from(text).toString('base64');
const fileOf = (rows) => encoded(['email;name;roles;location;language', ...rows].join('\n'));

async function office(overrides = {}) {
  const server = testServer(overrides);
  const admin = await server.addPerson({ roles: ['admin'], displayName: 'Ada' });
  const call = (name, input = {}) => server.call(admin, `people.${name}`, input);
  return {
    server,
    admin,
    call,
    preview: (rows) => call('previewImport', { file: fileOf(rows) }),
    start: (rows, importId = crypto.randomUUID()) => call('startImport', { importId, file: fileOf(rows) }),
    invited: async () => (await server.readAll('users')).filter(({ status }) => status === 'invited'),
    everything: async () =>
      Promise.all((await server.db.listCollections()).map(({ id }) => server.readAll(id))),
  };
}

test('an address in two letter cases gets one account and one invite, and a second import creates nothing', async () => {
  const { server, preview, start, invited, everything } = await office();
  const [shop1, shop2] = [freshAddress('shop1'), freshAddress('shop2')];
  const rows = [`${shop1.toUpperCase()};One;;North`, `${shop1};One again`, `${shop2};Two;;NORTH;de`];

  const untouched = await everything();
  expect(await preview(rows)).toMatchObject({
    added: { count: 2 },
    problems: [{ row: 3, cause: 'repeatedEmail', value: 2 }],
    newLocations: [{ name: 'North' }],
  });
  expect(await everything()).toEqual(untouched);

  await start(rows);
  await server.runJobs();
  const people = await invited();
  const [north] = await server.readAll('locations');
  const joined = { roles: ['member'], locationId: north.id, inviteState: 'sent' };
  expect(people).toMatchObject([joined, joined]);

  expect(await preview(rows)).toMatchObject({
    added: { count: 0 },
    unchanged: { count: 2 },
    newLocations: [],
  });
  await start(rows);
  await server.runJobs();
  expect(await invited()).toEqual(people);
  for (const address of [shop1, shop2]) {
    await nthMail(address);
    expect(await mailsTo(address)).toHaveLength(1);
  }
});

test('an empty cell takes nothing away, a filled one reaches the claims, and an export imports unchanged', async () => {
  const { server, admin, call, preview, start } = await office();
  const { id: locationId } = await call('saveLocation', { name: '=Köln; "Süd"', region: 'West' });
  const kept = await server.addPerson({
    displayName: '+Jörg, Müller',
    roles: ['member', 'editor'],
    locationId,
    locale: 'de',
  });
  const promoted = await server.addPerson({ displayName: 'Pia' });
  await server.addPerson({ status: 'disabled' });
  const rows = [
    `${kept.email};+Jörg, Müller;;;`,
    `${promoted.email};Pia;agent;East`,
    `${admin.email};Ada;member`,
  ];
  expect(await preview(rows)).toMatchObject({
    changed: { count: 1 },
    unchanged: { count: 1 },
    problems: [{ row: 4, cause: 'ownAdminRole' }],
  });
  await start(rows);
  await server.runJobs();
  expect(await server.read(`users/${kept.id}`)).toMatchObject({
    roles: kept.roles,
    locationId,
    locale: 'de',
  });
  expect((await server.ctx.auth.getUser(promoted.id)).customClaims.roles).toEqual(['agent']);

  const { csv } = await call('export');
  expect(await call('previewImport', { file: encoded(csv) })).toMatchObject({
    unchanged: { count: 4 },
    problems: [],
    newLocations: [],
  });
  const some = await call('export', { search: 'mueller', role: 'editor', locationId, standing: 'active' });
  expect(some.csv.trim().split('\r\n')).toEqual([expect.any(String), expect.stringContaining(kept.email)]);
  expect(
    (await server.readAll('auditLog'))
      .map(({ action }) => action)
      .sort()
      .join(),
  ).toBe('changedLocation,changedRoles,exportedPeople,exportedPeople,imported');
});

test('an import that is confirmed twice, and whose worker dies after a page, invites everyone once', async () => {
  const { server, start, invited } = await office({
    mailer: { send: () => Promise.reject(new Error('Not now')) },
  });
  const rows = Array.from({ length: 130 }, (_, n) => `p${n}@example.com;Person ${n}`);
  await Promise.all([start(rows, 'once'), start(rows, 'once')]);
  const jobs = await server.readAll('jobs');
  expect(jobs).toHaveLength(1);
  await importJob.advance(server.ctx, jobs[0].state);
  expect(await server.read('imports/once')).toMatchObject({ added: 100, finishedAt: null });

  await server.runJobs();
  expect(await server.read('imports/once')).toMatchObject({ total: 130, added: 130, skipped: 0 });
  expect(await invited()).toHaveLength(130);
  expect(await server.readAll('mail')).toHaveLength(130);
  expect(await server.readAll('importPages')).toEqual([]);
});

test('what happens between confirming and running wins: a deletion, an invite, becoming the last admin', async () => {
  const { server, admin, call, start, invited } = await office();
  const [other, leaver, email] = [
    await server.addPerson({ roles: ['admin'] }),
    await server.addPerson(),
    freshAddress(),
  ];
  await start([`${other.email};Other;member`, `${leaver.email};Leaver`, `${email};Nora`], 'late');
  await call('invite', { email, displayName: 'Nora', roles: ['editor'], locationId: null, locale: 'en' });
  await call('update', { userId: admin.id, roles: ['member'] });
  for (const { id } of [leaver, admin]) while (await peopleArea.erase(server.ctx, id, 'alias'));
  const left = JSON.stringify(await Promise.all(['importPages', 'imports', 'addresses'].map(server.readAll)));
  for (const trace of [leaver.id, leaver.email, admin.id]) expect(left).not.toContain(trace);

  await server.runJobs();
  expect(await server.read('imports/late')).toMatchObject({ added: 0, changed: 0, skipped: 3 });
  expect((await server.read(`users/${other.id}`)).roles).toEqual(['admin']);
  expect(await invited()).toMatchObject([{ email, roles: ['editor'] }]);
});

test('an import writes nothing about someone whose deletion has begun', async () => {
  const { server, start } = await office();
  const leaver = await server.addPerson({ status: 'disabled' });
  const begun = { status: 'pending', filedByAdmin: true, createdAt: new Date(), startedAt: new Date() };
  await server.db.doc(`deletionRequests/${leaver.id}`).set({ ...begun, userId: leaver.id });
  await start([`${leaver.email};Leaver;editor`], 'late');
  await server.runJobs();
  expect(await server.read('imports/late')).toMatchObject({ changed: 0, skipped: 1 });
});

test('with SMTP down during an import, few attempts are spent, and each invite arrives once it is back', async () => {
  const { line, mailer } = await smtpLine();
  const { server, call, start, invited } = await office({ mailer });
  const addresses = Array.from({ length: 12 }, () => freshAddress());
  line.up = false;
  await start(addresses.map((address) => `${address};Sample`));
  await server.runJobs();
  expect(line.connections).toBe(5);
  const { failed, waiting } = await call('unsentMail');
  expect([failed.length, waiting]).toEqual([5, 12]);

  line.up = true;
  server.advance(MINUTE);
  await Promise.all([server.sweep(), server.sweep()]);
  for (const address of addresses) {
    await nthMail(address);
    expect(await mailsTo(address)).toHaveLength(1);
  }
  expect(new Set((await invited()).map(({ inviteState }) => inviteState))).toEqual(new Set(['sent']));
  expect(await call('unsentMail')).toEqual({ failed: [], waiting: 0 });
});

test('a reset and a single invite go out ahead of an import’s mail', async () => {
  const sent = [];
  const { server, admin, call, start } = await office({
    mailer: { send: async ({ to }) => void sent.push(to.address) },
  });
  await start(Array.from({ length: 20 }, (_, n) => `bulk${n}@example.com;Sample`));
  const { state } = (await server.readAll('jobs')).find(({ kind }) => kind === importJob.kind);
  await importJob.advance(server.ctx, state);
  const email = 'single@example.com';
  await call('invite', { email, displayName: 'Sample', roles: ['member'], locationId: null, locale: 'en' });
  await server.call(null, 'auth.requestReset', { email: admin.email });
  await server.runJobs();
  expect(sent).toHaveLength(22);
  expect(sent.slice(0, 5)).toEqual(expect.arrayContaining([email, admin.email]));
});

test('mail that was given up on can be retried or discarded', async () => {
  const { line, mailer } = await smtpLine();
  const { server, call, start } = await office({ mailer });
  line.up = false;
  await start([`${freshAddress()};One`, `${freshAddress()};Two`]);
  await server.runJobs();
  server.advance(4 * DAY);
  await server.sweep();
  const [retried, dropped] = (await call('unsentMail')).failed;
  expect(retried).toMatchObject({ dueAt: null, attempts: 2 });

  line.up = true;
  await call('discardMail', { mailId: dropped.id });
  await call('retryMail', { mailIds: [retried.id, dropped.id] });
  await server.runJobs();
  await nthMail(retried.to.email);
  expect([await mailsTo(dropped.to.email), await server.readAll('mail')]).toEqual([[], []]);
});

test('a bulk resend reaches those in the filter once, also when its step runs again', async () => {
  const { server, call, start } = await office();
  const [editor, member] = [freshAddress(), freshAddress()];
  await start([`${editor};Eda;editor`, `${member};Max;member`]);
  await server.runJobs();
  server.advance(HOUR);
  await call('resendInvites', { standing: 'invited', role: 'editor' });
  const [{ state }] = await server.readAll('jobs');
  await server.runJobs();
  await resendJob.advance(server.ctx, state);
  expect(await server.readAll('mail')).toEqual([]);
  await nthMail(editor, 2);
  expect([(await mailsTo(editor)).length, (await mailsTo(member)).length]).toEqual([2, 1]);
});

test('correcting an address voids the old link and frees the old address; an active account keeps its own', async () => {
  const { server, admin, call } = await office();
  const [wrong, right] = [freshAddress(), freshAddress()];
  const invite = () =>
    call('invite', { email: wrong, displayName: 'Nora', roles: ['member'], locationId: null, locale: 'en' });
  const redeem = async (address, nth = 1) => {
    await server.runJobs();
    const token = (await nthMail(address, nth)).link.split('/').at(-1);
    return server.call(null, 'auth.redeemInvite', { token, exchange: true });
  };
  const { userId } = await invite();
  await redeem(wrong);
  await expect(call('correctEmail', { userId, email: admin.email })).rejects.toMatchObject(
    refusal('people.refusals.emailTaken'),
  );
  await call('correctEmail', { userId, email: right });
  await expect(redeem(wrong)).rejects.toMatchObject(refusal('auth.refusals.inviteUnknown'));
  expect((await redeem(right)).email).toBe(right);
  await invite();
  expect((await redeem(wrong, 2)).email).toBe(wrong);
  await expect(call('correctEmail', { userId: admin.id, email: freshAddress() })).rejects.toMatchObject(
    refusal('people.refusals.notInvited'),
  );
});
