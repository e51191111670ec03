import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { CHUNK } from '@domain/files/file';
import { FILE_MAX } from '@domain/files/scope';

import { inspect } from './support/inspect';
import { expectOffline, goOffline } from './support/network';
import { button, expect, expectConsoleError, field, signOut, test, text } from './support/test';
import { picture } from '../support/files';

const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

async function photo(name) {
  const marked = picture(1600, 1200).composite([{ input: 'assets/mark.png' }]);
  return { name, mimeType: 'image/jpeg', buffer: await marked.jpeg().toBuffer() };
}

async function choose(page, label, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

const expectDrawn = (image) =>
  expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);

const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('branchline'));
    return resultOf(database.transaction('account').objectStore('account').count());
  });

async function spreadFingers(page, { x, y }, gaps) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, gap] of gaps.entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a profile photo shows on a full device, offline on another, and leaves that on signing out', async ({
  backend,
  device,
}) => {
  const member = await backend.addPerson();
  const [page, tablet] = [
    await device(member, { path: '/profile' }),
    await device(member, { path: '/profile' }),
  ];
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The device is full', 'QuotaExceededError');
    };
  });
  await choose(page, 'Add a photo', { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: randomBytes(100) });
  await expect(text(page, '“broken.jpg” cannot be read.')).toBeVisible();
  await choose(page, 'Add a photo', await photo('me.jpg'));
  await expectDrawn(page.locator('img'));
  expect(await filesOnDevice(page)).toBe(0);
  await expectDrawn(tablet.locator('img'));
  await inspect(tablet, 'files-profile');

  await goOffline(tablet);
  await tablet.reload();
  await expectOffline(tablet);
  await expectDrawn(tablet.locator('img'));
  expect(await filesOnDevice(tablet)).toBe(1);
  await signOut(tablet);
  await expect.poll(() => filesOnDevice(tablet)).toBe(0);

  await button(page, 'Remove photo').click();
  await button(page.getByRole('dialog'), 'Remove photo').click();
  await expect(page.locator('img')).toHaveCount(0);
  await expect.poll(async () => (await backend.db.collection('files').get()).size).toBe(0);
});

test('a failed upload shows Retry in both tabs, and after a restart goes on where it stopped', async ({
  backend,
  device,
}) => {
  const page = await device(await backend.addPerson(), { path: '/tickets/new' });
  await page.getByRole('radio', { name: 'IT', exact: true }).click();
  await field(page, 'Subject').fill('The oven shows an error');
  await choose(page, 'Attach a file', pdf('scan.pdf', Buffer.alloc(FILE_MAX + 1)));
  await expect(text(page, '“scan.pdf” is larger than 10 MB.')).toBeVisible();
  await choose(page, 'Attach a file', pdf('blank.pdf', Buffer.alloc(0)));
  await expect(text(page, '“blank.pdf” is empty.')).toBeVisible();

  const report = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2 * CHUNK)]);
  await choose(page, 'Attach a file', [pdf('Service report.pdf', report), await photo('display.jpg')]);
  await expect(button(page, 'Remove display.jpg')).toBeVisible();

  let broken = true;
  const offsets = [];
  expectConsoleError(page, /net::ERR_FAILED/);
  await page.context().route(/\/parts\/\d+$/, (route, request) => {
    if (request.method() !== 'PUT') return route.continue();
    const offset = Number(request.url().split('/').at(-1));
    if (offset > 0 && (broken || request.frame().page() !== page)) return route.abort();
    offsets.push(offset);
    return route.continue();
  });
  await button(page, 'Send ticket').click();
  await expect(button(page, 'Retry')).toBeVisible();
  const address = page.url();
  await inspect(page, 'files-failed');
  const secondTab = await page.context().newPage();
  await secondTab.goto(address);
  await expect(button(secondTab, 'Retry')).toBeVisible();
  await page.goto(address);
  await expect(button(page, 'Retry')).toBeVisible();

  broken = false;
  await button(page, 'Retry').click();
  await expect(button(secondTab, 'Download Service report.pdf')).toBeVisible();
  await expect(button(secondTab, 'Retry')).toBeHidden();
  expect(offsets).toEqual([0, CHUNK, 2 * CHUNK, 0]);

  const saving = page.waitForEvent('download');
  await button(page, 'Download Service report.pdf').click();
  expect((await readFile(await (await saving).path())).equals(report)).toBe(true);

  await button(page, 'Enlarge display.jpg').click();
  const enlarged = page.getByRole('dialog').getByAltText('display.jpg').last();
  await expectDrawn(enlarged);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await enlarged.boundingBox())?.width).toBe(2 * page.viewportSize().width);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Enlarge display.jpg').click();
  await inspect(page, 'files-preview');

  // What lay between the fingers, 100 points from the edge, stays between them.
  await spreadFingers(page, { x: 100, y: 400 }, [50, 100, 150]);
  await expect
    .poll(() => enlarged.boundingBox())
    .toMatchObject({ x: expect.closeTo(-200, 0), width: expect.closeTo(3 * page.viewportSize().width, 0) });
});
