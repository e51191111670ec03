import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SetupError } from './checks';

const START_LIMIT = 300_000;
const STOP_LIMIT = 60_000;

const cleanups: (() => unknown)[] = [];
let stopping: Promise<never> | undefined;

/** Runs when the program ends, last registered first. */
export const atExit = (cleanup: () => unknown) => void cleanups.push(cleanup);

function stop(code: number): Promise<never> {
  return (stopping ??= (async () => {
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(code);
  })());
}

function fail(error: unknown): Promise<never> {
  if (!stopping) console.error(error instanceof SetupError ? error.message : error);
  return stop(1);
}

/** Runs a program's `main`, and stops all that it started when it returns its exit code, fails or is interrupted. */
export function runProgram(main: () => Promise<number>, codeWhenInterrupted = 130): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stop(codeWhenInterrupted));
  process.on('uncaughtException', (error) => void fail(error));
  main().then(stop, fail);
}

export interface Service {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string | undefined>;
  cwd?: string;
  log: string;
  isReady: () => Promise<boolean>;
}

/** Starts a server and waits until it is ready. It gets its own process group, so that Ctrl-C reaches it once, from us. */
export async function startService({ name, command, args, env, cwd, log, isReady }: Service): Promise<void> {
  if (stopping) await stopping;
  mkdirSync(dirname(log), { recursive: true });
  const output = openSync(log, 'w');
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  const exited = once(child, 'exit');
  exited.then(() => fail(new SetupError(`${name} stopped unexpectedly. See ${log}.`)), fail);

  atExit(async () => {
    child.kill('SIGINT');
    await Promise.race([exited, sleep(STOP_LIMIT)]);
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // Nothing of its group was left.
    }
  });

  const deadline = Date.now() + START_LIMIT;
  while (!(await isReady().catch(() => false))) {
    if (Date.now() > deadline) throw new SetupError(`${name} did not start in time. See ${log}.`);
    await sleep(200);
  }
}

export const answers = (url: string) => async () => (await fetch(url)).ok;
