import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runTool } from './run-tool';

const LOCK = 'package-lock.json';

/**
 * Writes a lockfile for the functions alone into `folder`. A deployment uploads only that folder, and would
 * otherwise install the newest versions instead of the tested ones.
 */
export async function lockFunctions(folder: string): Promise<void> {
  const lock = JSON.parse(await readFile(LOCK, 'utf8')) as { packages: Record<string, { link?: boolean }> };
  const entries = Object.entries(lock.packages);
  const hoisted = entries.filter(([path, { link }]) => path.startsWith('node_modules/') && !link);
  const own = entries
    .filter(([path]) => path.split('/')[0] === 'functions')
    .map(([path, entry]) => [path.slice('functions/'.length), entry] as const);

  // npm drops what the functions do not need. It has to run outside the checkout, where they are a workspace.
  const cwd = await mkdtemp(join(tmpdir(), 'branchline-lock-'));
  try {
    await copyFile('functions/package.json', join(cwd, 'package.json'));
    await writeFile(
      join(cwd, LOCK),
      JSON.stringify({ ...lock, packages: Object.fromEntries([...hoisted, ...own]) }),
    );
    await npm(cwd, 'install', '--package-lock-only', '--omit-lockfile-registry-resolved');
    await copyFile(join(cwd, LOCK), join(folder, LOCK));
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}

export function npm(cwd: string, ...args: string[]): Promise<void> {
  const quietly = ['--prefer-offline', '--no-audit', '--no-fund', '--no-update-notifier', '--loglevel=error'];
  return runTool('npm', [...args, ...quietly], { cwd });
}
