import { mkdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, LAPTOP, PHONE } from './test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const FOLDER = '.work/screens';
const [HEIGHT, GAP] = [760, 12];

/** One picture of the screen at each width, light above dark. */
async function photograph(page: Page, name: string, widths: number[]) {
  const before = page.viewportSize() ?? PHONE;
  const shots = [];
  let left = 0;
  for (const width of widths) {
    await page.setViewportSize({ width, height: HEIGHT });
    for (const [row, colorScheme] of (['light', 'dark'] as const).entries()) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      shots.push({ input: await page.screenshot(), left, top: row * (HEIGHT + GAP) });
    }
    left += width + GAP;
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(before);
  mkdirSync(FOLDER, { recursive: true });
  await sharp({ create: { width: left - GAP, height: 2 * HEIGHT + GAP, channels: 3, background: '#808080' } })
    .composite(shots)
    .toFile(`${FOLDER}/${name}.png`);
}

/** Where the screen breaks WCAG 2.2 AA. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

/**
 * Checks the screen against WCAG 2.2 AA. With SCREENSHOTS=1 it also saves a picture at phone and laptop width;
 * SCREENSHOTS=360,820,1440 names the widths.
 */
export async function inspect(page: Page, name: string) {
  const wanted = process.env.SCREENSHOTS;
  expect.soft(await accessFaults(page), `accessibility of ${name}`).toEqual([]);
  if (wanted)
    await photograph(page, name, wanted === '1' ? [360, LAPTOP.width] : wanted.split(',').map(Number));
}
