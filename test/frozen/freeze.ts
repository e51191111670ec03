import { say } from '../e2e/support/chat';
import { expectOffline, goOffline } from '../e2e/support/network';
import { button, expect, expectConsoleError, field, test, text } from '../e2e/support/test';
import { picture } from '../support/files';
import { exportStorage, unsentKinds } from './device';
import { exportDocuments } from './firestore';
import { writeVersion } from './folder';
import { addWholeFranchise, expectServerIdle } from './franchise';
import { darkTheme, expectScreens, follow } from './screens';
import { storyOf, TYPED } from './story';

const OF_THIS_MACHINE = /localhost|127\.0\.0\.1|blob:|file:\/\/|(access|refresh|id)Token/;

async function choose(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

async function importPeople(page) {
  const rows = 'email,name\nada@example.com,Ada Brandt (sample)\nben@example.com,Ben Winter (sample)';
  await choose(page, 'Choose a file', {
    name: 'starters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows),
  });
  await button(page, 'Import 2 people').click();
  await expect(text(page, 'The import is complete')).toBeVisible();
}

async function workOffline(page, paths) {
  await expect.poll(() => unsentKinds(page)).toEqual([]);
  // Writes fail first, so that an unread chat still loads and its read mark stays behind.
  expectConsoleError(page, /net::ERR_/);
  await page.route(/Write\/channel/, (route) => route.abort());
  await follow(page, paths.unreadChat);
  await expect.poll(() => unsentKinds(page)).toEqual(['chatRead', 'inboxRead']);

  await goOffline(page);
  await expectOffline(page);

  await follow(page, paths.recall);
  await button(page, 'Confirm read').click();

  await follow(page, paths.team);
  const buffer = await picture().png().toBuffer();
  await choose(page, 'Attach a photo', { name: TYPED.photo, mimeType: 'image/png', buffer });
  await expect(text(page, TYPED.photo)).toBeVisible();
  await say(page, TYPED.message);
  await field(page, 'Message').fill(TYPED.draft);

  await follow(page, '/tickets/new');
  await page.getByRole('radio', { name: 'IT', exact: true }).click();
  await field(page, 'Subject').fill(TYPED.ticket);
  await button(page, 'Send ticket').click();
  await field(page, 'Write a reply').fill(TYPED.comment);
  await button(page, 'Send reply').click();
  await expect(field(page, 'Write a reply')).toHaveValue('');

  await follow(page, paths.lesson);
  await button(page, 'Show the answer').click();
  await button(page, 'Known').click();

  await expect
    .poll(async () => [...new Set(await unsentKinds(page))])
    .toEqual([
      'chatRead',
      'comment',
      'inboxRead',
      'learning.progress',
      'learning.review',
      'message',
      'receipt',
      'ticket',
    ]);
}

test('freeze what this release stores', async ({ backend: { db }, device }) => {
  const franchise = await addWholeFranchise();
  await importPeople(await device(franchise.admin, { path: '/people/import' }));
  const { paths, seenBefore, expected } = await storyOf(franchise);

  const page = await device(franchise.member);
  await expectScreens(page, seenBefore);
  await follow(page, '/profile');
  await darkTheme(page).click();
  await workOffline(page, paths);
  await expectServerIdle(db);

  const version = { device: await exportStorage(page), firestore: await exportDocuments(db), expected };
  expect(OF_THIS_MACHINE.exec(JSON.stringify(version))?.[0]).toBeUndefined();
  writeVersion(process.env.FREEZE_AS, version);
});
