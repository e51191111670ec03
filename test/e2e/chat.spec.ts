import sharp from 'sharp';

import { storeMessages } from '../../dev/chat-messages';
import { addChat } from '../../dev/sample/chat';
import { addPeople } from '../../dev/sample/people';
import { addPair, chatRow, clocks, deleteFromMenu, messages, say, shownTexts } from './support/chat';
import { inspect } from './support/inspect';
import { goOffline, goOnline } from './support/network';
import { button, expect, expectConsoleError, field, LAPTOP, tab, test, text } from './support/test';

test('@check-5 a message appears on the other device, and the unread count follows it', async ({
  backend,
  device,
}) => {
  const mia = await backend.addPerson({ displayName: 'Mia Keller' });
  const jonas = await backend.addPerson({ displayName: 'Jonas Müller' });
  await backend.addCrowd([
    ...Array.from({ length: 30 }, (_, index) => ({ displayName: `Anna Müller ${index}` })),
    { displayName: 'Jo Müller, a guest', roles: ['guest'] },
    { displayName: 'Jo Müller, who left', status: 'disabled' },
  ]);
  const [hers, his] = [await device(mia, { path: '/chat' }), await device(jonas)];

  await expect(text(hers, 'No chats yet')).toBeVisible();
  await button(hers, 'New chat').click();
  await field(hers, 'Search by name').fill('mueller jo');
  await expect(hers.getByRole('button', { name: /Müller/ })).toHaveText([/Jonas Müller/]);
  await chatRow(hers, 'Jonas Müller').click();

  await say(hers, 'one');
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/one.*1 unread/);
  await tab(his, 'Chat').click();
  await say(hers, 'two');
  await say(hers, 'three');
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/three.*3 unread/);
  await messages(hers).getByText('two').click({ delay: 900 });
  await deleteFromMenu(hers);
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/three.*2 unread/);
  await expect(tab(his, 'Chat')).toHaveAccessibleName('Chat, 2 waiting');

  await chatRow(his, 'Mia Keller').click();
  await expect.poll(() => shownTexts(his)).toEqual(['one', 'This message was deleted', 'three']);
  await say(his, 'See www.example.com/rota, *not* <b>this</b>');
  await expect(messages(hers).getByText('See www.example.com/rota, *not* <b>this</b>')).toBeVisible();
  await expect(messages(hers).getByRole('link')).toHaveAttribute('href', 'http://www.example.com/rota');

  await field(his, 'Message').fill('x'.repeat(4001));
  await expect(text(his, 'at most 4,000 characters')).toBeVisible();
  await expect(button(his, 'Send')).toBeDisabled();
  await field(his, 'Message').fill('Half a thought');
  await button(his, 'Back').click();
  await expect(tab(his, 'Chat')).toHaveAccessibleName('Chat');
  const heldByHim = () => his.evaluate(() => JSON.stringify(localStorage));
  expect(await heldByHim()).toContain('three');
  await button(messages(hers).filter({ hasText: 'three' }), 'Message options').click();
  await deleteFromMenu(hers);
  await expect.poll(heldByHim).not.toContain('three');
  await his.reload();
  await expect(chatRow(his, 'Mia Keller')).toHaveAccessibleName(/Draft: Half a thought [\d:]+$/);
  await chatRow(his, 'Mia Keller').click();
  await expect(field(his, 'Message')).toHaveValue('Half a thought');
});

