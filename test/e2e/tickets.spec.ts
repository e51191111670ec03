import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { DAY } from '@domain/common/fields';
import { closeResolved } from '@server/tickets/housekeeping';

import { connectBackend } from '../../dev/backend';
import { PROJECT_ID } from '../../dev/ports';
import { addPeople } from '../../dev/sample/people';
import { addTickets } from '../../dev/sample/tickets';
import { ticketDesk } from '../../dev/ticket-desk';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, expectConsoleError, field, LAPTOP, tab, test, text } from './support/test';

const exactly = (scope, words) => text(scope, new RegExp(`^${words}$`));
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

async function attach(page, names) {
  const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: '#b45309' } });
  const files = names.map(async (name) => {
    const format = name.endsWith('.png') ? 'png' : 'jpeg';
    return { name, mimeType: `image/${format}`, buffer: await photo.clone().toFormat(format).toBuffer() };
  });
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Attach/ }).click();
  await (await chooser).setFiles(await Promise.all(files));
  await expect(text(page, names.at(-1))).toBeVisible();
}

test('a ticket needs a subject of three characters, then opens with a number @check-7', async ({
  backend,
  device,
}) => {
  const page = await device(await backend.addPerson(), { path: '/tickets' });
  await expect(text(page, 'No tickets yet')).toBeVisible();
  await button(page, 'New ticket').click();
  await choice(page, 'Marketing').click();
  await field(page, 'Subject').fill('Hi');
  await button(page, 'Send ticket').click();
  await expect(text(page, 'Use at least 3 characters.')).toBeVisible();
  await inspect(page, 'tickets-new');

  const names = ['Rabatt 20%.jpg', 'plan..png', 'Größe Tür #2.jpg'];
  await field(page, 'Subject').fill('The poster does not fit the door');
  await attach(page, names);
  await button(page, 'Send ticket').click();
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await expect(exactly(page, 'Open')).toBeVisible();

  for (const name of names) {
    const saving = page.waitForEvent('download');
    await button(page, `Download ${name}`).click();
    const saved = await saving;
    expect(saved.suggestedFilename()).toBe(name);
    expect((await sharp(await readFile(await saved.path())).metadata()).format).toBe(
      name.endsWith('.png') ? 'png' : 'jpeg',
    );
  }
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(
    text(page.getByRole('region', { name: 'Open tickets' }), 'The poster does not fit'),
  ).toBeVisible();
});

test('a resolved ticket reopens on day 3, and closes for good after 14 days @check-8', async ({
  backend,
  device,
}) => {
  const [mia, sam] = [await backend.addPerson(), await backend.addPerson({ roles: ['agent'] })];
  const id = await ticketDesk(backend).raise(mia, {
    subject: 'The till freezes',
    description: 'Twice a day.',
  });
  const [member, agent] = await Promise.all(
    [mia, sam].map((person) => device(person, { path: `/tickets/${id}` })),
  );
  const pass = async (days) => {
    await backend.db.doc(`tickets/${id}`).update({ resolvedAt: new Date(Date.now() - days * DAY) });
    await closeResolved(backend.ctx);
  };

  await field(agent, 'Write a reply').fill('We have updated it.');
  await button(agent, 'Resolve').click();
  await expect(text(member, 'We have updated it.')).toBeVisible();
  await pass(3);
  await expect(text(member, /You can reopen this ticket until \d+ \w+ \d{4}/)).toBeVisible();
  await inspect(member, 'tickets-resolved');
  await button(member, 'Reopen').click();
  await expect(exactly(agent, 'Open')).toBeVisible();

  await agent.getByRole('switch').click();
  await field(agent, 'Write an internal note').fill('The update did not help.');
  await agent.reload();
  await expect(field(agent, 'Write an internal note')).toHaveValue('The update did not help.');
  await inspect(agent, 'tickets-note');
  await agent.getByRole('switch').click();

  await button(agent, 'Resolve').click();
  await expect(button(member, 'Reopen')).toBeVisible();
  await pass(14);
  await expect(exactly(member, 'Closed')).toBeVisible();
  await expect(button(member, 'Reopen')).toBeHidden();
  await expect(text(agent, 'The update did not help.')).toBeVisible();
  await expect(member.getByText('The update did not help.')).toHaveCount(0);
  for (const page of [member, agent]) await expect(field(page, 'Write a reply')).toBeHidden();
});

