import sharp from 'sharp';

import { publish } from '../../dev/news';
import { inspect } from './support/inspect';
import { button, expect, field, tab, test, text } from './support/test';

const BODY = `## Opening up

Wash your hands, **then** put on *clean* gloves. <b>Raw</b> stays "text", and \`L-2207\` is code.

1. Switch on the oven
   - top deck first
2. Check the [notifications](/inbox)

> Never refreeze dough.

| Product | Shelf life | What to do once it has passed | Price |
| --- | --- | --- | --: |
| Sesame roll | 8 hours | Book it as waste and put it in the green bin | 0.65 |
| Kühlraumreinigung | 2 days | Donate it | 14.20 |

[Call us](tel:+4930123456), not [this](intent://elsewhere).`;

test('the toolbar writes Markdown, and a body shows only what is safe', async ({
  backend,
  device,
  baseURL,
}) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const postId = await publish(backend, editor, { body: `${BODY}\n\n![Pixel](${baseURL}/pixel.png)` });
  const page = await device(editor, { path: `/news/${postId}` });
  await expect(page.getByRole('heading', { name: 'Opening up', level: 2 })).toBeVisible();
  await expect(text(page, '<b>Raw</b> stays "text"')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['notifications', 'Call us']);
  await expect(text(page, '“Pixel” is not shown')).toBeVisible();
  await expect(page.locator('img[src*="pixel"]')).toHaveCount(0);
  await inspect(page, 'markdown-view');
  const price = page.getByRole('cell', { name: '14.20' });
  await expect(price).not.toBeInViewport();
  await expect(text(page, 'Scroll sideways to see the whole table.')).toBeVisible();
  await price.scrollIntoViewIfNeeded();
  await expect(price).toBeInViewport();
  await page.getByRole('link', { name: 'notifications' }).press('Enter');
  await expect(page).toHaveURL('/inbox');

  await page.goto('/news/new');
  const box = field(page, 'Text');
  await button(page, 'Heading').click();
  await page.keyboard.type('Recall\nStop ');
  await button(page, 'Bold').click();
  await page.keyboard.type('selling');
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' rolls');
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await button(page, 'Insert a link').click();
  await page.keyboard.type('/inbox');
  await expect(box).toHaveValue('## Recall\nStop **selling** [rolls](/inbox)');

  await page.keyboard.press('Control+End');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Insert an image').click();
  const label = sharp({ create: { width: 300, height: 90, channels: 3, background: '#cf9652' } });
  await (
    await chooser
  ).setFiles({ name: 'Label.png', mimeType: 'image/png', buffer: await label.png().toBuffer() });
  await expect(box).toHaveValue(/\(\/inbox\)\n\n!\[Label\]\(\/files\/[\w-]+\)\n\n$/);
  await inspect(page, 'markdown-editor');
  await tab(page, 'Preview').click();
  await expect(page.locator('img[alt="Label"]')).toBeVisible();
});
