import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { storeMessages } from '../../dev/chat-messages';
import { freshAddress, nthMail } from '../support/mailbox';
import { inspect } from './support/inspect';
import { button, expect, field, tab, test, text } from './support/test';

async function requestDeletion(page) {
  await text(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await button(page, 'Send the request').click();
  await expect(text(page, /is waiting for an admin/)).toBeVisible();
}

test('a member takes their data and is deleted, and their messages show "Former user" @check-12', async ({
  backend,
  device,
}) => {
  const leaver = await backend.addPerson({ displayName: 'Lea Sample', email: freshAddress('lea') });
  const [colleague, boss] = [await backend.addPerson(), await backend.addPerson({ roles: ['admin'] })];
  const { conversationId } = await backend.call(leaver, 'chat.openDirect', { userId: colleague.id });
  await storeMessages(backend, conversationId, [
    { senderId: leaver.id, text: 'The key is in the safe', at: Date.now() - 2000 },
    { senderId: colleague.id, text: 'Thank you', at: Date.now() - 1000 },
  ]);
  const [page, other, admin] = await Promise.all([
    device(leaver, { path: '/profile' }),
    device(colleague, { path: `/chat/${conversationId}` }),
    device(boss, { path: '/inbox' }),
  ]);
  await expect(text(other, 'Lea Sample').first()).toBeVisible();

  const saving = page.waitForEvent('download');
  await text(page, 'Download my data').click();
  const zip = unzipSync(await readFile(await (await saving).path()));
  expect(JSON.parse(strFromU8(zip['records/messages.json']))).toMatchObject([
    { text: 'The key is in the safe' },
  ]);
  await inspect(page, 'privacy-profile');
  await requestDeletion(page);
  await inspect(page, 'privacy-request');

  await admin.getByRole('button', { name: /^Deletion request.*just now/ }).click();
  await expect(text(admin, leaver.email)).toBeVisible();
  await inspect(admin, 'privacy-requests');
  await button(admin, 'Delete the account').click();
  await button(admin, 'Delete for good').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await nthMail(leaver.email)).subject).toBe('Your Branchline account has been deleted');
  await expect(backend.ctx.auth.getUser(leaver.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await tab(admin, 'Deleted').click();
  await expect(text(admin, 'Former user')).toBeVisible();

  await other.reload();
  await expect(text(other, 'The key is in the safe')).toBeVisible();
  await expect(text(other, 'Former user').first()).toBeVisible();
  await expect.poll(() => other.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lea Sample');
});

test('a guest learns why their request was rejected, and an admin files one for a leaver', async ({
  backend,
  device,
}) => {
  const guest = await backend.addPerson({ roles: ['guest'] });
  const [page, admin] = await Promise.all([
    device(guest, { path: '/profile' }),
    device(await backend.addPerson({ roles: ['admin'] })),
  ]);
  await requestDeletion(page);
  await admin.getByRole('button', { name: 'Deletion requests' }).click();
  await button(admin, 'Reject').click();
  await field(admin, 'Reason').fill('Your application is still open.');
  await button(admin.getByRole('dialog'), 'Reject').click();
  await expect(text(page, 'Your application is still open.')).toBeVisible();

  await admin.goto(`/people/${guest.id}`);
  await button(admin, 'File a deletion request').click();
  await button(admin, 'File the request').click();
  await expect(text(admin, /^Filed by an admin on/)).toBeVisible();
});
