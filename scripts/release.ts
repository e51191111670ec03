import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { functionsBundle } from './bundle-functions';
import { offlineExpo } from './expo-env';
import { lockFunctions } from './lock-functions';
import { runTool } from './run-tool';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Bundles the production app. Its settings come from the environment and `.env`, unless they are given. */
export const exportApp = (platform: string, folder: string, settings = {}) =>
  runTool('expo', ['export', '-p', platform, '--output-dir', folder, ...bytecode], {
    env: { ...offlineExpo, ...settings },
  });

/** Done once here, so that the function spends no time on it. */
async function compress(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) {
    if (!/\.(js|css|html)$/.test(name)) continue;
    const path = join(folder, name);
    const content = await readFile(path);
    await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(
      `${path}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
  }
}

/** Makes a functions folder ready to deploy: the production entry, the web build that it serves, and a lockfile. */
export async function packFunctions(webBuild: string, folder: string): Promise<void> {
  const lib = join(folder, 'lib');
  await rm(lib, { recursive: true, force: true });
  await build(functionsBundle('functions/src/index.ts', join(lib, 'index.js')));
  await cp(webBuild, join(lib, 'web'), { recursive: true });
  await compress(join(lib, 'web'));
  await lockFunctions(folder);
}
