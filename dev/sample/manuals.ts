import sharp from 'sharp';

import { storeFile } from '@server/files/store';
import { newManualId } from '@server/manuals/drafts';

import { addCategory, addDraft, addNextDraft, addReleased } from '../manuals';
import * as texts from './manual-texts';
import type { Franchise } from './people';

function drawShelves(): Promise<Buffer> {
  const shelves = Object.entries({
    'Cakes and cream': '#fbcfe8',
    Dairy: '#bfdbfe',
    Dough: '#fde68a',
    'Raw eggs': '#fed7aa',
  }).map(
    ([goods, color], row) => `
      <rect x="60" y="${30 + row * 100}" width="780" height="72" rx="8" fill="${color}"/>
      <rect x="40" y="${104 + row * 100}" width="820" height="8" fill="#64748b"/>
      <text x="450" y="${78 + row * 100}" font-family="sans-serif" font-size="34" text-anchor="middle">${goods}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="440"><rect width="900" height="440" fill="#f1f5f9"/>${shelves.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function addManuals({
  backend,
  editor,
  daysAgo,
}: Pick<Franchise, 'backend' | 'editor' | 'daysAgo'>) {
  const shop = await addCategory(backend, editor, 'Running the shop');
  const equipment = await addCategory(backend, editor, 'Equipment', shop);
  const safety = await addCategory(backend, editor, 'Food safety');

  for (const [days, categoryId, title, body] of [
    [80, shop, 'Opening the café', texts.opening],
    [79, shop, 'Closing and cashing up', texts.closing],
    [60, safety, 'Allergens', texts.allergens],
    [30, safety, 'Reinigungsplan', texts.cleaning],
    [12, equipment, 'Espresso machine', texts.espresso],
  ] as const) {
    daysAgo(days);
    await addReleased(backend, editor, { categoryId, title, body });
  }

  const manualId = newManualId(backend.ctx);
  const image = {
    scope: { kind: 'manual', id: manualId },
    name: 'shelves.png',
    uploaderId: editor.id,
  } as const;
  const { url } = await storeFile(backend.ctx, image, await drawShelves());
  const first = await addReleased(backend, editor, {
    manualId,
    categoryId: safety,
    title: 'The cold chain',
    body: texts.coldChain(url, 7, 'every morning'),
  });
  daysAgo(2);
  const second = await addNextDraft(backend, editor, first, {
    body: texts.coldChain(url, 4, 'at opening and at closing'),
  });
  await backend.call(editor, 'manuals.release', {
    ...second,
    changeNote: 'Cream must now arrive at 4 °C or colder, and the cold room is checked twice a day.',
  });

  daysAgo(1);
  await addDraft(backend, editor, { categoryId: shop, title: 'The terrace season', body: texts.terrace });
}
