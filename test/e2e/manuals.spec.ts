import sharp from 'sharp';

import { versionId } from '@domain/manuals/manual';

import { addCategory, addDraft, addReleased } from '../../dev/manuals';
import { addManuals } from '../../dev/sample/manuals';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import {
  button,
  expect,
  expectConsoleError,
  field,
  LAPTOP,
  signIn,
  signOut,
  tab,
  test,
  text,
} from './support/test';

const row = (page, name) => page.getByRole('button', { name });
const dialog = (page) => page.getByRole('dialog').last();
const search = (page, words) => field(page, 'Search the manuals').fill(words);

const expectDrawn = (page, description) =>
  expect
    .poll(() => page.getByAltText(description).evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);

/** The names and contents of everything that the app has stored in the browser. */
const stored = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('an editor writes a manual and releases version 2; members see only that one @check-9', async ({
  backend,
  device,
}) => {
  const [editor, member] = [await backend.addPerson({ roles: ['editor'] }), await backend.addPerson()];
  const [desk, phone] = await Promise.all([
    device(editor, { path: '/knowledge', viewport: LAPTOP }),
    device(member, { path: '/knowledge' }),
  ]);

  await button(desk, 'New manual').click();
  await button(desk, 'Save draft').click();
  await expect(text(desk, 'This is required.')).toHaveCount(2);
  await field(desk, 'Title').fill('The cold chain');
  await button(desk, 'New category').click();
  await field(desk, 'Name').fill('Food safety');
  await button(dialog(desk), 'Save').click();
  await expect(button(desk, 'Category: Food safety')).toBeVisible();
  await field(desk, 'Text').fill('## Deliveries\n\nRefuse cream above seven degrees.');
  await inspect(desk, 'manuals-editor');

  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await desk.route(/\/files\b/, (route) => held.then(() => route.fallback()));
  const chooser = desk.waitForEvent('filechooser');
  await button(desk, 'Insert an image').click();
  const picture = sharp({ create: { width: 300, height: 90, channels: 3, background: '#cf9652' } });
  await (
    await chooser
  ).setFiles({ name: 'Thermometer.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() });
  await expect(text(desk, 'Thermometer.png')).toBeVisible();
  await button(desk, 'Save draft').click();
  await expect(text(desk, 'An image is not uploaded yet')).toBeVisible();
  letThrough();
  await expect(field(desk, 'Text')).toHaveValue(/!\[Thermometer\]/);
  await button(desk, 'Save draft').click();
  await expect(text(desk, 'Draft of version 1')).toBeVisible();
  await inspect(desk, 'manuals-draft');
  await expect(text(phone, 'No manuals yet')).toBeVisible();
  await button(desk, 'Release').click();
  await button(dialog(desk), 'Release').click();
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await expect(text(desk, 'Version 1 released')).toBeVisible();
  await expect(button(phone, 'Food safety, 1 manual')).toBeVisible();
  await row(phone, 'The cold chain').click();
  await expectDrawn(phone, 'Thermometer');

  await button(desk, 'New version').click();
  await field(desk, 'Text').fill('## Deliveries\n\nRefuse cream above four degrees.');
  await button(desk, 'Save draft').click();
  await button(desk, 'Release').click();
  await expect(text(phone, 'Refuse cream above seven degrees.')).toBeVisible();
  await field(desk, 'Change note').fill('Cream must be colder.');
  await desk.getByRole('switch', { name: 'Ask for confirmation' }).click();
  await inspect(desk, 'manuals-release');
  await button(dialog(desk), 'Release').click();

  await expect(text(phone, 'Refuse cream above four degrees.')).toBeVisible();
  await expect(text(phone, 'Version 2')).toBeVisible();
  await expect(text(phone, 'Cream must be colder.')).toBeVisible();
  await button(phone, 'Show the differences').click();
  await expect(phone.getByRole('deletion')).toHaveText('seven');
  await expect(button(phone, 'New version')).toBeHidden();
  await button(phone, 'Back').click();
  await expect(row(phone, /^The cold chain/)).toHaveText([/Version 2/]);
  await search(phone, 'seven');
  await expect(text(phone, 'Nothing found')).toBeVisible();
  const [post] = (await backend.db.collection('news').get()).docs;
  expect(post.data()).toMatchObject({ title: 'Updated manual: The cold chain', requiresReceipt: true });

  await button(desk, 'Version history').click();
  await expect(row(desk, /^The cold chain/)).toHaveText([/Version 2Released/, /Version 1, withdrawn/]);
  await inspect(desk, 'manuals-history');
});

test('manuals that were never opened are read and searched after a restart offline, and leave with their reader', async ({
  backend,
  device,
}) => {
  const [editor, member] = [await backend.addPerson({ roles: ['editor'] }), await backend.addPerson()];
  await addManuals({ backend, editor, daysAgo: () => undefined });
  const chapters = Array.from(
    { length: 60 },
    (_, at) =>
      `## Kapitel ${at}\n\n${at === 41 ? 'Der Tresorschlüssel liegt bereit. ' : ''}${'Ein Satz zum Füllen. '.repeat(10 + (at % 7) * 15)}`,
  );
  const cafe = await addReleased(backend, editor, { title: 'Café Öffnung', body: chapters.join('\n\n') });
  await addDraft(backend, editor, { title: 'Entwurf', body: 'Kühlraumreinigung' });

  const page = await device(member);
  await expect(
    row(page.getByRole('region', { name: 'Recently released manuals' }), 'Café Öffnung'),
  ).toBeVisible();
  // Images come last.
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('"pinned":true');
  await goOffline(page);
  await page.reload();
  await tab(page, 'Knowledge').click();
  await expectOffline(page);
  await expect(button(page, 'Food safety, 3 manuals')).toBeVisible();
  await inspect(page, 'manuals-tree');

  await row(page, 'The cold chain').click();
  await expectDrawn(page, 'Shelves from top');
  await inspect(page, 'manuals-reader');
  await button(page, 'Back').click();

  for (const words of ['café', 'cafe', 'ÖFFNUNG', 'o\u0308ffnung']) {
    await search(page, words);
    await expect(row(page, 'Café Öffnung').locator('[role=mark]')).toHaveText(
      words.startsWith('c') ? 'Café' : 'Öffnung',
    );
  }
  await search(page, 'tresorschluessel');
  await row(page, 'Kapitel 41').click();
  await expect(page.getByRole('heading', { name: 'Kapitel 41' })).toBeInViewport();
  await expect(page.locator('[role=mark]:visible')).toBeInViewport();
  await button(page, 'Contents').first().click();
  await button(dialog(page), 'Kapitel 17').click();
  await expect(page.getByRole('heading', { name: 'Kapitel 17' })).toBeInViewport();
  await button(page, 'Back').click();

  await search(page, 'reinigung');
  await expect(row(page, 'Kühlraumreinigung')).toHaveText([/^Reinigungsplan/]);
  await goOnline(page);
  await expect(text(page, '1 result')).toBeVisible();
  await search(page, 'tresor');
  await expect(row(page, 'Café Öffnung')).toBeVisible();
  await backend.call(editor, 'manuals.withdraw', cafe);
  await expect(text(page, 'Nothing found')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Tresorschlüssel');

  expect(await stored(page)).toContain('Kühlraumreinigung');
  await signOut(page);
  await signIn(page, await backend.addPerson({ roles: ['guest'] }));
  await expect(tab(page, 'Profile')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expectOffline(page);
  await expect(tab(page, 'Knowledge')).toBeHidden();
  expect(await stored(page)).not.toMatch(/Kühlraumreinigung|Reinigungsplan|\/files\//);
});

test('a damaged copy is fetched again, and then reads offline', async ({ backend, device }) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const till = await addReleased(backend, editor, { title: 'Till', body: 'Count the float daily.' });
  const oven = await addReleased(backend, editor, { title: 'Oven', body: 'Wipe the door daily.' });
  const page = await device(await backend.addPerson(), { path: '/knowledge' });
  async function expectBothFound() {
    await search(page, 'daily');
    await expect(text(page, '2 results')).toBeVisible();
  }
  await expectBothFound();

  await page.evaluate(
    async ([head, body]) => {
      localStorage.setItem(
        Object.keys(localStorage).find((key) => key.endsWith(head)),
        '{"cut off',
      );
      const opening = indexedDB.open('branchline');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const change = opening.result.transaction('account', 'readwrite');
      change.objectStore('account').put('{"cut off', body);
      await new Promise((resolve) => (change.oncomplete = resolve));
    },
    [`manual-head:${versionId(till)}`, `manual:${versionId(oven)}`],
  );
  await page.reload();
  await expectBothFound();
  expect(await stored(page)).not.toContain('cut off');
  await goOffline(page);
  await page.reload();
  await expectBothFound();
});

test('unsaved text survives a closed app, and a stale copy never saves over a newer one unasked', async ({
  backend,
  device,
}) => {
  const [editor, colleague] = [
    await backend.addPerson({ roles: ['editor'] }),
    await backend.addPerson({ roles: ['editor'] }),
  ];
  const draft = await addDraft(backend, editor, { title: 'Closing', body: 'Lock the door.' });
  const version = (number) => backend.db.doc(`manuals/${versionId({ ...draft, version: number })}`);
  const page = await device(editor, { path: '/manuals/drafts' });
  page.on('dialog', (leaving) => leaving.accept());
  await expect(row(page, 'Closing')).toBeVisible();
  await inspect(page, 'manuals-drafts');
  await row(page, 'Closing').click();
  await button(page, 'Edit').click();
  await field(page, 'Text').fill('Lock the door twice.');
  await expect.poll(() => stored(page)).toContain('Lock the door twice.');

  await version(1).update({ body: 'Lock the gate.', saveId: 'on-another-device' });
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue('Lock the door twice.');
  await expect(text(page, 'This draft was saved somewhere else')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(text(page, 'Not saved yet')).toBeVisible();
  await inspect(page, 'manuals-conflict');
  expect((await version(1).get()).get('body')).toBe('Lock the gate.');

  await backend.call(colleague, 'manuals.takeOver', draft);
  await expect(text(page, 'A colleague has taken this draft over.')).toBeVisible();
  await backend.call(colleague, 'manuals.release', draft);
  await button(page, 'Continue in a new draft').click();
  await button(page, 'Keep my text').click();
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft of version 2')).toBeVisible();
  expect((await version(2).get()).get('body')).toBe('Lock the door twice.');
  await expect.poll(() => stored(page)).not.toContain('knownSaves');

  await button(page, 'Discard draft').click();
  await button(dialog(page), 'Discard draft').click();
  await row(page, 'Closing').click();
  await button(page, 'Withdraw').click();
  await button(dialog(page), 'Withdraw').click();
  await expect(text(page, 'Version 1, withdrawn')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Drafts').click();
  await tab(page, 'Withdrawn').click();
  await expect(row(page, 'Closing')).toBeVisible();
});

test('an editor reorders, moves, renames and deletes categories', async ({ backend, device }) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const long = 'Lebensmittelsicherheitsmanagement';
  for (const name of [long, 'Shop', 'Oven', 'Safety']) await addCategory(backend, editor, name);
  const page = await device(editor, { path: '/knowledge' });
  expectConsoleError(page, /status of 400.*command/);
  const names = text(page, /^(Shop|Ovens?|Safety)$/);
  await expect(text(page, 'No manuals yet')).toBeVisible();
  await inspect(page, 'manuals-empty');
  await button(page, 'Categories').click();
  await button(page, 'Edit Oven').click();
  await field(page, 'Name').fill('Ovens');
  await button(page, 'Inside: Top level').click();
  await page.getByRole('radio', { name: 'Shop' }).click();
  await button(page, 'Save').click();
  await button(page, 'Move Safety up').click();
  await expect(names).toHaveText(['Safety', 'Shop', 'Ovens']);
  await expect(button(page, `Edit ${long}`)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'manuals-categories');

  for (const name of ['Safety', 'Shop']) {
    await button(page, `Edit ${name}`).click();
    await button(page, 'Delete category').click();
    await button(page, 'Delete').click();
  }
  await expect(text(page, 'This category still holds')).toBeVisible();
  await expect(names).toHaveText(['Shop', 'Ovens']);
});
