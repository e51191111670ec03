import { readdirSync, readFileSync } from 'node:fs';

import { DAY } from '@domain/common/fields';

import { audienceOf, fannedOut, publish } from '../../dev/news';
import { addSampleFranchise } from '../../dev/sample';
import { addNews } from '../../dev/sample/news';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, field, tab, test, text } from './support/test';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** A list draws only the rows in view, so this scrolls until it has drawn the one with these words. */
async function scrollTo(page, words) {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(text(page, words)).toBeVisible({ timeout: 500 });
  }).toPass();
  return text(page, words);
}

test('a required post is pushed, and counts as read only once confirmed @check-2 @check-3', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const member = await backend.addPerson({ displayName: 'Mia Sample' });
  await backend.addCrowd([{}]);
  const [desk, phone] = await Promise.all([
    device(editor, { path: '/news' }),
    device(member, { path: '/news' }),
  ]);
  await expect(text(phone, 'No news yet')).toBeVisible();
  await expect.poll(async () => (await backend.db.collection('devices').get()).size).toBe(2);

  await button(desk, 'New post').click();
  await field(desk, 'Title').fill('Wash hands');
  await field(desk, 'Text').fill('Before **every** shift.');
  await button(desk, 'Next').click();
  await desk.getByRole('switch', { name: 'All staff' }).click();
  await desk.getByRole('checkbox', { name: 'Members' }).click();
  await expect(text(desk, 'Reaches 2 people today.')).toBeVisible();
  await desk.getByRole('switch', { name: 'Require a read receipt' }).click();
  await button(desk, 'Next').click();
  await expect(text(desk, 'Before every shift.')).toBeVisible();
  await button(desk, 'Publish').click();
  await button(desk.getByRole('dialog'), 'Publish').click();

  await expect(phone.getByRole('alert')).toContainText('Wash hands');
  await expect(text(phone, 'Read required')).toBeVisible();
  await expect(tab(phone, 'News, 1 waiting')).toBeVisible();
  await phone.getByRole('button', { name: /Wash hands/ }).click();
  await expect(button(phone, 'Confirm read')).toBeVisible();
  await button(desk, 'Readers 0/2').click();
  await expect(text(desk, /^0\/2$/).first()).toBeVisible();

  await button(phone, 'Confirm read').click();
  const proof = text(phone, /^Confirmed on \d/);
  await expect(proof).toBeVisible();
  await expect(text(desk, /^1\/2$/).first()).toBeVisible();
  await desk.getByRole('button', { name: /^No location/ }).click();
  await desk.getByRole('tab', { name: /^Confirmed/ }).click();
  await expect(text(desk, 'Mia Sample')).toBeVisible();
  await expect(
    text(desk, (await proof.innerText()).replace('Confirmed', 'Confirmed version 1')),
  ).toBeVisible();
});

/** Every address that an area declares, so that a new screen is checked without being listed here. */
function addressesClosedToGuests() {
  const open = ['news', 'inbox', 'profile', 'profile/deletion', 'search'];
  const folder = 'src/navigation/areas';
  return readdirSync(folder)
    .flatMap((file) => [...readFileSync(`${folder}/${file}`, 'utf8').matchAll(/path: '([^/'][^']*)'/g)])
    .map(([, path]) => path)
    .filter((path) => !open.includes(path));
}

test('a guest sees only guest posts, and no other address opens anything @check-4', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor'], displayName: 'Elias Sample' });
  const guest = await backend.addPerson({ roles: ['guest'], locationId: 'north' });
  await publish(backend, editor, { title: 'Open day', audience: audienceOf({ guests: true }) });
  const staffPost = await publish(backend, editor, {
    title: 'Margins',
    audience: audienceOf({ roles: ['member'], locationIds: ['north'] }),
  });

  const page = await device(guest, { path: '/news' });
  await expect(text(page, 'Open day')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'News', 'Profile']);
  await expect(page.locator('body')).not.toContainText(/Margins|Elias/);

  const follow = (path) =>
    page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  const addresses = addressesClosedToGuests();
  expect(addresses).toContain('news/:postId');
  for (const address of addresses) {
    await follow('/inbox');
    await expect(page.getByRole('heading', { name: 'Notifications', exact: true })).toBeVisible();
    await follow(`/${address.replace(/:\w+\??/g, staffPost)}`);
    // A tab that the guest lacks leads Home.
    await expect(page.getByRole('heading', { name: /^(Not available|Good \w+, )/ }), address).toBeVisible();
  }
  expect(await stored(page)).not.toMatch(/Margins|Elias/);
});

