import { DAY } from '@domain/common/fields';

import { storeMessages } from '../../dev/chat-messages';
import { publishCourse } from '../../dev/courses';
import { ports } from '../../dev/emulator-env';
import { addReleased } from '../../dev/manuals';
import { audienceOf, fannedOut, publish } from '../../dev/news';
import { hygiene } from '../../dev/sample/course-texts';
import { addPair, chatRow, clocks, messages, say, shownTexts } from './support/chat';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, expectConsoleError, field, signIn, signOut, tab, test, text } from './support/test';

/** Mia and Jonas with their chat, and a required post, a manual and a course to mirror. */
async function addShop(backend) {
  const pair = await addPair(backend);
  const editor = await backend.addPerson({ roles: ['editor', 'admin'] });
  await publish(backend, editor, { postId: 'recall', title: 'Recall', requiresReceipt: true });
  await addReleased(backend, editor, { title: 'Opening the safe' });
  await publishCourse(backend, editor, 'hygiene', hygiene);
  await fannedOut(backend);
  return {
    ...pair,
    editor,
    sent: async () => (await pair.stored()).map((message) => message.get('text')),
    fieldOf: async (collection, name) =>
      (await backend.db.collection(collection).get()).docs.map((record) => record.get(name)),
  };
}

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const confirmed = (page) => text(page, /^Confirmed on \d/);

/** The mirror may free some room at any moment, so `atNextTap` leaves it no time to. */
const fillStorage = (page, { atNextTap = false } = {}) =>
  page.evaluate((later) => {
    function fill() {
      for (let size = 2 ** 23; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {
          // Half as much may still fit.
        }
      }
    }
    if (later) addEventListener('click', fill, { capture: true, once: true });
    else fill();
  }, atNextTap);

test('a full device still reads, says why it cannot send, and keeps what was typed', async ({
  backend,
  device,
}) => {
  const { mia, editor, path, sent, fieldOf } = await addShop(backend);
  const page = await device(mia, { path });
  const noRoom = text(page, /^This device has no storage left/);
  await expect(text(page, 'No messages yet')).toBeVisible();
  await goOffline(page);
  await say(page, 'Before');
  await fillStorage(page);
  await page.reload();
  await field(page, 'Message').fill('After');
  await field(page, 'Message').press('Enter');
  await expect(noRoom).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('After');
  await expect.poll(() => shownTexts(page)).toEqual(['Before']);

  await goOnline(page);
  await expect.poll(sent).toEqual(['Before']);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await field(page, 'Message').press('Enter');
  await expect.poll(sent).toEqual(['Before', 'After']);
  await expect.poll(() => stored(page)).not.toContain(':outbox:');

  await fillStorage(page);
  await addReleased(backend, editor, { manualId: 'oven', body: 'Preheat it.' });
  await page.goto('/manuals/oven');
  await expect(text(page, 'Preheat it.')).toBeVisible();
  await page.goto('/news/recall');
  await fillStorage(page, { atNextTap: true });
  await button(page, 'Confirm read').click();
  await expect(noRoom).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Confirm read').click();
  await expect.poll(() => fieldOf('receipts', 'userId')).toEqual([mia.id]);
  // The emulator can keep a document from a listener that opened just as it was created.
  await page.reload();
  await expect(confirmed(page)).toBeVisible();
});

test('damaged items cost only themselves, and the offline copy mends itself', async ({ backend, device }) => {
  const { mia, path, sent, fieldOf } = await addShop(backend);
  const page = await device(mia, { path });
  async function expectMirrored() {
    for (const content of ['Opening the safe', 'Recall', hygiene.description])
      await expect.poll(async () => (await stored(page)).includes(content), content).toBe(true);
  }
  await expectMirrored();
  await expect.poll(() => fieldOf('devices', 'userId')).toEqual([mia.id]);
  await goOffline(page);
  for (const content of ['Damaged', 'Whole']) await say(page, content);
  await backend.db.recursiveDelete(backend.db.collection('devices'));

  // Every other item is cut short, or is JSON of the wrong shape.
  await page.evaluate(() => {
    for (const [nth, key] of Object.keys(localStorage).sort().entries()) {
      const value = localStorage[key];
      if (key.startsWith('branchline:') && !value.includes('Whole'))
        localStorage[key] = nth % 2 ? value.slice(0, value.length / 2) : '{"id":7}';
    }
  });
  await page.reload();
  await goOnline(page);
  await expect(text(page, /^An unsent item on this device was damaged/)).toBeVisible();
  await expect.poll(sent).toEqual(['Whole']);
  await expect.poll(() => fieldOf('devices', 'userId')).toEqual([mia.id]);
  // A damaged course is noticed when it is opened.
  await page.goto('/courses/hygiene');
  await expectMirrored();
});

