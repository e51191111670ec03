import { addSampleFranchise } from '../../dev/sample';
import { de } from '../../src/locales/de';
import { accessFaults } from './support/inspect';
import { largeTextFaults } from './support/large-text';
import { layoutFaults } from './support/layout';
import { addressesIn, declaredRoutes, visit } from './support/routes';
import { expect, test, text } from './support/test';

const SMALL_PHONE = { width: 320, height: 740 };
/** A window of 1280 × 800 at a zoom of 200%. */
const ZOOMED = { width: 640, height: 400 };
const NOT_SHOWN = [de.common.unavailable.title, de.common.failed];

// In German, which has the longer words.
test('every route is accessible, translated and fits a small phone, also at 200%', async ({ device }) => {
  test.slow();
  const franchise = await addSampleFranchise();
  const addresses = await addressesIn(franchise);
  expect([...new Set(Object.values(addresses).flatMap(Object.keys))].sort()).toEqual(declaredRoutes());

  for (const [role, paths] of Object.entries(addresses)) {
    const person = franchise[role];
    if (person) await franchise.backend.db.doc(`users/${person.id}`).update({ locale: 'de' });
    const page = await device(person, { viewport: SMALL_PHONE });
    for (const [route, path] of Object.entries(paths)) {
      await page.setViewportSize(SMALL_PHONE);
      await page.emulateMedia({ colorScheme: 'light' });
      await visit(page, path);
      const faults = [
        ...(await layoutFaults(page)),
        ...(await accessFaults(page)),
        ...(await largeTextFaults(page)),
      ];
      for (const title of route === 'Unknown' ? [] : NOT_SHOWN)
        if (await text(page, title).count()) faults.push(title);
      await page.setViewportSize(ZOOMED);
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
      faults.push(...(await accessFaults(page)), ...(await layoutFaults(page)));
      expect.soft(faults, `${route} as ${role}`).toEqual([]);
    }
    await page.close();
  }
});
