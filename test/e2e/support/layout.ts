import type { Page } from '@playwright/test';

import { TOUCH } from '../../../src/constants/tokens';
import { en } from '../../../src/locales/en';

/** What reaches past the side of the window, is too small for a thumb, or shows a translation's key. */
export const layoutFaults = (page: Page) =>
  page.evaluate(
    ([touch, areas]) => {
      const key = new RegExp(`(^|\\s)(${areas})\\.[a-z]\\w+|{{`);
      const controls =
        'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
      const faults = [];
      for (const element of document.body.querySelectorAll('*')) {
        const { left, right, width, height } = element.getBoundingClientRect();
        if (!width || !height || element.closest('[aria-hidden=true], svg')) continue;
        const label = element.getAttribute('aria-label') ?? '';
        const name = `"${label || element.textContent.slice(0, 40)}"`;
        let scroller = element.parentElement;
        while (scroller && getComputedStyle(scroller).overflowX !== 'auto') scroller = scroller.parentElement;
        if (!scroller && (left < -1 || right > innerWidth + 1)) faults.push(`${name} leaves the window`);
        if (element.matches(controls) && Math.round(Math.min(width, height)) < touch)
          faults.push(`${name} measures ${Math.round(width)} × ${Math.round(height)}`);
        if (key.test(label) || (!element.children.length && key.test(element.textContent)))
          faults.push(`${name} is not translated`);
      }
      return [...new Set(faults)];
    },
    [TOUCH, Object.keys(en).join('|')] as const,
  );
