import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { webServer } from '@server/web/server';

import { writeServiceWorker } from '../../scripts/write-service-worker';

test('a browser keeps the newest release, and starts it when the server fails or hangs', async ({ page }) => {
  let answer;
  const server = createServer((...exchange) => answer(...exchange)).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  async function release(name) {
    const [folder, script] = [test.info().outputPath(name), `/_expo/static/${name}.js`];
    mkdirSync(join(folder, '_expo/static'), { recursive: true });
    writeFileSync(join(folder, script), `document.body.append('${name}')`);
    writeFileSync(join(folder, 'index.html'), `<body><script src="${script}"></script>`);
    await writeServiceWorker(folder);
    answer = webServer(folder, url);
  }
  async function expectStart(name) {
    await page.goto(`${url}/news`);
    await expect(page.locator('body')).toHaveText(name);
  }
  const isKept = (name) =>
    page.evaluate(async (path) => !!(await caches.match(path)), `/_expo/static/${name}.js`);

  await release('first');
  await expectStart('first');
  await page.evaluate(async () => {
    await navigator.serviceWorker.register('/service-worker.js');
    await navigator.serviceWorker.ready;
  });

  await release('second');
  await expectStart('second');
  await expect.poll(async () => [await isKept('first'), await isKept('second')]).toEqual([false, true]);

  answer = (_, response) => response.writeHead(503).end();
  await expectStart('second');
  answer = () => {};
  await expectStart('second');
  server.close().closeAllConnections();
});
