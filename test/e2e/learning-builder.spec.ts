import { saveDraft } from '../../dev/courses';
import { hygiene } from '../../dev/sample/course-texts';
import { SAMPLE_VIDEO } from '../../dev/sample/video';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, field, LAPTOP, test, text } from './support/test';

const step = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^Step \\d of 4: ${name}`) }).click();
const row = (page, name) => page.getByRole('button', { name });
const agree = (page, name) => button(page.getByRole('dialog'), name).click();

async function loadedVideo(page) {
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((player) => player.readyState >= 3 && !player.seeking)).toBe(true);
  return video;
}

/** Really plays, at double speed, up to a second of the video or to its end. */
const playUntil = (video, second) =>
  video.evaluate(async (player, until) => {
    Object.assign(player, { muted: true, playbackRate: 2 });
    await player.play();
    while (!player.ended && player.currentTime < until)
      await new Promise((resolve) => setTimeout(resolve, 20));
    player.pause();
  }, second);

test('a video uploaded in the builder completes at 90% really played, not by seeking @check-11', async ({
  backend,
  device,
}) => {
  const [editor, member] = [await backend.addPerson({ roles: ['editor'] }), await backend.addPerson()];
  const office = await device(editor, { path: '/courses', viewport: LAPTOP });
  await button(office, 'New course').click();
  await field(office, 'Course title').fill('Hand hygiene');
  await button(office, 'Next').click();
  await button(office, 'Add a video').click();
  await field(office, 'Lesson title').fill('Washing hands');
  const [chooser] = await Promise.all([
    office.waitForEvent('filechooser'),
    button(office, 'Upload a video').click(),
  ]);
  await chooser.setFiles(SAMPLE_VIDEO);

  // The upload carries on while the editor works elsewhere.
  await button(office, 'Add flashcards').click();
  await button(office, 'Paste from a spreadsheet').click();
  await field(office, 'Copied cells').fill('How long?\t20 seconds\r\nWith what?\tSoap and warm water\r\n');
  await button(office, 'Add 2 cards').click();
  await step(office, 'Test');
  await button(office, 'Add a question').click();
  await field(office, 'Question').fill('How long do you wash?');
  await field(office, 'Option 1').fill('5 seconds');
  await field(office, 'Option 2').fill('20 seconds');
  await office.getByRole('checkbox', { name: 'Option 2 is correct' }).click();
  await button(office, 'Add an option').click();
  await field(office, 'Option 3').fill('Until the water has run warm. '.repeat(6));
  expect(await field(office, 'Option 3').evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await button(office, 'Delete: Option 3').click();
  await agree(office, 'Delete');
  await expect(field(office, 'Option 3')).toBeHidden();
  await inspect(office, 'learning-builder-test');

  await step(office, 'Publish');
  await expect(row(office, 'Lesson 2 has no title')).toBeVisible();
  await expect(row(office, 'Lesson 1 has no video')).toBeHidden({ timeout: 60_000 });
  await button(office, 'Publish the course').click();
  await expect(text(office, 'The course is incomplete.')).toBeVisible();
  await inspect(office, 'learning-builder-publish');
  await row(office, 'Lesson 2 has no title').click();
  await field(office, 'Lesson title').fill('The essentials');
  await inspect(office, 'learning-builder-lessons');

  await button(office, 'Preview').click();
  await button(office, 'Take the final test').click();
  await office.getByRole('radio', { name: '20 seconds' }).click();
  await button(office, 'Submit answers').click();
  await expect(office.getByRole('heading', { name: '100%' })).toBeVisible();
  await button(office, 'Done').click();
  await button(office, 'Back').click();
  await step(office, 'Publish');
  await button(office, 'Publish the course').click();
  await agree(office, 'Publish the course');
  await expect(text(office, 'The course is published')).toBeVisible();
  await button(office, 'Done').click();
  await expect(row(office, 'Hand hygiene')).toContainText('Published');
  expect((await backend.db.collection('attempts').get()).size).toBe(0);

  const page = await device(member, { path: '/inbox' });
  await row(page, 'Hand hygiene').click();
  await button(page, 'Start the course').click();
  let video = await loadedVideo(page);
  await video.evaluate((player) => (player.currentTime = 19));
  await playUntil(await loadedVideo(page), 20);
  await expect(text(page, /^[1-9]% watched/)).toBeVisible();
  await video.evaluate((player) => (player.currentTime = 0));
  await playUntil(await loadedVideo(page), 6);
  const watched = async () => (await backend.db.collection('progress').get()).docs[0]?.get('watchedPct');
  await expect.poll(watched).toBeGreaterThan(25);
  await expect(text(page, 'Lesson complete')).toBeHidden();

  await page.reload();
  video = await loadedVideo(page);
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(5);
  await playUntil(video, 18.2);
  await expect(text(page, 'Lesson complete')).toBeVisible();
  await inspect(page, 'learning-video');
  await goOffline(page);
  await expect(text(page, 'Video needs a connection')).toBeVisible();
  await page.goto('/my-progress');
  await expect(row(page, 'Hand hygiene')).toContainText('1 of 2 lessons done');
});

test('the builder saves typing after a restart, and asks before replacing another window’s', async ({
  backend,
  device,
}) => {
  const [owner, editor] = [
    await backend.addPerson({ roles: ['editor'] }),
    await backend.addPerson({ roles: ['editor'] }),
  ];
  await saveDraft(backend, owner, 'hygiene', hygiene);
  const storedTitle = async () => (await backend.db.doc('courses/hygiene').get()).get('title');
  const page = await device(editor, { path: '/courses' });
  await expect(row(page, hygiene.title)).toBeVisible();
  await inspect(page, 'learning-manage');
  await row(page, hygiene.title).click();
  await button(page, 'Take over').click();
  await agree(page, 'Take over');
  await expect(field(page, 'Course title')).toHaveValue(hygiene.title);

  await goOffline(page);
  await expectOffline(page);
  await field(page, 'Course title').fill('Typed in the basement');
  await expect(text(page, 'Saved on this device only')).toBeVisible();
  await page.reload();
  await saveDraft(backend, editor, 'hygiene', { ...hygiene, title: 'From the other window' });
  await goOnline(page);
  await expect(field(page, 'Course title')).toHaveValue('Typed in the basement');
  await expect(text(page, 'also changed in another window')).toBeVisible();
  expect(await storedTitle()).toBe('From the other window');
  await inspect(page, 'learning-builder-details');
  await button(page, 'Keep this version').click();
  await expect(text(page, 'Draft saved')).toBeVisible();
  expect(await storedTitle()).toBe('Typed in the basement');

  await step(page, 'Publish');
  await button(page, 'Delete the draft').click();
  await agree(page, 'Delete the draft');
  await expect(text(page, 'No courses yet')).toBeVisible();

  // A new course that never reached the server is in no list, so it must be saved without its builder.
  await button(page, 'New course').click();
  await expect(field(page, 'Course title')).toBeVisible();
  await goOffline(page);
  await expectOffline(page);
  await field(page, 'Course title').fill('Begun in the basement');
  await expect(text(page, 'Saved on this device only')).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent yet');
  await agree(page, 'Cancel');
  await goOnline(page);
  await expect
    .poll(async () =>
      (await backend.db.collection('courses').get()).docs.map((course) => course.get('title')),
    )
    .toEqual(['Begun in the basement']);
});
