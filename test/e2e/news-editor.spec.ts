import sharp from 'sharp';

import { confirmRead, fannedOut, publish } from '../../dev/news';
import { inspect } from './support/inspect';
import { button, expect, field, LAPTOP, tab, test, text } from './support/test';

const agree = (page, action) => button(page.getByRole('dialog'), action).click();

async function next(page, step) {
  await button(page, 'Next').click();
  await expect(page.getByRole('group', { name: `of 3: ${step}` })).toBeVisible();
}

test('a post survives a closed app, a draft and a second save with its time and audience', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor', 'admin'] });
  const north = await backend.call(editor, 'people.saveLocation', { name: 'North', region: 'Coast' });
  await backend.call(editor, 'people.saveLocation', { name: 'South', region: 'Alps' });
  await backend.addCrowd([{ locationId: north.id }]);
  const page = await device(editor, { viewport: LAPTOP });
  await page.getByRole('button', { name: 'Manage news' }).click();
  await button(page, 'New post').click();
  await button(page, 'Next').click();
  await expect(text(page, 'This is required.')).toHaveCount(2);
  await field(page, 'Title').fill('Summer hours');
  await field(page, 'Text').fill('From Monday we open at **six**.');
  await expect(text(page, 'This is required.')).toHaveCount(0);

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add an image').click();
  const picture = sharp({ create: { width: 900, height: 300, channels: 3, background: '#cf9652' } });
  await (
    await chooser
  ).setFiles({ name: 'door.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() });
  const unsaved = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('draft:'))
        .join(),
    );
  await expect.poll(unsaved).toContain('/files/');
  page.once('dialog', (leaving) => leaving.accept());
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Summer hours');
  await inspect(page, 'news-editor-content');

  await next(page, 'Audience');
  await page.getByRole('switch', { name: 'All staff' }).click();
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one role or location');
  await page.getByRole('button', { name: /^Regions:/ }).click();
  await page.getByRole('checkbox', { name: 'Coast' }).click();
  await button(page, 'Done').click();
  // The day after the clocks go forward in Berlin.
  await field(page, 'Publish at').fill('2100-03-29T08:00');
  await expect(text(page, 'Reaches 1 person today.')).toBeVisible();
  await inspect(page, 'news-editor-audience');
  await button(page, 'Save draft').click();
  await expect(page).toHaveURL('/news/manage');
  await expect(text(page, 'Summer hours')).toBeVisible();
  await inspect(page, 'news-manage');
  await text(page, 'Summer hours').click();

  for (const round of ['first', 'again']) {
    await button(page, 'Edit').click();
    await next(page, 'Audience');
    await expect(button(page, 'Locations: North')).toBeVisible();
    await expect(field(page, 'Publish at')).toHaveValue('2100-03-29T08:00');
    await next(page, 'Preview');
    if (round === 'first') await inspect(page, 'news-editor-preview');
    await button(page, 'Schedule').click();
    await expect(button(page, 'Back to drafts')).toBeVisible();
    await expect(text(page, 'Goes out on 29 Mar 2100, 08:00')).toBeVisible();
    await expect(text(page, 'For: North')).toBeVisible();
  }
  const [post, ...others] = (await backend.db.collection('news').get()).docs;
  expect(post.get('publishAt').toDate().toISOString()).toBe('2100-03-29T06:00:00.000Z');
  expect([post.get('imageUrls').length, others.length, await unsaved()]).toEqual([1, 0, '']);

  const [colleague] = await backend.addCrowd([{ roles: ['editor'] }]);
  await backend.call(colleague, 'news.takeOver', { postId: post.id });
  await button(page, 'Take over').click();
  await agree(page, 'Take over');
  await button(page, 'Back to drafts').click();
  await button(page, 'Delete draft').click();
  await agree(page, 'Delete draft');
  await expect(text(page, 'No drafts')).toBeVisible();
});

test('an editor corrects a post, asks again and archives it', async ({ backend, device }) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const [member] = await backend.addCrowd([{}]);
  const postId = await publish(backend, editor, {
    title: 'Recall',
    body: 'Remove batch 41.',
    requiresReceipt: true,
  });
  await fannedOut(backend);
  await confirmRead(backend, member, postId);
  const page = await device(editor, { path: `/news/${postId}` });
  await expect(button(page, 'Readers 1/2')).toBeVisible();
  await inspect(page, 'news-post-for-editors');

  await button(page, 'Correct').click();
  await field(page, 'Text').fill('Never mind.');
  await button(page, 'Cancel').click();
  await agree(page, 'Discard');
  await button(page, 'Correct').click();
  await expect(field(page, 'Text')).toHaveValue('Remove batch 41.');
  await field(page, 'Text').fill('Remove batch 42.');
  await button(page, 'Step 3 of 3: Preview').click();
  await button(page, 'Publish correction').click();
  await expect(text(page, 'Choose whether readers must confirm again.')).toBeVisible();
  await page.getByRole('radio', { name: 'Everyone confirms again' }).click();
  await inspect(page, 'news-correction');
  await button(page, 'Publish correction').click();
  await expect(button(page, 'Readers 0/2')).toBeVisible();
  await expect(text(page, /· Updated \d/)).toBeVisible();

  await button(page, 'Archive').click();
  await agree(page, 'Archive');
  await expect(text(page, /^Archived$/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Manage news').click();
  await tab(page, 'Archived').click();
  await expect(text(page, 'Remove batch 42.')).toBeVisible();
});
