import { expect, test } from 'vitest';

import { isSecondTap } from './double-tap';

const here = { pageX: 100, pageY: 200 };
let clock = 0;

/** Each tap with the milliseconds since the one before. */
function tap(...taps) {
  clock += 10_000;
  return taps.map(([place, after = 150]) => isSecondTap(place, (clock += after)));
}

test('of quick taps in one place, every second one completes a double tap', () => {
  expect(tap([here], [{ pageX: 108, pageY: 195 }], [here])).toEqual([false, true, false]);
});

test.each([
  ['later', here, 600],
  ['elsewhere', { pageX: 200, pageY: 200 }, 150],
  ['that the browser counts as a single click', { ...here, detail: 1 }, 150],
])('a tap %s stands by itself', (_, place, after) => {
  expect(tap([here], [place, after])).toEqual([false, false]);
});

test('keys and screen readers never tap twice', () => {
  expect(tap([undefined], [undefined], [{ pageX: 0, pageY: 0 }], [{ pageX: 0, pageY: 0 }])).not.toContain(
    true,
  );
});
