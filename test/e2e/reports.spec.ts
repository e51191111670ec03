import { DAY, HOUR } from '@domain/common/fields';

import { audienceOf, confirmRead, samplePost } from '../../dev/news';
import { inspect } from './support/inspect';
import { goOffline } from './support/network';
import { button, expect, field, tab, test, text } from './support/test';

import { publishPost } from '@server/news/publish';
import { writeLocations } from '@server/people/locations';
import { PLACES_PAGE } from '@server/reports/overview';

const TOWNS = ['Hamburg Altona', 'Köln Ehrenfeld', 'München Sendlinger Tor Zwischengeschoss'];

test('an editor finds the location that is behind, and reminds its people', async ({ backend, device }) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const locations = Array.from({ length: PLACES_PAGE }, (_, index) => ({
    id: `shop${index}`,
    name: `${TOWNS[index % 3]} ${index + 10}`,
    region: ['North', 'West', 'South'][index % 3],
  }));
  const quiet = { activatedAt: 0, notifyPrefs: { ...editor.notifyPrefs, news: false } };
  const [jorg, ...others] = await backend.addCrowd([
    { ...quiet, displayName: 'Jörg Müller-Lüdenscheidt', locationId: 'zwickau' },
    ...Array.from({ length: 20 }, (_, index) => ({
      ...quiet,
      displayName: `Sample Person ${index}`,
      locationId: `shop${index % 6}`,
    })),
    { status: 'invited', locationId: 'zwickau' },
  ]);
  const start = Date.now() - 2 * DAY;
  const at = (time) => ({ ...backend.ctx, now: () => start + time });
  const batch = backend.db.batch();
  writeLocations(backend.ctx, batch, [...locations, { id: 'zwickau', name: 'Zwickau', region: 'East' }], []);
  const content = {
    title: 'Recall: sesame rolls',
    requiresReceipt: true,
    confirmBy: start + DAY,
    audience: audienceOf({ roles: ['member'] }),
  };
  publishPost(at(0), batch, { ...samplePost(content), id: 'recall', authorId: editor.id });
  await batch.commit();
  for (const [index, reader] of others.slice(0, 16).entries())
    await confirmRead({ ...backend, ctx: at(Math.round(index ** 3 * 0.012 * HOUR)) }, reader, 'recall');
  await expect
    .poll(() => backend.call(editor, 'reports.progress', { postId: 'recall' }))
    .toEqual({ confirmed: 16, asked: 21 });

  const page = await device(editor);
  await page.getByRole('button', { name: 'Location overview' }).click();
  await expect(text(page, `${PLACES_PAGE} of 22`)).toBeVisible();
  await tab(page, 'Fewest reads').click();
  await expect(text(page, 'Zwickau')).toBeInViewport();
  await inspect(page, 'reports-overview');
  await text(page, 'Zwickau').click();
  await text(page, 'Recall: sesame rolls').click();

  await button(page, 'Remind 1 person').click();
  await button(page, 'Send reminder').click();
  const reminders = backend.db.collection('inbox').where('kind', '==', 'news.reminder');
  await expect
    .poll(async () => (await reminders.get()).docs.map((one) => one.get('userId')))
    .toEqual([jorg.id]);
  await page.reload();
  await expect(page.getByTestId('reader')).toHaveText([
    /Jörg Müller-LüdenscheidtOverdue[^]*Last reminded on/,
  ]);
  await inspect(page, 'reports-location');

  await page.goto('/news/recall/readers');
  await expect(page.getByRole('img', { name: /^16 of 21 confirmed between/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Overdue: 5' })).toBeVisible();
  await inspect(page, 'reports-report');
  await tab(page, 'Confirmed').click();
  await expect(text(page, 'Sample Person 15')).toBeVisible();
  await inspect(page, 'reports-people');
  await field(page, 'Find a person').fill('mueller');
  await expect(page.getByTestId('reader')).toHaveText([/Jörg Müller-LüdenscheidtZwickauOverdue/]);

  await tab(page, 'Locations').click();
  await goOffline(page);
  await expect(page.getByTestId('progress')).toContainText(/^As of .*16\/21/);
});
