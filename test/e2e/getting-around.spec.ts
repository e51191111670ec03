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
  await expect(heading(page, 'People')).toBeVisible();
});

test('a double tap, the browser’s Back and a resized window lose nothing', async ({ backend, device }) => {
  const page = await device(await backend.addPerson());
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

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
