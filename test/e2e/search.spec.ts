import { publishCourse } from '../../dev/courses';
import { addReleased } from '../../dev/manuals';
import { audienceOf, publish } from '../../dev/news';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, tab, test, text } from './support/test';

/** The titles in the search's stored copy of the news. */
const copiedTitles = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await done(indexedDB.open('branchline'))).transaction('account').objectStore('account');
    const copy = await done(files.get(IDBKeyRange.lowerBound('search:posts/')));
    return JSON.parse(copy).map(({ title }) => title);
  });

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
  const letter = await publish(backend, editor, {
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

  await test.step('the copy follows the news while the search is closed', async () => {
    await button(page, 'Back').click();
    await backend.call(editor, 'news.archive', { postId: letter });
    await publish(backend, editor, {
      title: 'New flour',
      body: `${'Finely milled. '.repeat(400)}\n\nGood for sourdough.`,
    });
    await expect.poll(() => copiedTitles(page)).toEqual(['New flour']);
    await goOffline(page);
    await page.goto('/search');
    await page.getByRole('searchbox').fill('sourdough');
    await expect.poll(() => titles(page)).toEqual(['Baking basics', 'Bread', 'New flour']);
  });
});
