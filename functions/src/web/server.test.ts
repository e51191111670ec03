import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { webServer } from './server';

async function serve(appUrlOf = (own) => own) {
  const folder = mkdtempSync(join(tmpdir(), 'branchline-web-'));
  mkdirSync(join(folder, '_expo/static'), { recursive: true });
  writeFileSync(join(folder, 'index.html'), 'the page');
  writeFileSync(join(folder, '_expo/static/app-1.js.gz'), gzipSync('the code'));
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const own = `http://127.0.0.1:${server.address().port}`;
  server.on('request', webServer(folder, appUrlOf(own)));
  onTestFinished(() => {
    server.close();
    rmSync(folder, { recursive: true });
  });
  return (path, init = {}) => fetch(own + path, { redirect: 'manual', ...init });
}

test('every route gets the page, which is never cached and names no referrer', async () => {
  const response = await (await serve())('/invite/secret', { headers: { range: 'bytes=5-2' } });
  expect(await response.text()).toBe('the page');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'referrer-policy': 'no-referrer',
  });
});

test('scripts are compressed and cached for good, and one of an earlier release is not found', async () => {
  const get = await serve();
  const script = await get('/_expo/static/app-1.js');
  expect(await script.text()).toBe('the code');
  expect(script.headers.get('cache-control')).toContain('immutable');
  const gone = await get('/_expo/static/app-0.js');
  expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, null]);
  expect((await get('/', { method: 'POST' })).status).toBe(405);
});

test('another address of the function leads to APP_URL, which must have no path', async () => {
  const moved = await (await serve(() => 'https://intranet.example.com'))('/news/a?b=c');
  expect(moved.headers.get('location')).toBe('https://intranet.example.com/news/a?b=c');
  const misconfigured = await (await serve((own) => `${own}/web`))('/');
  expect(await misconfigured.text()).toContain('APP_URL must be an address without a path');
});
