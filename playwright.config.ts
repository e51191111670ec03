import { WORKER_OFFSETS } from './test/support/own-ports';

import { defineConfig } from '@playwright/test';

import { ports } from './dev/emulator-env';
import { chromiumOptions } from './dev/runner/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.work/playwright',
  workers: WORKER_OFFSETS.length,
  retries: 0,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.app}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
});
