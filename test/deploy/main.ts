import { readFileSync } from 'node:fs';

import { chromium, expect as strictExpect } from '@playwright/test';

import { PROJECT_ID } from '../../dev/ports';
import { chromiumOptions } from '../../dev/runner/chromium';
import { atExit, runProgram } from '../../dev/runner/processes';
import { checkMachine } from '../../dev/runner/stack';
import { runTool } from '../../scripts/run-tool';
import { expectOffline } from '../e2e/support/network';
import { acceptInvite, inviteThroughScreens } from '../e2e/support/people';
import { button, field, signIn, tab, text } from '../e2e/support/test';
import { nthMail } from '../support/mailbox';
import {
  APP_URL,
  closeFrontDoor,
  FUNCTIONS_URL,
  installRelease,
  startRelease,
  stayLocal,
  WORK,
} from './install';

/** Every function starts cold here. */
const PATIENCE = 90_000;
const expect = strictExpect.configure({ timeout: PATIENCE });

const admin = {
  email: 'first.admin@example.com',
  displayName: 'Sample Admin',
  password: 'the first password',
};
const member = {
  email: 'first.member@example.com',
  displayName: 'Sample Member',
  password: 'another password',
};

async function expectWebBuildServed() {
  const prefixed = await fetch(`${FUNCTIONS_URL}/web/news`, { redirect: 'manual' });
  expect(prefixed.headers.get('location')).toBe(`${APP_URL}/news`);
  const [script] = /\/_expo\/static\/[^"]+\.js/.exec(await (await fetch(`${APP_URL}/news`)).text());
  const { headers } = await fetch(APP_URL + script, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  expect(headers.get('content-encoding')).toBe('br');
}

async function becomeEditor(page) {
  await page.reload();
  await text(page, admin.email).click();
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Editor' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function publishPost(page, title) {
  await tab(page, 'News').click();
  await button(page, 'New post').first().click();
  await field(page, 'Title').fill(title);
  await field(page, 'Text').fill('Welcome to the intranet.');
  await button(page, 'Next').click();
  await expect(text(page, 'Reaches 2 people today.')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Publish').click();
  await button(page.getByRole('dialog'), 'Publish').click();
}

/** With the browser's own cache emptied, only the service worker can supply the app. */
async function expectStartWithoutNetwork(page, title) {
  await page.waitForFunction(() => navigator.serviceWorker.ready.then(() => true));
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, title).first()).toBeVisible();
  await expectOffline(page);
}

/** Expo builds a missing setting in as undefined. Doing that to the finished script saves a second build. */
async function expectMissingSettingNamed(page) {
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace(JSON.stringify(FUNCTIONS_URL), 'undefined');
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.goto('/');
  await expect(text(page, 'EXPO_PUBLIC_FUNCTIONS_URL')).toBeVisible();
}

runProgram(async () => {
  await checkMachine();
  const project = await installRelease();
  await startRelease(project);
  await expectWebBuildServed();

  const browser = await chromium.launch({ ...chromiumOptions(), handleSIGINT: false });
  atExit(() => browser.close());
  const errors = [];
  async function device(name) {
    const page = await browser.newPage({ baseURL: APP_URL, locale: 'en-GB' });
    page.setDefaultTimeout(PATIENCE);
    atExit(() => page.screenshot({ path: `${WORK}/${name}.png` }));
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (line) => line.text().includes('Content Security Policy') && errors.push(line.text()));
    return page;
  }

  const options = ['--project', PROJECT_ID, '--email', admin.email, '--name', admin.displayName];
  await runTool('npm', ['run', '-s', '--no-update-notifier', 'admin:invite', '--', ...options], {
    env: stayLocal,
  });
  expect((await nthMail(admin.email)).from).toEqual([
    { name: 'Head office', address: 'intranet@example.com' },
  ]);
  const office = await device('office');
  await acceptInvite(office, admin);

  await inviteThroughScreens(office, member);
  await acceptInvite(await device('home'), member);
  const shop = await device('shop');
  await shop.goto('/');
  await signIn(shop, member);

  await becomeEditor(office);
  await publishPost(office, 'We are live');
  await tab(shop, 'News').click();
  await expect(text(shop, 'We are live').first()).toBeVisible();

  await expectMissingSettingNamed(await device('unset'));
  closeFrontDoor();
  await expectStartWithoutNetwork(shop, 'We are live');

  expect(errors).toEqual([]);
  const hosts = new Set(readFileSync(stayLocal.CONNECTIONS_LOG, 'utf8').trim().split('\n'));
  expect([...hosts]).toEqual(['loopback']);
  return 0;
});