test('clocks a day fast and a day slow change neither order, unread counts nor proof, and Home says so', async ({
  backend,
  device,
}) => {
  const { mia, jonas, conversationId, sent, fieldOf } = await addShop(backend);
  const began = Date.now();
  async function deviceOff(person, error) {
    const page = await device(null, { path: '/chat' });
    await page.clock.setSystemTime(Date.now() + error);
    await signIn(page, person);
    await expect(tab(page, 'Chat')).toBeVisible();
    return page;
  }
  await storeMessages(backend, conversationId, [{ senderId: jonas.id, text: 'one', at: began }]);
  const [fast, slow] = await Promise.all([deviceOff(mia, DAY), deviceOff(jonas, -DAY)]);
  await chatRow(fast, 'Jonas').click();
  await say(fast, 'two');
  await expect(chatRow(slow, 'Mia')).toHaveAccessibleName(/two.*1 unread/);
  await button(fast, 'Back').click();
  await chatRow(slow, 'Mia').click();
  await say(slow, 'three');
  await expect(chatRow(fast, 'Jonas')).toHaveAccessibleName(/three.*1 unread/);
  await chatRow(fast, 'Jonas').click();
  expect(await sent()).toEqual(['one', 'two', 'three']);

  for (const page of [fast, slow]) {
    await expect.poll(() => shownTexts(page)).toEqual(await sent());
    await button(page, 'Back').click();
    await expect(tab(page, 'Chat$')).toBeVisible();
    await tab(page, 'Home').click();
    await expect(text(page, 'clock is wrong')).toBeVisible();
    await tab(page, 'News').click();
    await page.getByRole('button', { name: /Recall/ }).click();
    await button(page, 'Confirm read').click();
    await expect(confirmed(page)).toBeVisible();
  }
  const times = await fieldOf('receipts', 'readAt');
  expect(times.map((time) => time.toMillis() > began && time.toMillis() <= Date.now())).toEqual([true, true]);

  await button(fast, 'Back').click();
  await tab(fast, 'Home').click();
  await expect(text(fast, 'clock is wrong')).toBeVisible();
  await fast.clock.setSystemTime(Date.now());
  await fast.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(text(fast, 'clock is wrong')).toBeHidden();
});

test('two tabs send each message once, and one that slept through a change of person loses nothing', async ({
  backend,
  device,
}) => {
  const { mia, jonas, path, sent, fieldOf } = await addShop(backend);
  const first = await device(mia, { path });
  const second = await first.context().newPage();
  // A browser holds a frozen tab's events back until it wakes.
  await second.addInitScript(() =>
    addEventListener('storage', (event) => window.missed?.push(event) && event.stopImmediatePropagation()),
  );
  await second.goto(path);
  for (const page of [first, second]) await expect(text(page, 'No messages yet')).toBeVisible();
  await goOffline(first);
  const all = ['one', 'two', 'three'];
  for (const [nth, content] of all.entries()) await say(nth % 2 ? second : first, content);
  for (const page of [first, second]) await expect(clocks(page)).toHaveCount(3);
  await goOnline(first);
  for (const page of [first, second]) {
    await expect(clocks(page)).toHaveCount(0);
    await expect.poll(() => shownTexts(page)).toEqual(all);
    await expect(field(page, 'Message')).toHaveValue('');
  }

  await second.evaluate(() => (window.missed = []));
  await button(first, 'Back').click();
  await signOut(first);
  await signIn(first, jonas);
  await tab(first, 'Chat').click();
  await chatRow(first, 'Mia').click();
  await say(first, 'four');
  await expect.poll(sent).toEqual([...all, 'four']);
  await expect.poll(() => fieldOf('devices', 'userId')).toEqual([jonas.id]);
  await expect(clocks(first)).toHaveCount(0);
  await goOffline(first);
  await say(first, 'five');
  await first.close();

  await second.evaluate(() => {
    const keys = new Set(window.missed.map(({ key }) => key));
    window.missed = undefined;
    for (const key of keys)
      dispatchEvent(new StorageEvent('storage', { key, newValue: localStorage.getItem(key) }));
  });
  await expect(text(second, /^Good .*, Jonas/)).toBeVisible();
  await goOnline(second);
  await expect.poll(sent).toEqual([...all, 'four', 'five']);
  expect(await stored(second)).not.toContain(`:${mia.id}:`);
});

test('without the functions, chat goes on and a command says so; a move takes local news off the device', async ({
  backend,
  device,
}) => {
  const { mia, editor, path, sent } = await addShop(backend);
  const call = (name, input) => backend.call(editor, name, input);
  const { id: north } = await call('people.saveLocation', { name: 'North', region: '' });
  await call('people.update', { userId: mia.id, locationId: north });
  await publish(backend, editor, { postId: 'northern', audience: audienceOf({ locationIds: [north] }) });
  const page = await device(mia, { path });
  const functions = new RegExp(`:${ports.functions}/`);
  expectConsoleError(page, /net::ERR_CONNECTION_REFUSED/);
  await page.route(functions, (route) => route.abort('connectionrefused'));

  await say(page, 'Still here');
  await expect.poll(sent).toEqual(['Still here']);
  await expect(messages(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await button(page, 'Change name').click();
  await field(page, 'Name').fill('Mia Berg');
  await button(page, 'Save').click();
  await expect(text(page, /^The server is not answering/)).toBeVisible();
  await page.unroute(functions);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'Mia Berg')).toBeVisible();

  const mirrored = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes(':mirror:news'))
        .join(),
    );
  await expect.poll(mirrored).toContain('northern');
  await call('people.update', { userId: mia.id, locationId: null });
  await expect.poll(mirrored).not.toContain('northern');
  await expect.poll(mirrored).toContain('"feed"');
  await goOffline(page);
  await page.goto('/news');
  await expectOffline(page);
  await expect(page.getByRole('button', { name: /Recall/ })).toBeVisible();
});
