import { notify } from '@server/notifications/notify';

import { unsentKinds } from '../frozen/device';
import { freshAddress, nthMail } from '../support/mailbox';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, expectConsoleError, field, signIn, signOut, tab, test, text } from './support/test';

const storedForAccount = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage).filter((key) => /^(branchline:account|firebase:authUser)/.test(key)),
  );

test('sign-in tells a wrong password, a disabled account and being offline apart', async ({
  backend,
  device,
}) => {
  const [admin, member, leaver] = [
    await backend.addPerson({ roles: ['admin'] }),
    await backend.addPerson(),
    await backend.addPerson(),
  ];
  await backend.call(admin, 'people.disable', { userId: leaver.id });
  const page = await device();
  expectConsoleError(page, /status of 400.*signInWithPassword/);

  await signIn(page, { ...member, password: 'not the password' });
  await expect(text(page, 'The e-mail address or the password is wrong.')).toBeVisible();
  await inspect(page, 'sign-in');
  await signIn(page, leaver);
  await expect(text(page, 'This account has been disabled.')).toBeVisible();
  await goOffline(page);
  await signIn(page, member);
  await expect(text(page, 'You are offline.')).toBeVisible();
});

test('an invite survives mail scanners, works once, and ignores letter case', async ({
  backend,
  device,
  request,
}) => {
  const admin = await backend.addPerson({ roles: ['admin'] });
  const typed = freshAddress('Branch.North').replace('example', 'Example');
  const email = typed.toLowerCase();
  await backend.call(admin, 'people.invite', {
    email: typed,
    displayName: 'Nora Nord',
    roles: ['editor'],
    locationId: null,
    locale: 'en',
  });
  const { link } = await nthMail(email);
  await request.head(link);
  await request.get(link);
  await expect(text(await device(null, { path: link }), email)).toBeVisible();

  const page = await device(null, { path: link });
  await field(page, 'New password').fill('too short');
  await button(page, 'Set password and sign in').click();
  await expect(text(page, 'Use at least 10 characters.')).toBeVisible();
  await inspect(page, 'invite');
  await field(page, 'New password').fill('a long enough one');
  await button(page, 'Set password and sign in').click();
  await expect(text(page, /Good .*, Nora Nord/)).toBeVisible();

  await signOut(page);
  expectConsoleError(page, /status of 400.*command/);
  await page.goto(link);
  await expect(text(page, 'This invitation was already used.')).toBeVisible();
  await button(page, 'Go to sign-in').click();
  await signIn(page, { email, password: 'a long enough one' });
  await tab(page, 'Profile').click();
  await expect(text(page, /^Editor$/)).toBeVisible();
});

test('a forgotten password is replaced through the mailed link, and changed again in Profile', async ({
  backend,
  device,
}) => {
  const member = await backend.addPerson({ displayName: 'Mia Keller' });
  const lostPhone = { userId: member.id, pushToken: 'lost', platform: 'ios', updatedAt: new Date() };
  const addLostPhone = () => backend.db.doc(`devices/lost_${member.id}`).set(lostPhone);
  const pushedTo = async () =>
    (await backend.db.collection('devices').get()).docs.map((one) => one.get('platform'));
  await addLostPhone();
  const page = await device();
  await button(page, 'Forgot your password?').click();
  await expect(button(page, 'Send the link')).toBeVisible();
  await field(page, 'E-mail address').fill(member.email);
  await inspect(page, 'forgot-password');
  await button(page, 'Send the link').click();
  await page.goto((await nthMail(member.email)).link);
  await field(page, 'New password').fill('the second password');
  await button(page, 'Set password and sign in').click();
  await expect(text(page, /Good .*, Mia Keller/)).toBeVisible();
  await expect.poll(pushedTo).toEqual(['web']);

  await addLostPhone();
  expectConsoleError(page, /status of 400.*signInWithPassword/);
  await tab(page, 'Profile').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(member.password);
  await field(page, 'New password').fill('the third password');
  await button(page, 'Save').click();
  await expect(text(page, 'This is not your current password.')).toBeVisible();
  await inspect(page, 'profile-password');
  await field(page, 'Current password').fill('the second password');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(pushedTo).toEqual(['web']);
  await signOut(page);
  await signIn(page, { ...member, password: 'the third password' });
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a disabled person is signed out at once, in every tab, and the device keeps nothing', async ({
  backend,
  device,
}) => {
  const [admin, member] = [await backend.addPerson({ roles: ['admin'] }), await backend.addPerson()];
  const page = await device(member);
  const second = await page.context().newPage();
  await second.goto('/profile');
  await expect(text(second, member.email)).toBeVisible();

  await backend.call(admin, 'people.disable', { userId: member.id });
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect.poll(() => storedForAccount(page)).toEqual([]);
});

