import { test as base, expect, type Page } from '@playwright/test';

import { connectBackend, type Backend, type Person } from '../../../dev/backend';
import { emptyProject } from '../../../dev/empty-project';
import { PROJECT_ID } from '../../../dev/ports';
import { expectIndexes } from '../../support/indexes';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1440, height: 900 };

/** The SDK says goodbye on a channel that it is closing, and the emulator answers 400 if it closed first. */
const CHANNEL_ALREADY_CLOSED = /status of 400.*\/channel\?.*TYPE=terminate/;

const expectedErrors = new WeakMap<object, RegExp[]>();

/** Chromium logs every failed request as a console error. A test that provokes one says so. */
export const expectConsoleError = (page: Page, pattern: RegExp) =>
  expectedErrors.get(page.context())?.push(pattern);

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Text on the screen in front. Screens beneath it stay in the page, hidden. */
export const text = (scope, content) => scope.getByText(content).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page: Page, { email, password }) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

interface Fixtures {
  /** The server of an emptied project, for arranging data. Triggers run by themselves; sweeps do not. */
  backend: Backend;
  /** Opens the app on a device of its own, signed in as the person if there is one. */
  device: (person?: Person | null, options?: { path?: string; viewport?: typeof PHONE }) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  backend: [
    async ({}, provide) => {
      await emptyProject();
      const backend = connectBackend();
      await provide(backend);
      await expect
        .poll(async () => (await backend.db.collection('jobs').get()).size, 'every job finishes')
        .toBe(0);
      await expectIndexes(PROJECT_ID);
    },
    { auto: true },
  ],

  device: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (person, { path = '/', viewport = PHONE } = {}) => {
      const context = await browser.newContext({ viewport });
      const expected = [CHANNEL_ALREADY_CLOSED];
      contexts.push(context);
      expectedErrors.set(context, expected);
      const note = (line) => expected.some((pattern) => pattern.test(line)) || errors.push(line);
      context.on('weberror', (error) => note(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error') note(`${message.text()} (${message.location().url})`);
      });
      const page = await context.newPage();
      await page.goto(path);
      if (person) {
        await signIn(page, person);
        await expect(page.getByRole('button', { name: /^(Notifications|Mitteilungen)/ })).toBeVisible();
      }
      return page;
    });
    const logged = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(logged, 'console errors').toEqual([]);
  },
});
