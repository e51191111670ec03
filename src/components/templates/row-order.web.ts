const indexOf = (row: Element) => Number(row.getAttribute('data-row'));

function sortRows(list: Element): void {
  const rows = [...list.children];
  const sorted = rows.toSorted((one, other) => indexOf(one) - indexOf(other));
  if (sorted.every((row, place) => row === rows[place])) return;
  // An element that is moved loses the focus, so the others go around it.
  const held = sorted.findIndex((row) => row.contains(document.activeElement));
  list.prepend(...sorted.slice(0, Math.max(held, 0)));
  list.append(...sorted.slice(held + 1));
}

// FlashList reuses an element for another row without moving it, while the Tab key goes by the elements' order.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    for (const { parentElement } of document.querySelectorAll('[data-row]:first-child'))
      if (parentElement) sortRows(parentElement);
  },
  { capture: true },
);

/** Gives a list's cell its place in the keyboard's order. */
export const rowOrder = (index: number): object | undefined => ({ dataSet: { row: index } });
