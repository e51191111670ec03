import { defineConfig } from '@playwright/test';

import usual from '../../playwright.config';

export default defineConfig(usual, {
  testDir: '.',
  testMatch: 'freeze.ts',
  outputDir: '../../.work/playwright',
});
