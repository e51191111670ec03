import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

import { build } from 'esbuild';

import { FINGERPRINTED } from '@server/web/server';

const hashOf = (text: string) => createHash('sha256').update(text).digest('base64');

/** Adds the service worker to a web build, with the list of that build's files. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const files = (await readdir(folder, { recursive: true }))
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .filter((path) => FINGERPRINTED.test(path))
    .sort();
  const release = { id: hashOf(page + files.join()), pageIntegrity: `sha256-${hashOf(page)}`, files };
  await build({
    entryPoints: ['src/service-worker.js'],
    outdir: folder,
    define: { RELEASE: JSON.stringify(release) },
    minify: true,
  });
}
