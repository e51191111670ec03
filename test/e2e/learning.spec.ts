import { readFile } from 'node:fs/promises';

import { publishCourse } from '../../dev/courses';
import { cleanHands, hygiene } from '../../dev/sample/course-texts';
import { addLearning } from '../../dev/sample/learning';
import { addPeople } from '../../dev/sample/people';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, LAPTOP, tab, test, text } from './support/test';

const LEARNING = '/knowledge?section=learning';
const row = (page, name) => page.getByRole('button', { name });
const option = (page, name) => page.getByRole('radio', { name, exact: true });

async function addSample(backend) {
  const people = await addPeople(backend);
  await addLearning({ ...people, backend, daysAgo: () => undefined });
  return people;
}

async function answer(page, card, verdict) {
  await button(page, `Question: ${card.front}`).click();
  await expect(button(page, `Answer: ${card.back}`)).toBeVisible();
  await button(page, verdict).click();
}

/** From now on the server stores this device's progress, but its answer never arrives. Returns the lost answers. */
async function loseAcknowledgements(page) {
  const lost = [];
  await page.context().route(/documents:commit/, async (route) => {
    if (!route.request().postData()?.includes('knownCardIds')) return route.fallback();
    lost.push((await route.fetch()).status());
    await route.abort('connectionreset');
  });
  return lost;
}

