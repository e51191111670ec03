import { readFileSync } from 'node:fs';

import { freshAddress, nthMail } from '../support/mailbox';
import { workbook } from '../support/workbook';
import { inspect } from './support/inspect';
import { acceptInvite, inviteThroughScreens } from './support/people';
import { button, expect, field, LAPTOP, signIn, tab, test, text } from './support/test';

const shortcut = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('an invited member sets a password and reaches an empty Home; roles and access follow at once @check-1', async ({
  backend,
  device,
}) => {
  const admin = await device(await backend.addPerson({ roles: ['admin'], displayName: 'Ada Lindner' }));
  const dialog = admin.getByRole('dialog');
  await text(admin, 'Add and rename branches').click();
  await expect(text(admin, 'No locations yet')).toBeVisible();
  await button(admin, 'Add location').click();
  await field(admin, 'Name').fill('Köln Süd');
  await field(admin, 'Region').fill('West');
  await button(admin, 'Save').click();
  await expect(dialog).toBeHidden();
  await text(admin, 'Köln Süd').click();
  await expect(button(dialog, 'Show people')).toBeVisible();
  await inspect(admin, 'people-locations');
  await button(dialog, 'Cancel').click();
  await button(admin, 'Back').click();

  const nora = { email: freshAddress('nora'), displayName: 'Nora Nord', password: 'a long enough one' };
  await inviteThroughScreens(admin, nora, async () => {
    await button(admin, 'Location: No location').click();
    await admin.getByRole('radio', { name: 'Köln Süd' }).click();
    await inspect(admin, 'people-invite');
  });
  const member = await device();
  await acceptInvite(member, nora);
  await expect(button(member, 'Notifications')).toBeVisible();
  await expect(text(member, /^Manage$/)).toBeHidden();
  await member.goto('/people');
  await expect(text(member, 'it is not open to your account')).toBeVisible();
  await button(member, 'Back').click();

  await text(admin, nora.email).click();
  await button(admin, 'Edit').click();
  await admin.getByRole('checkbox', { name: 'Admin' }).click();
  await inspect(admin, 'people-edit');
  await button(admin, 'Save').click();
  await shortcut(member, 'Audit log').click();
  await expect(text(member, 'Nora Nord · Member, Admin')).toBeVisible();
  await expect(text(member, 'Ada Lindner')).toHaveCount(2);
  await inspect(member, 'people-audit');

  await button(admin, 'Disable account').click();
  await button(dialog, 'Disable account').click();
  await expect(button(member, 'Sign in')).toBeVisible();
  // The button changes its label before the command has answered, and takes no tap until then.
  await expect(button(admin, 'Enable account')).not.toHaveAttribute('aria-busy', 'true');
  await button(admin, 'Enable account').click();
  await expect
    .poll(async () => (await backend.ctx.auth.getUserByEmail(nora.email)).toJSON())
    .toMatchObject({ disabled: false, customClaims: { roles: ['member', 'admin'] } });
  await expect(button(admin, 'Disable account')).not.toHaveAttribute('aria-busy', 'true');
  await signIn(member, nora);
  await expect(tab(member, 'Home')).toBeVisible();
});

test('an Excel file is previewed and imported, its export changes nothing, and invites are put right', async ({
  backend,
  device,
}) => {
  const mia = await backend.addPerson({ displayName: 'Mia Keller', email: 'mia@example.com' });
  const page = await device(await backend.addPerson({ roles: ['admin'] }), {
    path: '/people',
    viewport: LAPTOP,
  });
  const [joerg, zoe, corrected] = [freshAddress('joerg'), freshAddress('zoe'), freshAddress('joerg')];
  async function upload(name, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  await button(page, 'Import').click();
  await upload('notes.txt', Buffer.from('Buy flour'));
  await expect(text(page, 'No row of headings was found.')).toBeVisible();
  await inspect(page, 'people-import');
  const rows = [
    ['Vorname', 'Nachname', 'E-Mail', 'Rolle', 'Standort'],
    ['Jörg', 'Müller-Lüdenscheidt', joerg, 'Redaktion', 'Köln Süd'],
    ['Zoë', 'Groß', zoe, '', 'Köln Süd'],
    ['Mia', 'Keller', mia.email, '', 'Bremen'],
    ['Ole', 'Ohne', 'ole(at)example.com'],
  ];
  await upload('Personal.xlsx', workbook({ Personal: rows }));
  await expect(text(page, '“ole(at)example.com” is not an e-mail address.')).toBeVisible();
  await expect(text(page, 'Location: No location → Bremen')).toBeVisible();
  await inspect(page, 'people-preview');
  await button(page, 'Import 3 people').click();
  await expect(text(page, 'The import is complete')).toBeVisible();
  await expect(figure(page, 'New: 2')).toBeVisible();
  await inspect(page, 'people-progress');
  await button(page, 'Go to the people list').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const exported = readFileSync(await (await download).path());
  await button(page, 'Import').click();
  await upload('People.csv', exported);
  await expect(figure(page, 'Unchanged: 4')).toBeVisible();
  await button(page, 'Done').click();

  const invited = backend.db.collection('users').where('inviteState', '==', 'sent');
  await expect.poll(async () => (await invited.get()).size).toBe(2);
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Invited' }).click();
  await page.getByRole('radio', { name: 'Köln Süd' }).click();
  await page.getByRole('radio', { name: 'Member' }).click();
  await inspect(page, 'people-filters');
  await button(page, 'Apply').click();
  await expect(page).toHaveURL(/standing=invited/);
  await page.reload();
  await button(page, 'Resend 1 invitation').click();
  await button(page.getByRole('dialog'), 'Resend').click();
  await nthMail(zoe, 2);
  await button(page, 'Clear all').click();

  // The local SMTP server takes every address, so a refusal is arranged as the queue would have left it.
  const { id, ref } = (await invited.get()).docs.find((person) => person.get('email') === joerg);
  await ref.update({ inviteState: 'failed' });
  await backend.db.doc(`mail/invite_${id}`).set({
    kind: 'invite',
    to: { id, email: joerg, displayName: 'Jörg Müller-Lüdenscheidt', locale: 'en' },
    params: {},
    attempts: 1,
    error: '550 No such mailbox',
    dueAt: null,
    createdAt: new Date(),
  });
  await expect(text(page, '4 of 4')).toBeVisible();
  await expect(text(page, 'Invite failed')).toBeVisible();
  await inspect(page, 'people-list');
  await page.getByRole('searchbox').fill('mueller jö');
  await expect(text(page, '1 of 1')).toBeVisible();
  await text(page, 'Some invitations could not be sent').click();
  await button(page, 'See why').click();
  await expect(text(page, '550 No such mailbox')).toBeVisible();
  await inspect(page, 'people-mail');
  await button(page, 'Open person').click();
  await expect(button(page, 'Correct address')).toBeVisible();
  await inspect(page, 'people-person');
  await button(page, 'Correct address').click();
  await field(page, 'E-mail address').fill(corrected);
  await button(page, 'Send invitation').click();
  expect((await nthMail(corrected)).text).toContain('Jörg Müller-Lüdenscheidt');
  await expect(text(page, 'The invitation was sent, but is not accepted yet.')).toBeVisible();
});
