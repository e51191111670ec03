import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build } from 'esbuild';

import { functionsBundle } from './bundle-functions';
import { offlineExpo } from './expo-env';
import { lockFunctions } from './lock-functions';
import { runTool } from './run-tool';
import { writeServiceWorker } from './write-service-worker';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Bundles the production app. Its settings come from the environment and `.env`, unless they are given. */
export async function exportApp(platform: string, folder: string, settings = {}): Promise<void> {
  await runTool('expo', ['export', '-p', platform, '--output-dir', folder, ...bytecode], {
    env: { ...offlineExpo, ...settings },
  });
  if (platform === 'web') await writeServiceWorker(folder);
}

/** Writes the production entry and a lockfile into a functions folder. */
export async function packFunctions(folder: string): Promise<void> {
  const options = functionsBundle('functions/src/index.ts', join(folder, 'lib/index.js'));
  const { metafile } = await build({ ...options, metafile: true });
  const strays = Object.keys(metafile.inputs).filter((path) => !/^(domain|functions)\//.test(path));
  if (strays.length > 0) {
    await rm(join(folder, 'lib'), { recursive: true });
    throw new Error(`The functions must not hold ${strays.join(', ')}`);
  }
  await lockFunctions(folder);
}

async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
}

/** Gives a functions folder the web build to serve, compressed once here so that no request waits for that. */
export async function packWebBuild(webBuild: string, folder: string): Promise<void> {
  const web = join(folder, 'lib/web');
  await rm(web, { recursive: true, force: true });
  await cp(webBuild, web, { recursive: true });
  const texts = (await readdir(web, { recursive: true })).filter((name) => /\.(js|css|html)$/.test(name));
  await Promise.all(texts.map((name) => compress(join(web, name))));
}
