import { storeMessages } from '../../dev/chat-messages';
import { addReleased } from '../../dev/manuals';
import { publish } from '../../dev/news';
import { addPair, chatRow, clocks, deleteFromMenu, messages, say, shownTexts } from './support/chat';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, expectConsoleError, signIn, tab, test, text } from './support/test';

const outboxOf = (page) =>
  page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes(':outbox:')));

test('@check-6 messages written offline survive a restart, and arrive once and in order', async ({
  backend,
  device,
}) => {
  const { mia, jonas, path, stored } = await addPair(backend);
  const [hers, his] = [await device(mia, { path }), await device(jonas, { path })];
  const all = ['Delivery is late', 'one', 'two', 'three'];
  await expect(text(hers, 'No messages yet')).toBeVisible();

  await goOffline(hers);
  for (const content of all) await say(hers, content);
  await expect(clocks(hers)).toHaveCount(4);
  await hers.reload();
  await expectOffline(hers);
  await expect(clocks(hers)).toHaveCount(4);
  await expect.poll(() => shownTexts(hers)).toEqual(all);
  await say(hers, 'Never mind');
  await button(messages(hers).filter({ hasText: 'Never mind' }), 'Message options').click();
  await deleteFromMenu(hers);
  await inspect(hers, 'chat-offline');

  let failures = 0;
  await hers.route(/Write\/channel/, (route) =>
    route.request().postData()?.includes('%22one%22') && failures++ === 0 ? route.abort() : route.fallback(),
  );
  await goOnline(hers);
  await expect(clocks(hers)).toHaveCount(0);
  for (const page of [hers, his]) await expect.poll(() => shownTexts(page)).toEqual(all);
  expect((await stored()).map((message) => message.get('text'))).toEqual(all);
  expect(failures).toBeGreaterThan(1);
  await expect.poll(() => outboxOf(hers)).toEqual([]);
  await expect(hers.getByRole('alert')).toHaveCount(0);
});

test('a chat that was read offline stays read after a restart', async ({ backend, device }) => {
  const { mia, jonas, conversationId, path } = await addPair(backend);
  const mark = backend.db.doc(`chatReads/${conversationId}_${mia.id}`);
  const readUpTo = async () => (await mark.get()).get('lastReadAt')?.toMillis();
  const at = Date.now();
  await storeMessages(backend, conversationId, [{ senderId: jonas.id, text: 'The oven is on', at }]);

  // The device holds the message, and it is unread, as when it arrives while the app is in the background.
  const page = await device(mia, { path });
  await expect.poll(readUpTo).toBe(at);
  await button(page, 'Back').click();
  await tab(page, 'Chat').click();
  await mark.update({ lastReadAt: new Date(0) });
  await expect(tab(page, 'Chat')).toHaveAccessibleName('Chat, 1 waiting');

  await goOffline(page);
  await chatRow(page, 'Jonas Müller').click();
  await expect.poll(() => outboxOf(page)).toHaveLength(1);
  await page.goto('/chat');
  await expect(chatRow(page, 'Jonas Müller')).toHaveAccessibleName(/The oven is on [\d:]+$/);
  await goOnline(page);
  await expect.poll(readUpTo).toBe(at);
});

