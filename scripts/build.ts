import { cp, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { build } from 'esbuild';

import { functionsBundle } from './bundle-functions';
import { offlineExpo } from './expo-env';
import { runTool } from './run-tool';

const { positionals } = parseArgs({ allowPositionals: true });
const platforms = positionals.length > 0 ? positionals : ['web', 'ios', 'android'];

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

async function main() {
  for (const [index, platform] of platforms.entries()) {
    // Metro caches the values of EXPO_PUBLIC_* settings, so a release starts from an empty cache.
    const cache = index === 0 ? ['--clear'] : [];
    await runTool(
      'expo',
      ['export', '-p', platform, '--output-dir', `dist/${platform}`, ...cache, ...bytecode],
      { env: offlineExpo },
    );
  }
  await rm('functions/lib', { recursive: true, force: true });
  await build(functionsBundle('functions/src/index.ts', 'functions/lib/index.js'));
  await cp('dist/web', 'functions/lib/web', { recursive: true });
}

void main();