/** Collects every angle that a card's faces are drawn at. */
const watchAngles = (page) =>
  page.evaluateHandle(() => {
    const angles = new Set();
    new MutationObserver((changes) => {
      for (const { target } of changes) angles.add(/rotateY\(-?(.*?)deg/.exec(target.style.transform)?.[1]);
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return angles;
  });

test('three of five is 60% and failed, offers the lessons to repeat, and reaches the report @check-10', async ({
  backend,
  device,
}) => {
  const { member, editor } = await addSample(backend);
  const page = await device(member, { path: LEARNING });
  await expect(text(page, '3 cards are due')).toBeVisible();
  await inspect(page, 'learning-list');
  await row(page, hygiene.title).click();
  await button(page, 'Take the final test').click();
  for (const name of ['20 seconds', '7 °C', 'Chill it quickly']) await option(page, name).click();
  await page.getByRole('checkbox', { name: 'Tongs' }).click();
  await page.reload();
  await expect(text(page, '4 of 5 answered')).toBeVisible();
  await inspect(page, 'learning-test');
  await option(page, 'After four hours').click();
  await button(page, 'Submit answers').click();

  await expect(page.getByRole('heading', { name: '60%' })).toBeVisible();
  await expect(text(page, 'Failed')).toBeVisible();
  await expect(button(page, 'Repeat: Clean hands')).toBeVisible();
  await inspect(page, 'learning-result');
  await button(page, 'Repeat: The cold chain').click();
  await expect(button(page, 'Question: How warm may the cake counter get?')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('correctIdx');

  await page.goto('/my-progress');
  await expect(page.getByRole('group', { name: 'Best score: 60%' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Last attempt: \d+ \w+ \d{4}$/ })).toBeVisible();
  await expect(text(page, 'Repeat 2 lessons, then take the test again.')).toBeVisible();
  await expect(text(page, '7 cards are due')).toBeVisible();
  await inspect(page, 'learning-progress');

  await row(page, 'Daily review').click();
  await answer(page, cleanHands.cards[0], 'Again');
  await button(page, 'Back').click();
  await expect(text(page, '6 cards are due')).toBeVisible();
  await row(page, hygiene.title).click();
  await expect(text(page, '3 of 3 cards known')).toBeVisible();
  await inspect(page, 'learning-course');
  await page.goto('/');
  await expect(page.getByRole('region', { name: 'Courses in progress' })).toContainText('Repeat advised');

  const office = await device(editor, { path: '/courses/hygiene/report', viewport: LAPTOP });
  await expect(office.getByRole('group', { name: 'Passed: 2' })).toBeVisible();
  await expect(text(office, 'Missed in 3 of 4 attempts')).toBeVisible();
  await inspect(office, 'learning-report');
  await tab(office, 'Locations').click();
  await expect(row(office, 'Hamburg Altona')).toContainText('2 of 3 finished');
  await inspect(office, 'learning-report-locations');
  await row(office, 'Hamburg Altona').click();
  await expect(text(office, 'Mia Keller')).toBeVisible();
  await inspect(office, 'learning-report-people');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    button(office, 'Export as CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Mia Keller (sample),Hamburg Altona,Under way,1,2,60,1,',
  );
});

test('flashcards work offline after a restart, and merge with another device’s despite lost answers', async ({
  backend,
  device,
}) => {
  const [editor, member] = [await backend.addPerson({ roles: ['editor'] }), await backend.addPerson()];
  const title = 'Lebensmittelhygieneverordnungen';
  const [opener, second, third] = cleanHands.cards;
  const first = { ...opener, back: 'A long answer.\n'.repeat(40).trim() };
  const lessons = [{ ...cleanHands, cards: [first, second, third] }, hygiene.lessons[1]];
  await publishCourse(backend, editor, 'hygiene', { ...hygiene, title, lessons, questions: [] });
  const cold = hygiene.lessons[1].cards;
  const phone = await device(member, { path: LEARNING });
  await expect(row(phone, title)).toBeVisible();
  await phone.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('courseVersions/hygiene_1')),
  );
  const lost = await loseAcknowledgements(phone);
  await goOffline(phone);
  await phone.reload();
  await expectOffline(phone);

  await row(phone, title).click();
  await button(phone, 'Start the course').click();
  await expect(text(phone, 'Tap the card')).toBeInViewport();
  await answer(phone, first, 'Known');
  await expect(text(phone, '1 of 3 cards known')).toBeVisible();
  await phone.reload();
  await answer(phone, second, 'Again');
  await button(phone, 'Show the answer').click();
  await button(phone, `Answer: ${third.back}`).hover();
  await inspect(phone, 'learning-deck');
  await phone.mouse.move(100, 400);
  await phone.mouse.down();
  await phone.mouse.move(320, 410, { steps: 8 });
  await phone.mouse.up();
  await answer(phone, second, 'Known');
  await button(phone, 'Next lesson').click();
  await answer(phone, cold[0], 'Known');
  await phone.goto('/courses/hygiene');
  await expect(text(phone, '1 of 2 lessons done')).toBeVisible();

  const laptop = await device(member, { path: '/courses/hygiene/lessons/cold', viewport: LAPTOP });
  await laptop.emulateMedia({ reducedMotion: 'reduce' });
  const angles = await watchAngles(laptop);
  for (const [index, card] of cold.entries()) {
    await expect(button(laptop, `Question: ${card.front}`)).toBeVisible();
    await laptop.keyboard.press('Space');
    await expect(button(laptop, `Answer: ${card.back}`)).toBeVisible();
    await laptop.keyboard.press(index === 0 ? 'ArrowLeft' : 'ArrowRight');
  }
  expect(await angles.evaluate((seen) => [...seen].filter(Boolean).sort())).toEqual(['0', '180']);
  const stored = async (path) => (await backend.db.doc(`${path}_${member.id}`).get()).data();
  await expect.poll(async () => (await stored('progress/hygiene_cold'))?.knownCardIds.length).toBe(3);
  await expect.poll(async () => (await stored('reviews/hygiene_cold'))?.lastCardId).toBe(cold[3].id);

  // Neither device knew the whole deck.
  await goOnline(phone);
  await expect(text(phone, '2 of 2 lessons done')).toBeVisible();
  await expect.poll(async () => (await stored('courseStandings/hygiene'))?.state).toBe('complete');
  await phone.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('outbox:')));
  expect(lost).toEqual([200, 200]);
  await phone.goto(LEARNING);
  await expect(row(phone, title).getByText('Complete')).toBeInViewport({ ratio: 0.9 });
});