test('news is read and confirmed offline, across restarts, and leaves the device when archived', async ({
  backend,
  device,
}) => {
  const [editor, member] = [await backend.addPerson({ roles: ['editor'] }), await backend.addPerson()];
  const wording = (batch) => `${'Check the cold room. '.repeat(250)}\n\nRemove batch ${batch} today.`;
  const postId = await publish(backend, editor, {
    title: 'Recall',
    body: wording(41),
    requiresReceipt: true,
    confirmBy: Date.now() + DAY,
  });
  await fannedOut(backend);
  const page = await device(member);
  await expect.poll(() => stored(page)).toContain('Remove batch 41');

  await goOffline(page);
  await page.reload();
  await page.getByRole('region', { name: 'Required reading' }).getByText('Recall').click();
  await expectOffline(page);
  await expect(text(page, 'Remove batch 41 today.')).toBeVisible();
  await expect(text(page, /^Confirm by /)).toBeVisible();
  await button(page, 'Confirm read').click();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();

  await backend.call(editor, 'news.correct', { postId, revision: 1, body: wording(42), askAgain: true });
  await goOnline(page);
  const confirmed = async () =>
    Object.keys((await backend.db.doc(`receipts/${postId}_${member.id}`).get()).get('confirmations') ?? {});
  await expect.poll(confirmed).toEqual(['1']);
  await expect(page.getByRole('deletion')).toHaveText('41');
  await expect(page.getByRole('insertion')).toHaveText('42');
  await button(page, 'Confirm read').click();
  await expect.poll(confirmed).toEqual(['1', '2']);

  await button(page, 'Back').click();
  await backend.call(editor, 'news.archive', { postId });
  await expect(text(page, 'No news yet')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('cold room');

  await test.step('every owed post is there, however many, and so is one that was scrolled to', async () => {
    await goOffline(page);
    const hours = await publish(backend, editor, { title: 'Hours', body: 'We open at six.' });
    const menu = await publish(backend, editor, { title: 'Menu', body: 'Rye is back.' });
    await publish(backend, editor, { title: 'Oldest rule', body: wording(7), requiresReceipt: true });
    for (let count = 0; count < 12; count++) await publish(backend, editor, { requiresReceipt: true });
    await fannedOut(backend);
    await goOnline(page);
    await expect.poll(() => stored(page)).toContain('Remove batch 7');
    expect(await stored(page)).not.toContain('We open at six.');
    await scrollTo(page, 'We open at six.');
    await expect.poll(() => stored(page)).toContain('We open at six.');

    await goOffline(page);
    await page.reload();
    await page.getByRole('tab', { name: 'To confirm (13)' }).click();
    await (await scrollTo(page, 'Oldest rule')).click();
    await expect(text(page, 'Remove batch 7 today.')).toBeVisible();
    await button(page, 'Confirm read').click();
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'To confirm (12)' })).toBeVisible();
    await tab(page, 'All').click();
    await scrollTo(page, 'We open at six.');

    await page.goto('/profile');
    await backend.call(editor, 'news.archive', { postId: menu });
    await backend.call(editor, 'news.correct', {
      postId: hours,
      revision: 1,
      body: 'At five.',
      askAgain: false,
    });
    await goOnline(page);
    await expect.poll(() => stored(page)).toContain('At five.');
    await expect.poll(() => stored(page)).not.toContain('Rye is back.');
  });
});

test('the sample members see what changed in the recall, whether or not they had confirmed it', async ({
  device,
}) => {
  const people = await addSampleFranchise([addNews]);
  const page = await device(people.member);
  await expect(text(page, 'Recall: sesame from Nordsaat')).toBeVisible();
  await inspect(page, 'news-home');
  await button(page, 'View all: Required reading').click();
  await expect(page).toHaveURL('/news?show=owed');
  await tab(page, 'All').click();
  await expect(text(page, 'Confirmed')).toBeVisible();
  await inspect(page, 'news-list');

  await text(page, 'Three new loaves').click();
  await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
  await inspect(page, 'news-post');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Recall/ }).click();
  await expect(page.getByRole('insertion').last()).toContainText('L-2211');
  await inspect(page, 'news-asked-again');
  await button(page, 'Confirm read').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'News')).toHaveAccessibleName('News');

  const other = await device(people.secondMember);
  await text(other, 'Recall: sesame from Nordsaat').click();
  await expect(text(other, 'This post has been corrected since you received it.')).toBeVisible();
  await expect(text(other, /batch → batches/)).toBeVisible();
});
