import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';

import { freshAddress, mailsTo, nthMail } from '../support/mailbox';
import { refusal, testServer } from '../support/server';

async function invited(details = {}) {
  const server = testServer();
  const admin = await server.addPerson({ roles: ['admin'] });
  const person = {
    email: freshAddress(),
    displayName: 'Nora Nord',
    roles: ['editor'],
    locationId: null,
    locale: 'en',
    ...details,
  };
  const { userId } = await server.call(admin, 'people.invite', person);
  const token = async (nth = 1) => {
    await server.runJobs();
    return (await nthMail(person.email, nth)).link.split('/').at(-1);
  };
  const redeem = (held, exchange = true) => server.call(null, 'auth.redeemInvite', { token: held, exchange });
  const activate = () => server.call({ id: userId, roles: [] }, 'auth.activate', {});
  return { server, admin, person, userId, token, redeem, activate };
}

test('a link opened by scanners works two days later, and is spent only by activation', async () => {
  const { server, userId, token, redeem, activate } = await invited();
  const link = await token();
  expect((await redeem(link, false)).resetCode).toBeNull();
  await expect(activate()).rejects.toMatchObject(refusal('auth.refusals.inviteUnknown'));
  server.advance(2 * DAY);
  await redeem(link);
  expect((await redeem(link)).resetCode).toEqual(expect.any(String));
  await activate();

  expect(await server.read(`users/${userId}`)).toMatchObject({ status: 'active', claimedRoles: ['editor'] });
  expect((await server.ctx.auth.getUser(userId)).customClaims.roles).toEqual(['editor']);
  await expect(redeem(link)).rejects.toMatchObject(refusal('auth.refusals.inviteUsed'));
  expect(JSON.stringify([await server.readAll('invites'), await server.readAll('mail')])).not.toContain(link);
});

test('a link expires after 14 days; resending and disabling void earlier ones', async () => {
  const { server, admin, userId, token, redeem } = await invited();
  const first = await token();
  expect((await server.read(`users/${userId}`)).inviteSentAt.toMillis()).toBe(server.now());
  server.advance(14 * DAY - 1);
  await redeem(first);
  server.advance(1);
  await expect(redeem(first)).rejects.toMatchObject(refusal('auth.refusals.inviteExpired'));

  await server.call(admin, 'people.resendInvite', { userId });
  const second = await token(2);
  await expect(redeem(first)).rejects.toMatchObject(refusal('auth.refusals.inviteUnknown'));
  await redeem(second);
  await server.call(admin, 'people.disable', { userId });
  await server.call(admin, 'people.enable', { userId });
  await expect(redeem(second)).rejects.toMatchObject(refusal('auth.refusals.inviteUnknown'));
  await redeem(await token(3));
});

test('an address gets one account in any letter case, also when invited twice at once', async () => {
  const { server, admin, person } = await invited();
  await expect(
    server.call(admin, 'people.invite', { ...person, email: person.email.toUpperCase() }),
  ).rejects.toMatchObject(refusal('people.refusals.emailTaken'));
  const other = { ...person, email: freshAddress() };
  const outcomes = await Promise.allSettled([1, 2].map(() => server.call(admin, 'people.invite', other)));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an invite never adopts an account that a stranger registered', async () => {
  const { server, person, userId, token } = await invited();
  await server.ctx.auth.createUser({
    uid: 'squatter',
    email: person.email,
    password: 'known to the stranger',
  });
  await token();
  const login = await server.ctx.auth.getUserByEmail(person.email);
  expect([login.uid, login.passwordHash]).toEqual([userId, undefined]);
});

test('the mail is in the recipient’s language, and their name stays text', async () => {
  const { person, token } = await invited({
    locale: 'de',
    displayName: '<b>Eve</b>\r\nBcc: other@example.com',
  });
  await token();
  const mail = await nthMail(person.email);
  expect(mail.subject).toBe('Ihre Einladung zu Branchline');
  expect(mail.html).toContain('&lt;b&gt;Eve');
  expect(mail.envelope.to).toHaveLength(1);
});

test('with SMTP down the invite shows as failed, and arrives once when it is back', async () => {
  const { server, person, userId } = await invited();
  const { mailer } = server.ctx;
  server.ctx.mailer = { send: () => Promise.reject(new Error('connect ECONNREFUSED')) };
  await server.runJobs();
  expect((await server.read(`users/${userId}`)).inviteState).toBe('failed');

  server.ctx.mailer = mailer;
  server.advance(MINUTE);
  await Promise.all([server.sweep(), server.sweep()]);
  await nthMail(person.email);
  expect(await mailsTo(person.email)).toHaveLength(1);
  expect((await server.read(`users/${userId}`)).inviteState).toBe('sent');
});

test('reset requests answer alike for every address, and are capped', async () => {
  const server = testServer();
  const { email } = await server.addPerson();
  const ask = async (address) => {
    await server.call(null, 'auth.requestReset', { email: address });
    const queued = (await server.readAll('mail')).length;
    await server.runJobs();
    return queued;
  };
  expect(await ask(freshAddress())).toBe(0);
  for (let request = 0; request < 5; request++) expect(await ask(email)).toBe(1);
  expect(await ask(email)).toBe(0);
  server.advance(HOUR);
  expect(await ask(email)).toBe(1);
});
