import sharp from 'sharp';

import { bullet, docx, drawing, heading, paragraph, picture, step, table } from '../support/docx';
import { inspect } from './support/inspect';
import { button, expect, field, LAPTOP, test, text } from './support/test';

test('a Word file becomes a category of drafts, which are checked and released together', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const page = await device(editor, { path: '/import-manuals', viewport: LAPTOP });
  const png = await sharp({ create: { width: 320, height: 120, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const file = docx(
    [
      heading(1, 'Opening the café'),
      step('Switch on the oven.'),
      paragraph(picture(0, 'The oven')),
      step('Check the cold store.'),
      table([
        ['Goods', 'At most'],
        [bullet('Milk') + bullet('Cream'), '4 °C'],
      ]),
      heading(1, 'Closing the café'),
      paragraph('Lock both doors.'),
      paragraph(drawing('chart')),
    ],
    { images: [png] },
  );
  async function importFile(choose, name, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, choose).click();
    await (await chooser).setFiles({ name: `${name}.docx`, mimeType: 'application/octet-stream', buffer });
    await expect(field(page, 'Name of the new category')).toHaveValue(name);
    await button(page, 'Import').click();
  }

  await importFile('Choose a file', 'Half a download', file.subarray(0, 900));
  await expect(text(page, 'This document is damaged or incomplete.')).toBeVisible();
  await inspect(page, 'word-import-form');
  await importFile('Choose another file', 'Operations', file);
  await expect(text(page, 'Charts, diagrams and shapes (1)')).toBeVisible();
  await inspect(page, 'word-import-preview');

  await button(page, 'Opening the café').click();
  await expect(page.locator('img[alt="The oven"]')).toHaveJSProperty('naturalWidth', 320);
  await expect(text(page, '4 °C')).toBeVisible();
  await expect(text(page, /^2\.$/)).toBeVisible();
  await inspect(page, 'word-import-draft');
  await button(page, 'Back').click();
  await button(page, 'Release all 2').click();
  await button(page, 'Release').click();
  await expect(page.getByRole('button', { name: /^Operations/ })).toContainText('2');
  const { docs } = await backend.db.collection('manuals').get();
  expect(docs.map((manual) => manual.get('status'))).toEqual(['released', 'released']);

  const manualId = docs.find((manual) => manual.get('title') === 'Opening the café').get('manualId');
  await backend.call(editor, 'manuals.newVersion', { manualId });
  await backend.call(editor, 'manuals.release', { manualId, version: 2 });
  await expect(page.getByRole('button', { name: /the café/ })).toHaveText([
    /^Opening the café.*Version 2/,
    /^Closing the café/,
  ]);
});
