import sharp from 'sharp';

import { DAY } from '@domain/common/fields';
import { ALL_STAFF } from '@domain/news/audience';
import { stamp } from '@server/core/documents';
import { storeFile } from '@server/files/store';

import { audienceOf, confirmRead, fannedOut, publish, samplePost } from '../news';
import type { Franchise } from './people';

const loaf = (x: number, y: number, turn: number, crust: string) =>
  `<g transform="translate(${x} ${y}) rotate(${turn})"><ellipse rx="250" ry="125" fill="${crust}"/>
  <path d="M-150 45q10-60 60-95M-35 55q10-70 70-110M90 50q10-60 60-95" fill="none" stroke="#f7e3bd" stroke-width="22" stroke-linecap="round"/></g>`;

const LOAVES = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="640"><rect width="1200" height="640" fill="#efe2cb"/>
  ${loaf(270, 320, -62, '#b9783a')}${loaf(600, 320, -62, '#7d4a24')}${loaf(930, 320, -62, '#cf9652')}</svg>`;

const recall = (
  batches: string,
) => `Our supplier has recalled hulled sesame because it may contain **undeclared peanut**.

## What to do today

1. Check your stock for ${batches}.
2. Take every sesame roll and bagel made with it off sale.
3. Seal the bags and label them "Do not use". The driver will collect them.

If a customer reports a reaction, call 112 first and head office second.`;

export async function addNews({ backend, daysAgo, ...people }: Franchise): Promise<void> {
  const { editor, admin, agent, member, secondMember, colleagues, locations } = people;
  async function post(age: number, details: Parameters<typeof publish>[2]) {
    daysAgo(age);
    const postId = await publish(backend, editor, details);
    await fannedOut(backend);
    return postId;
  }
  async function confirmOver(
    postId: string,
    readers: typeof colleagues,
    from: number,
    to: number,
    revision = 1,
  ) {
    for (const [index, reader] of readers.entries()) {
      daysAgo(from - ((from - to) * (index + 1)) / readers.length);
      await confirmRead(backend, reader, postId, revision);
    }
  }

  await post(21, {
    title: 'Become a partner: open day in Hamburg',
    body: 'Spend a morning in our Altona bakery, meet three franchise partners and ask them anything.\n\n- Tour of the bakehouse\n- What a café costs, and what it earns\n- Breakfast from the oven',
    audience: { ...ALL_STAFF, guests: true },
  });

  const allergens = await post(12, {
    title: 'New allergen cards at every counter',
    body: 'The new cards list all 14 allergens for each product.\n\n- Replace the old cards and throw them away.\n- Keep one set at the till and one in the bakehouse.\n- Never answer an allergy question from memory: **always check the card**.',
    requiresReceipt: true,
  });
  await confirmOver(
    allergens,
    [editor, member, admin, agent, secondMember, ...colleagues.slice(0, -1)],
    12,
    8,
  );

  const scope = { kind: 'post', id: 'sample-loaves' } as const;
  const picture = await sharp(Buffer.from(LOAVES)).png().toBuffer();
  const { url } = await storeFile(backend.ctx, { scope, name: 'loaves.png', uploaderId: editor.id }, picture);
  await post(4, {
    postId: scope.id,
    title: 'Three new loaves join the range',
    body: 'They arrive with next Monday’s delivery, along with posters and tasting boards.\n\n| Loaf | Weight | Price |\n| --- | --- | --- |\n| Spelt and honey | 750 g | €4.90 |\n| Dark rye | 1,000 g | €5.40 |\n| Potato crust | 500 g | €3.80 |',
    imageUrls: [url],
  });

  const { office, ...cafes } = locations;
  const postId = await post(1.5, {
    title: 'Recall: sesame from Nordsaat',
    body: recall('batch **L-2207**'),
    audience: audienceOf({ locationIds: Object.values(cafes) }),
    requiresReceipt: true,
    confirmBy: new Date(Date.now() + DAY).setHours(23, 59, 59, 999),
  });
  await confirmOver(postId, [member, ...colleagues.slice(0, 5)], 1.5, 0.9);
  daysAgo(0.8);
  const body = recall('batches **L-2207** and **L-2211**');
  await backend.call(editor, 'news.correct', { postId, revision: 1, body, askAgain: true });
  await fannedOut(backend);
  await confirmOver(postId, colleagues.slice(0, 4), 0.8, 0.1, 2);

  await post(0, {
    title: 'Opening hours over the holidays',
    body: 'Please send us your planned opening hours by the end of the month, so that we can update the website.',
    publishAt: new Date(Date.now() + 5 * DAY).setHours(8, 0, 0, 0),
  });
  await backend.db.collection('news').add({
    ...samplePost({
      title: 'Results of the customer survey',
      body: 'Nine in ten would recommend us to a friend.',
    }),
    status: 'draft',
    authorId: editor.id,
    updatedAt: stamp(Date.now()),
  });
}
