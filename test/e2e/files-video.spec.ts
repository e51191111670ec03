import { inspect } from './support/inspect';
import { goOffline, goOnline } from './support/network';
import { expect, test, text } from './support/test';
import { publishVideoCourse } from '../../dev/video-course';
import { addSampleVideo } from '../../dev/sample/video';

test('a video plays with and without native HLS, and carries on after a lost connection', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor'] });
  const path = await publishVideoCourse(
    backend,
    editor,
    'hands',
    await addSampleVideo(backend.ctx, 'hands', editor.id),
  );
  const page = await device(await backend.addPerson(), { path });
  const video = page.locator('video');
  const position = () => video.evaluate((element) => element.currentTime);
  async function playTo(seconds) {
    await video.evaluate((element) => Object.assign(element, { muted: true }).play());
    await expect.poll(position).toBeGreaterThan(seconds);
    await video.evaluate((element) => element.pause());
    return position();
  }

  await expect(video).toHaveAttribute('src', /\.m3u8$/);
  const reached = await playTo(2);
  await inspect(page, 'video-player');
  await goOffline(page);
  await expect(text(page, 'Video needs a connection')).toBeVisible();
  await inspect(page, 'video-offline');
  await goOnline(page);
  await expect.poll(position).toBeCloseTo(reached, 0);

  await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ''));
  await page.reload();
  await expect(video).toHaveJSProperty('videoWidth', 640);
  expect(await video.evaluate((element) => element.currentSrc)).toMatch(/^blob:/);
  await playTo(reached + 1);
});
