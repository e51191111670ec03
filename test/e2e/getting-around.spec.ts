import { notify } from '@server/notifications/notify';

import { button, expect, field, LAPTOP, PHONE, tab, test, text } from './support/test';

const row = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('the first admin is led through setting up, by keyboard', async ({ backend, device }) => {
  const page = await device(await backend.addPerson({ roles: ['admin'] }));
  const dialogs = page.getByRole('dialog');

  await row(page, 'Add your locations').press('Enter');
  await expect(heading(page, 'Locations')).toBeFocused();
  await button(page, 'Add location').press('Enter');
  await expect(field(dialogs, 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add location')).toBeFocused();
  await page.keyboard.press('Enter');
  await field(dialogs, 'Name').fill('Altona');
  await page.keyboard.press('Enter');
  await expect(dialogs).toHaveCount(0);
  await page.goBack();
  await expect(row(page, 'Done Add your locations')).toBeFocused();

  await row(page, 'Name an editor').press('Enter');
  await button(page, 'Edit').press('Enter');
  for (const name of ['Editor', 'Support agent']) await page.getByRole('checkbox', { name }).press('Space');
  await button(page, 'Save').press('Enter');
  await expect(dialogs).toHaveCount(0);
  await button(page, 'Back').press('Enter');
  await expect(row(page, 'Done Name an editor')).toBeVisible();

  await backend.addPerson();
  await expect(heading(page, 'First steps')).toBeHidden();

  await page.setViewportSize(LAPTOP);
  await page.getByRole('link', { name: 'People' }).press('Enter');
  await expect(heading(page, 'People')).toBeFocused();
  await expect(page.getByRole('link', { name: 'People' })).toHaveAttribute('aria-current', 'page');

  // More rows than a list draws at once, so that it reuses their elements.
  const names = Array.from({ length: 40 }, (_, index) => `Shop ${index + 10}`);
  const entries = Object.fromEntries(names.map((name, index) => [`shop${index}`, { name, region: '' }]));
  await backend.db.doc('catalogue/locations').update({ entries });
  await page.getByRole('link', { name: 'Locations', exact: true }).press('Enter');
  await row(page, names[0]).focus();
  for (const name of names.slice(1)) {
    await expect(row(page, name)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(page, name)).toBeFocused();
  }

  await tab(page, 'Home').press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Profile')).toBeFocused();
  await page.getByRole('radio', { name: 'Light' }).press('ArrowRight');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('Back and Forward retrace every step, and ask before a changed sheet is lost', async ({
  backend,
  device,
}) => {
  const page = await device(await backend.addPerson({ roles: ['agent', 'admin'] }), { viewport: LAPTOP });
  const dialogs = page.getByRole('dialog');
  async function expectAt([title, path]) {
    await expect(page.getByRole('heading', { name: title, exact: true, level: 1 })).toBeVisible();
    await expect(page).toHaveURL(path);
  }
  const places = [
    ['Home', '/'],
    ['Ticket queue', '/tickets', tab(page, 'Tickets')],
    ['People', '/people', page.getByRole('link', { name: 'People' })],
    ['Home', '/', tab(page, 'Home')],
    ['Ticket queue', '/tickets', tab(page, 'Tickets')],
  ];
  for (const place of places.slice(1)) {
    await place[2].click();
    await expectAt(place);
  }
  await button(page, 'Filters').click();
  await expect(dialogs).toBeVisible();
  for (const place of places.toReversed().slice(1)) {
    await page.goBack();
    await expectAt(place);
    await expect(dialogs).toHaveCount(0);
  }
  for (const place of places.slice(1)) {
    await page.goForward();
    await expectAt(place);
  }

  const locations = ['Locations', '/people/locations'];
  await page.getByRole('link', { name: 'Locations', exact: true }).click();
  await expectAt(locations);
  await page.reload();
  await button(page, 'Add location').click();
  await field(dialogs, 'Name').fill('Altona');
  await page.goBack();
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();
  await expectAt(locations);
  await expect(field(dialogs, 'Name')).toHaveValue('Altona');
});

test('a double tap, the browser’s Back and a resized window lose nothing', async ({ backend, device }) => {
  const person = await backend.addPerson();
  const page = await device(person);
  await tab(page, 'Tickets').click();

  // The form's green button appears where the floating one was.
  await button(page, 'New ticket').click();
  await button(page, 'Cancel').click();
  await button(page, 'New ticket').dblclick();
  await field(page, 'Description').fill('Since six this morning.');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.goBack();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(page).toHaveURL(/tickets\/new$/);
  await page.getByRole('radio', { name: 'IT', exact: true }).click();
  await field(page, 'Subject').fill('The oven stays cold');
  await button(page, 'Send ticket').dblclick();
  await expect(field(page, 'Write a reply')).toBeVisible();

  async function resizeToAndFro() {
    for (const viewport of [LAPTOP, PHONE, LAPTOP, PHONE]) {
      await page.setViewportSize(viewport);
      await expect(page).toHaveURL(viewport === LAPTOP ? /tickets\?open=/ : /tickets\/[\w-]{36}$/);
      await expect(text(page, 'Since six this morning.')).toBeVisible();
    }
  }
  await resizeToAndFro();
  await page.goBack();
  await expect(row(page, 'The oven stays cold')).toHaveCount(1);
  await page.goto('/');
  await row(page, 'The oven stays cold').click();
  await resizeToAndFro();
  await page.reload();
  await expect(field(page, 'Write a reply')).toBeVisible();
  await row(page, /^Notifications/).click();
  await page.setViewportSize(LAPTOP);
  await expect(page.getByRole('navigation')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/tickets\?open=/);
  await row(page, /^Notifications/).click();
  await page.setViewportSize(PHONE);
  await expect(page.getByRole('navigation')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/tickets\/[\w-]{36}$/);
  await expect(field(page, 'Write a reply')).toBeVisible();
  const path = new URL(page.url()).pathname;
  await page.goBack();

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // A ticket that opens beside its list closes the inbox, and Back brings that back.
  await notify(
    backend.ctx,
    { key: 'k', kind: 'tickets.resolve', subject: 'Warm again', actorId: null, path },
    [person.id],
  );
  await page.setViewportSize(LAPTOP);
  await page.goto('/');
  await row(page, /^Notifications/).click();
  await row(page.getByRole('main'), 'Warm again').click();
  await expect(page).toHaveURL(/tickets\?open=/);
  await page.goBack();
  await expect(heading(page, 'Notifications')).toBeVisible();
});
