import './support/own-ports';

import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { ports } from '../dev/emulator-env';
import { findChromium } from '../dev/runner/checks';
import { runProgram } from '../dev/runner/processes';
import { bundleDevFunctions, checkMachine, startStack } from '../dev/runner/stack';
import { exportWeb, serveFolder } from '../dev/runner/web-build';
import { runTool } from '../scripts/run-tool';

const FOLDER = '.work/test';

const [which, ...args] = process.argv.slice(2);

const suites = {
  unit: ['vitest', 'run', '--project', 'unit'],
  components: ['jest'],
  server: ['vitest', 'run', '--project', 'server'],
  e2e: ['playwright', 'test'],
};

runProgram(async () => {
  const chosen = Object.entries(suites).filter(([name]) => which === 'all' || which === name);
  const inBrowser = which !== 'server';
  await checkMachine();
  if (inBrowser) findChromium();

  rmSync(FOLDER, { recursive: true, force: true });
  console.log(`Starting the servers; their logs are in ${FOLDER}.`);
  await Promise.all([
    startStack(FOLDER, inBrowser ? await bundleDevFunctions() : undefined),
    inBrowser && exportWeb('dev').then((folder) => serveFolder(folder, ports.app)),
  ]);

  const failed = [];
  async function runInTurn(some) {
    for (const [name, [command, ...own]] of some)
      await runTool(command, [...own, ...args]).catch(() => failed.push(name));
  }
  // The browser's tests come last and run one at a time, which leaves cores for the others.
  const lanes = availableParallelism() >= 4 ? [chosen.slice(0, -1), chosen.slice(-1)] : [chosen];
  await Promise.all(lanes.map(runInTurn));
  if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
  return failed.length > 0 ? 1 : 0;
});
