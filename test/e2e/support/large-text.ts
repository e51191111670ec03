import type { Page } from '@playwright/test';

/**
 * Doubles every text on the screen, as a phone's font scale of 2 does, and gives the way back. The tab bar, the logo,
 * initials and the numbers on icons keep their size there too.
 */
async function enlargeText(page: Page) {
  const originals = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input')]
      .filter((text) => !text.closest('[aria-hidden=true], [role=img], #main-navigation'))
      .filter(
        (text) => text.textContent.length > 3 || getComputedStyle(text.parentElement).position !== 'absolute',
      )
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return {
          text,
          fontSize,
          lineHeight,
          own: { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight },
        };
      });
    for (const { text, fontSize, lineHeight } of texts)
      Object.assign(text.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
    return texts;
  });
  return () =>
    originals.evaluate((texts) => texts.forEach(({ text, own }) => Object.assign(text.style, own)));
}

/** The texts that, at twice their size, spill out of a box that does not scroll or are left a letter or two a line. */
export async function largeTextFaults(page: Page): Promise<string[]> {
  const restore = await enlargeText(page);
  const faults = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')].flatMap((text) => {
      const inner = text.getBoundingClientRect();
      if (!inner.height || text.closest('[aria-hidden=true]')) return [];
      const name = `"${text.textContent.slice(0, 40)}"`;
      const size = parseFloat(getComputedStyle(text).fontSize);
      const lines = new Range();
      lines.selectNodeContents(text);
      if (inner.width < 1.5 * size && lines.getBoundingClientRect().height > 3 * size)
        return [`${name} is squeezed at 200%`];
      let [across, down] = [true, true];
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, position } = getComputedStyle(box);
        const outer = box.getBoundingClientRect();
        across &&= overflowX !== 'auto';
        down &&= overflowY !== 'auto';
        const beside = across && (inner.left < outer.left - 2 || inner.right > outer.right + 2);
        const beyond = down && (inner.top < outer.top - 2 || inner.bottom > outer.bottom + 2);
        if (beside || beyond) return [`${name} is too ${beside ? 'wide' : 'tall'} at 200%`];
        // A list makes room for a row that has grown only a frame later.
        down &&= position !== 'absolute';
      }
      return [];
    }),
  );
  await restore();
  return faults;
}
