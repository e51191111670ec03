import { MANY_CORES, WORKER_OFFSETS } from './support/own-ports';

import { rmSync } from 'node:fs';

import { portsAt } from '../dev/ports';
import { findChromium } from '../dev/runner/checks';
import { atExit, runProgram } from '../dev/runner/processes';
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
  const stacks = WORKER_OFFSETS.slice(0, inBrowser ? undefined : 1).map(portsAt);
  for (const ports of stacks) await checkMachine(ports);
  if (inBrowser) findChromium();

  rmSync(FOLDER, { recursive: true, force: true });
  console.log(`Starting the servers; their logs are in ${FOLDER}.`);
  const functions = inBrowser ? await bundleDevFunctions() : undefined;
  const [web] = await Promise.all([
    inBrowser && exportWeb('dev'),
    ...stacks.map((ports, index) => startStack(`${FOLDER}/${index + 1}`, functions, [], ports)),
  ]);
  if (web) for (const ports of stacks) await serveFolder(web, ports.app);

  // Or a suite that Ctrl-C has ended would be followed by the next.
  const run = new AbortController();
  atExit(() => run.abort());

  const failed = [];
  async function runInTurn(some) {
    for (const [name, [command, ...own]] of some)
      await runTool(command, [...own, ...args], { signal: run.signal }).catch(() => failed.push(name));
  }
  // The browser's tests, which come last, spend much of their time waiting.
  const lanes = MANY_CORES ? [chosen.slice(0, -1), chosen.slice(-1)] : [chosen];
  await Promise.all(lanes.map(runInTurn));
  if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
  return failed.length > 0 ? 1 : 0;
});
