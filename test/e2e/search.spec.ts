import { publishCourse } from '../../dev/courses';
import { addReleased } from '../../dev/manuals';
import { audienceOf, publish } from '../../dev/news';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, tab, test, text } from './support/test';

test('one search finds the manuals, news and courses that a person may see, offline too', async ({
  backend,
  device,
}) => {
  const [editor, member, guest] = await Promise.all(
    ['editor', 'member', 'guest'].map((role) => backend.addPerson({ roles: [role] })),
  );
  await addReleased(backend, editor, {
    title: 'Bread',
    body: '## Starter\n\nFeed the sourdough every evening.',
  });
  const cards = [{ id: 'rise', front: 'What makes sourdough rise?', back: 'Wild yeast' }];
  await publishCourse(backend, editor, 'baking', {
    title: 'Baking basics',
    description: '',
    passMark: 80,
    lessons: [{ id: 'dough', kind: 'cards', title: 'Doughs', cards, videoUrl: null, durationSec: null }],
    questions: [],
  });
  const recall = await publish(backend, editor, {
    title: 'Recall',
    body: 'Take the sourdough off the shelves.',
  });
  await publish(backend, editor, {
    title: 'Annual letter',
    body: `${'A good year. '.repeat(400)}\n\nSourdough sold best.`,
  });
  await publish(backend, editor, {
    title: 'Open day',
    body: 'Taste our sourdough.',
    audience: audienceOf({ guests: true }),
  });
  await publish(backend, editor, {
    title: 'For admins',
    body: 'Sourdough margins.',
    audience: audienceOf({ roles: ['admin'] }),
  });
  const [page, visitor] = await Promise.all([device(member), device(guest)]);
  const titles = async (on) =>
    (await on.getByRole('button', { name: /sourdough/i }).allInnerTexts())
      .map((hit) => hit.split('\n')[0])
      .sort();

  await button(visitor, 'Search the news').click();
  await visitor.getByRole('searchbox').fill('sourdough');
  await expect(text(visitor, '1 result')).toBeVisible();
  expect(await titles(visitor)).toEqual(['Open day']);

  await inspect(page, 'search-home');
  await button(page, 'Search manuals, news and courses').click();
  await page.getByRole('searchbox').fill('sourdogh');
  await expect(text(page, '4 results')).toBeVisible();
  await inspect(page, 'search');

  await goOffline(page);
  await page.reload();
  await expectOffline(page);
  await page.getByRole('searchbox').fill('sourdough');
  await expect.poll(() => titles(page)).toEqual(['Annual letter', 'Baking basics', 'Bread', 'Recall']);
  await page.getByRole('button', { name: /^Annual letter/ }).click();
  await expect(page.getByRole('heading', { name: 'Annual letter' })).toBeVisible();
  await button(page, 'Back').click();

  await backend.call(editor, 'news.archive', { postId: recall });
  await goOnline(page);
  await tab(page, 'News').click();
  await expect.poll(() => titles(page)).toEqual(['Annual letter']);
});