test('a resend after a lost acknowledgement changes nothing, and revives no deleted message', async ({
  backend,
  device,
}) => {
  const { mia, jonas, conversationId, path, stored } = await addPair(backend);
  await backend.db
    .doc(`devices/phone_${jonas.id}`)
    .set({ userId: jonas.id, pushToken: 'his', platform: 'ios', updatedAt: new Date() });
  const [hers, his] = [await device(mia, { path }), await device(jonas, { path: '/chat' })];
  const pushedAt = async () =>
    (await backend.db.doc(`inbox/chat-${conversationId}_${jonas.id}`).get()).get('pushedAt.his');
  const versions = async () => (await stored()).map(({ id, updateTime }) => [id, updateTime]);

  await expect(text(hers, 'No messages yet')).toBeVisible();
  await goOffline(hers);
  await say(hers, 'The key is in the safe');
  const unacknowledged = await outboxOf(hers);
  expect(unacknowledged).toHaveLength(1);
  await goOnline(hers);
  await expect(clocks(hers)).toHaveCount(0);
  await expect.poll(pushedAt).toBeDefined();

  /** Restarts the app as it would be had the server's answer never come. */
  async function expectResendToChangeNothing() {
    const before = [await versions(), await pushedAt()];
    await hers.evaluate(([item]) => localStorage.setItem(...item), unacknowledged);
    await hers.reload();
    await expect.poll(() => outboxOf(hers)).toEqual([]);
    await expect(messages(hers)).toHaveCount(1);
    expect(await hers.getByRole('alert').count()).toBe(0);
    expect([await versions(), await pushedAt()]).toEqual(before);
  }
  await expectResendToChangeNothing();
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/safe.*1 unread/);

  await button(hers, 'Message options').click();
  await deleteFromMenu(hers);
  await expectResendToChangeNothing();
  expect(await shownTexts(hers)).toEqual(['This message was deleted']);
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/This message was deleted [\d:]+$/);

  // The connection seems fine, so Firestore is handed the write, and holds on to it.
  expectConsoleError(hers, /net::ERR_FAILED/);
  await hers.route(/Write\/channel/, (route) => route.abort());
  await say(hers, 'The code is 1234');
  await button(hers, 'Message options').click();
  await deleteFromMenu(hers);
  await expect(messages(hers)).toHaveCount(1);
  await hers.unrouteAll();
  await expect.poll(async () => (await stored()).map((message) => message.get('text'))).toEqual(['', '']);
});

test('after signing out with an unsent message, a guest finds nothing on the phone and sends nothing', async ({
  backend,
  device,
}) => {
  const { mia, path, stored } = await addPair(backend);
  const [editor, guest] = [
    await backend.addPerson({ roles: ['editor'] }),
    await backend.addPerson({ roles: ['guest'] }),
  ];
  const secrets = ['Staff bonus', 'Safe combination', 'I will be late'];
  await publish(backend, editor, { postId: 'bonus', title: secrets[0] });
  const { manualId } = await addReleased(backend, editor, { title: secrets[1], body: 'Left, right.' });

  const page = await device(mia, { path: '/news' });
  const held = async () => {
    const storage = await page.evaluate(() => JSON.stringify(localStorage));
    return secrets.filter((secret) => storage.includes(secret));
  };
  await expect(text(page, secrets[0])).toBeVisible();
  await page.goto(`/manuals/${manualId}`);
  await expect(text(page, 'Left, right.')).toBeVisible();
  await page.goto(path);
  await expect(text(page, 'No messages yet')).toBeVisible();
  const devices = async () =>
    (await backend.db.collection('devices').get()).docs.map((saved) => saved.data());
  await expect.poll(devices).toMatchObject([{ userId: mia.id }]);
  const [{ pushToken }] = await devices();
  await goOffline(page);
  await say(page, secrets[2]);
  expect(await held()).toEqual(secrets);

  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(text(page, '1 item has not been sent yet and will be lost.')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await goOnline(page);
  await signIn(page, guest);
  await tab(page, 'News').click();
  await expect(text(page, 'No news yet')).toBeVisible();
  await expect.poll(devices).toMatchObject([{ userId: guest.id, pushToken }]);

  await goOffline(page);
  for (const address of ['/news/bonus', `/manuals/${manualId}`, path]) {
    await page.goto(address);
    await expectOffline(page);
    await expect(page.getByText(new RegExp(secrets.join('|')))).toHaveCount(0);
  }
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(
    new RegExp([...secrets, manualId, mia.id].join('|')),
  );
  expect(await stored()).toEqual([]);
});
