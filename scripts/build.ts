import { parseArgs } from 'node:util';

import { exportApp, packFunctions, packWebBuild } from './release';

const { positionals } = parseArgs({ allowPositionals: true });
const platforms = positionals.length > 0 ? positionals : ['web', 'ios', 'android'];

async function main() {
  for (const platform of platforms) await exportApp(platform, `dist/${platform}`);
  if (!platforms.includes('web')) return;
  await packFunctions('functions');
  await packWebBuild('dist/web', 'functions');
}

void main();