test('Profile saves name, toggles and language, and opens after a restart without a network', async ({
  backend,
  device,
}) => {
  const member = await backend.addPerson();
  const page = await device(member, { path: '/profile' });
  await button(page, 'Change name').click();
  await field(page, 'Name').fill('Jörg Müller');
  await inspect(page, 'profile-name');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', { name: 'Chat' }).click();
  await inspect(page, 'profile');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect
    .poll(async () => (await backend.db.doc(`users/${member.id}`).get()).data())
    .toMatchObject({ locale: 'de', notifyPrefs: { chat: false } });
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, value]) => key.includes('users/') && value.includes('"de"')),
  );

  await goOffline(page);
  await page.reload();
  await expectOffline(page);
  await expect(page.getByRole('heading', { name: 'Jörg Müller', exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Chat' })).not.toBeChecked();
  await goOnline(page);
});

test('a notice arrives as a push and under the bell; with push refused, the bell still counts', async ({
  backend,
  device,
}) => {
  const [allowing, refusing] = [await backend.addPerson(), await backend.addPerson()];
  const first = await device(allowing);
  const second = await device(null, { path: '/profile' });
  await second.evaluate(() => localStorage.setItem('dev:push-permission', 'denied'));
  await signIn(second, refusing);
  await expect(text(second, 'Push is turned off for Branchline.')).toBeVisible();
  const holders = async () =>
    (await backend.db.collection('devices').get()).docs.map((saved) => saved.get('userId'));
  await expect.poll(holders).toEqual([allowing.id]);

  await notify(
    backend.ctx,
    { key: 'k', kind: 'news.published', subject: 'Spring menu', actorId: null, path: '/profile' },
    [allowing.id, refusing.id],
  );
  await expect(first.getByRole('alert')).toContainText('Spring menu');
  await button(second, 'Notifications, 1 unread').click();
  await expect(second).toHaveURL('/inbox');
  await second.reload();
  await expect(text(second, 'Spring menu')).toBeVisible();
  await inspect(second, 'inbox');
  await text(second, 'Spring menu').click();
  await expect(second).toHaveURL('/profile');
  await expect(button(second, 'Notifications')).toBeVisible();

  await signOut(first);
  expect(await holders()).toEqual([]);

  await test.step('what is read offline stays read, and what arrives meanwhile stays unread', async () => {
    const tell = (key, threadEventAt = undefined) =>
      notify(
        backend.ctx,
        { key, kind: 'news.published', subject: key, actorId: null, path: '/profile', threadEventAt },
        [refusing.id],
      );
    const unread = async () =>
      (await backend.db.collection('inbox').get()).docs
        .filter((entry) => entry.get('userId') === refusing.id && !entry.get('read'))
        .map((entry) => entry.get('subject'));
    for (const key of ['Rota', 'Prices']) await tell(key);
    await button(second, 'Notifications, 2 unread').click();
    await second.waitForFunction(() => JSON.stringify(localStorage).includes('inbox/Prices'));
    await goOffline(second);
    await text(second, 'Prices').click();
    await expect(button(second, 'Notifications, 1 unread')).toBeVisible();
    await second.reload();
    await button(second, 'Notifications, 1 unread').click();
    await button(second, 'Mark all as read').click();
    await expect(button(second, 'Mark all as read')).toBeHidden();
    await second.reload();
    await expect(text(second, 'Rota')).toBeVisible();
    await expect(button(second, 'Mark all as read')).toBeHidden();

    // Read on another device, and then unread again through a later event.
    await backend.db.doc(`inbox/Prices_${refusing.id}`).update({ read: true });
    await tell('Prices', Date.now());
    await goOnline(second);
    await expect.poll(() => unsentKinds(second)).toEqual([]);
    expect(await unread()).toEqual(['Prices']);
    await expect(button(second, 'Mark all as read')).toBeVisible();
  });
});
