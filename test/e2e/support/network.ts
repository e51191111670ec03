import type { Page } from '@playwright/test';

import { ports } from '../../../dev/emulator-env';
import { expect, expectConsoleError, text } from './test';

const backend = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);
const banner = (page: Page) => text(page, /^(You are offline\. Showing|Sie sind offline und)/);

/** Breaks the connections that are open, and makes the browser announce a change of network. */
async function blink(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}

/** Cuts a device off from every server. The app's own files still load, as on a phone, so `page.reload()` is a restart. */
export async function goOffline(page: Page) {
  expectConsoleError(page, /net::ERR_/);
  await page.context().route(backend, (route) => route.abort('internetdisconnected'));
  await blink(page);
}

export const expectOffline = (page: Page) => expect(banner(page)).toBeVisible();

export async function goOnline(page: Page) {
  await page.context().unroute(backend);
  await blink(page);
  await expect(banner(page)).toBeHidden();
}