test('a group is made, shares a photo, is muted, and closes to someone who is removed', async ({
  backend,
  device,
}) => {
  const franchise = { ...(await addPeople(backend)), backend };
  await addChat(franchise);
  const hers = await device(franchise.member, { path: '/chat', viewport: LAPTOP });
  const his = await device(franchise.secondMember, { path: '/chat' });

  await expect(chatRow(hers, 'Team Altona')).toHaveAccessibleName(/2 unread/);
  await inspect(hers, 'chat-list');
  await chatRow(hers, 'Store managers').click();
  await expect(text(hers, 'New messages')).toBeVisible();
  await say(hers, 'Will do, thank you.');

  await button(hers, 'New chat').click();
  await expect(chatRow(hers, 'Astrid')).toBeVisible();
  await inspect(hers, 'chat-new');
  await button(hers, 'New group').click();
  for (const name of ['Jonas', 'Greta']) await hers.getByRole('checkbox', { name }).click();
  await inspect(hers, 'chat-new-group');
  await button(hers, 'Next').click();
  await field(hers, 'Group name').fill('Sourdough');
  await button(hers, 'Create group').click();
  await expect(hers.getByRole('heading', { name: 'Sourdough' })).toBeVisible();

  expectConsoleError(hers, /net::ERR_FAILED/);
  await hers.route(/\/files\/.*\/parts/, (route) => route.abort());
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const chooser = hers.waitForEvent('filechooser');
  await button(hers, 'Attach a photo').click();
  await (await chooser).setFiles({ name: 'crust.png', mimeType: 'image/png', buffer });
  await expect(text(hers, 'crust.png')).toBeVisible();
  await say(hers, 'This is the colour that we are after');
  await expect(button(hers, 'Retry')).toBeVisible();
  await hers.unrouteAll();
  await button(hers, 'Retry').click();

  await chatRow(his, 'Sourdough').click();
  await expect(messages(his).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await say(his, 'Ours are still a shade paler. I will give them three more minutes tomorrow.');
  await expect(clocks(his)).toHaveCount(0);
  await inspect(his, 'chat-conversation');
  const groupId = new URL(hers.url()).searchParams.get('open');
  await his.goto(`/chat/${groupId}/details`);
  await his.getByRole('switch', { name: 'Mute' }).click();
  const mark = backend.db.doc(`chatReads/${groupId}_${franchise.secondMember.id}`);
  await expect
    .poll(async () => (await mark.get()).data())
    .toMatchObject({ muted: true, lastReadAt: expect.anything() });
  await button(his, 'Back').click();
  await say(hers, 'Good luck');
  await expect(chatRow(his, 'Sourdough')).toHaveAccessibleName(/Mia: Good luck.*Muted.*1 unread/);

  await chatRow(his, 'Sourdough').click();
  await button(hers, 'Chat details').click();
  await button(hers, 'Add').click();
  await hers.getByRole('checkbox', { name: 'Deniz' }).click();
  await button(hers, 'Add (1)').click();
  await button(hers, 'Rename group').click();
  await field(hers, 'Group name').fill('Sourdough bakers');
  await button(hers, 'Save').click();
  await expect(his.getByRole('heading', { name: 'Sourdough bakers' })).toBeVisible();
  await expect(text(his, '4 members · Muted')).toBeVisible();
  await expect(hers.getByRole('dialog')).toHaveCount(0);
  await inspect(hers, 'chat-details');

  expectConsoleError(his, /status of 403/);
  await goOffline(his);
  await say(his, 'One more thing');
  await button(hers, 'Remove Jonas Weber (sample)').click();
  await button(hers, 'Remove').click();
  await expect(text(hers, '3 members')).toBeVisible();
  await goOnline(his);
  await expect(text(his, 'it was kept as a draft')).toBeVisible();
  await expect(text(his, 'You are not a member of this chat.')).toBeVisible();
  await expect(text(his, 'One more thing')).toBeVisible();
  await expect
    .poll(() => his.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('the colour that we are after');
});

test('a long chat opens at its end, pages back without jumping, and holds still for a new message', async ({
  backend,
  device,
}) => {
  const { mia, jonas, conversationId, path } = await addPair(backend);
  const from = (number) => ({
    senderId: jonas.id,
    text: `Number ${number}.`,
    at: Date.now() - (100 - number) * 1000,
  });
  await storeMessages(
    backend,
    conversationId,
    Array.from({ length: 45 }, (_, index) => from(index + 1)),
  );
  const page = await device(mia, { path });
  const message = (number) => messages(page).getByText(`Number ${number}.`);
  await expect(message(45)).toBeInViewport();

  // Where the first page's oldest message stands at the moment that the top is reached.
  const before = await page.getByTestId('messages').evaluate(async (list) => {
    const oldest = () =>
      [...list.querySelectorAll('[data-testid=message]')].find((row) => row.innerText.includes('Number 16.'));
    do {
      await new Promise(requestAnimationFrame);
      list.scrollTop = -list.scrollHeight;
    } while (!oldest());
    return oldest().getBoundingClientRect().top;
  });
  await expect(message(15)).toBeAttached();
  const top = async () => (await messages(page).filter({ hasText: 'Number 16.' }).boundingBox()).y;
  await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(4);

  await storeMessages(backend, conversationId, [from(46)]);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toHaveText('1');
  expect(Math.abs((await top()) - before)).toBeLessThan(4);
  await button(page, 'Go to the latest message').click();
  await expect(message(46)).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('messages').evaluate((list) => (list.scrollTop = -list.scrollHeight));
    await expect(message(1)).toBeInViewport({ timeout: 200 });
  }).toPass();
  await say(page, 'Number 47.');
  await expect(clocks(page)).toHaveCount(0);
  await expect(message(47)).toBeInViewport();
  await expect(button(page, 'Go to the latest message')).toBeHidden();
  const order = (await shownTexts(page)).map((shown) => Number(/\d+/.exec(shown)));
  expect(order.slice(-40)).toEqual(Array.from({ length: 40 }, (_, index) => index + 8));
});

test('from further back than a browser draws at once, the arrow leads to the very end', async ({
  backend,
  device,
}) => {
  const { mia, jonas, conversationId, path } = await addPair(backend);
  const numbered = Array.from({ length: 160 }, (_, index) => ({
    senderId: jonas.id,
    text: `Number ${index + 1}.`,
    at: Date.now() - (200 - index) * 1000,
  }));
  await storeMessages(backend, conversationId, numbered);
  const page = await device(mia, { path });
  await page.getByTestId('messages').evaluate(async (list) => {
    while (!list.innerText.includes('Number 1.')) {
      list.scrollTop = -list.scrollHeight;
      await new Promise(requestAnimationFrame);
    }
  });
  const latest = messages(page).getByText('Number 160.');
  await expect(latest).toHaveCount(0);
  await button(page, 'Go to the latest message').click();
  await expect(latest).toBeInViewport();
});
