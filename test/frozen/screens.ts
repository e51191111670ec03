import { expect, text } from '../e2e/support/test';

export const darkTheme = (page) => page.getByRole('radio', { name: 'Dark', exact: true });

/** Opens an address without restarting the app. */
export const follow = (page, path) =>
  page.evaluate((address) => {
    history.replaceState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Opens each address in turn, and finds its texts there, and a picture if it has one. */
export async function expectScreens(page, screens) {
  for (const [path, { search, texts, picture }] of Object.entries(screens)) {
    await follow(page, path);
    if (search) await page.getByRole('searchbox').fill(search);
    for (const content of texts)
      await expect(text(page, content).first(), `${path}: ${content}`).toBeVisible();
    if (!picture) continue;
    const image = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
    await expect(image, `${path}: its picture`).not.toHaveJSProperty('naturalWidth', 0);
  }
}