test('a ticket and its comment, written offline, survive a restart and arrive once', async ({
  backend,
  device,
}) => {
  const page = await device(await backend.addPerson(), { path: '/tickets/new' });
  await choice(page, 'IT').click();
  await goOffline(page);
  await expectOffline(page);
  await field(page, 'Subject').fill('No network in the cellar');
  await button(page, 'Send ticket').click();
  await field(page, 'Write a reply').fill('This is the router.');
  await attach(page, ['router.png']);
  await button(page, 'Send reply').click();
  await expect(field(page, 'Write a reply')).toHaveValue('');

  await page.reload();
  await expect(text(page, 'This is the router.')).toBeVisible();
  await expect(text(page, /gets its number once/)).toBeVisible();
  await goOnline(page);
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await expect(button(page, 'Download router.png')).toBeVisible();
  expect((await backend.db.collection('tickets').get()).size).toBe(1);
  await expect(text(page, 'This is the router.')).toHaveCount(1);
});

test('an agent works the queue beside the open ticket', async ({ backend, device }) => {
  let back = 0;
  const past = connectBackend(PROJECT_ID, { now: () => Date.now() - back });
  const people = await addPeople(backend);
  await addTickets({ ...people, backend: past, daysAgo: (days) => (back = Math.round(days * DAY)) });
  const kim = await backend.addPerson({ displayName: 'Kim Sample', roles: ['agent'] });
  const [page, member] = await Promise.all([
    device(people.agent, { path: '/tickets', viewport: LAPTOP }),
    device(people.member, { path: '/tickets' }),
  ]);
  const expectRows = (count) => expect(exactly(page, `${count} of ${count}`)).toBeVisible();

  await expectRows(5);
  await tab(page, 'Unassigned').click();
  await expectRows(2);
  await tab(page, 'Mine').click();
  await expectRows(3);
  await button(page, 'Filters').click();
  await choice(page, 'IT').click();
  await choice(page, 'High').click();
  await button(page, 'Apply').click();
  await expectRows(1);
  await field(page, 'Number or subject').fill('#1');
  await expect(text(page, 'Three more aprons')).toBeVisible();
  await button(page, 'Clear all').click();
  await field(page, 'Number or subject').fill('twice flo');
  await expect(text(page, 'Flour invoiced twice')).toBeVisible();
  await expectRows(1);
  await button(page, 'Clear the search').click();
  await tab(page, 'All').click();
  await expectRows(7);

  await text(page, 'Card terminal keeps').click();
  await page.getByRole('switch', { name: 'Internal note' }).click();
  await field(page, 'Write an internal note').fill('Refuse the refund');
  await button(page, 'Save note').click();
  await expect(field(page, 'Write an internal note')).toHaveValue('');
  await page.getByRole('switch', { name: 'Internal note' }).click();
  await inspect(page, 'tickets-queue');

  await expect(text(member, 'Your turn')).toBeVisible();
  await inspect(member, 'tickets-mine');
  await text(member, 'Card terminal keeps').click();
  await field(member, 'Write a reply').fill('It shows E-51.');
  await field(member, 'Write a reply').evaluate((reply) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File(['E-51'], 'terminal.log'));
    reply.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await expect(button(member, 'Remove terminal.log')).toBeVisible();
  await field(member, 'Write a reply').press('Control+Enter');
  await expect(button(page, 'Download terminal.log')).toBeVisible();
  await expect(text(member, 'Back in progress')).toBeVisible();
  await expect(text(page, 'Back in progress')).toBeVisible();
  await expect(text(page, 'Refuse the refund')).toBeVisible();
  await expect(member.getByText('Refuse the refund')).toHaveCount(0);

  // Kim takes the ticket while the command is on its way.
  const ticketId = new URL(page.url()).searchParams.get('open');
  expectConsoleError(page, /status of 400.*\/command/);
  await page.route(
    '**/command',
    (route) =>
      ticketDesk(backend)
        .assign(kim, ticketId)
        .then(() => route.fallback()),
    { times: 1 },
  );
  await field(page, 'Write a reply').fill('A new terminal is on its way.');
  await button(page, 'Send and resolve').click();
  await expect(text(page, /^Someone else was quicker/)).toBeVisible();
  await expect(text(member, 'Kim Sample took on the ticket')).toBeVisible();
  await expect(field(page, 'Write a reply')).toHaveValue('A new terminal is on its way.');
  await expect(member.getByText('A new terminal')).toHaveCount(0);
  await field(page, 'Write a reply').fill('Good news. A new terminal is on its way.');
  await expect(text(page, /^Kim Sample was quicker/)).toBeVisible();

  await button(page, 'Assign…').click();
  await text(page.getByRole('dialog'), 'Samira Roth').click();
  await expect(button(page, 'Assign to me')).toBeHidden();
  await button(page, 'Send and resolve').click();
  await expect(text(member, 'A new terminal is on its way.')).toBeVisible();
});
