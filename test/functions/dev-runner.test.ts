import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { connect } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import logins from '../../dev/logins.json';
import { portsAt } from '../../dev/ports';

// The release test, which runs at the same time, has the ports at 2,000.
const offset = Number(process.env.BRANCHLINE_PORT_OFFSET) + 3000;
const ports = portsAt(offset);
const folder = `.work/empty-${offset}`;

function runDev(args, env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/runner/main.ts', ...args], {
    env: { ...process.env, NODE_ENV: undefined, BRANCHLINE_PORT_OFFSET: `${offset}`, ...env },
  });
  const run = {
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    interrupt: () => child.kill('SIGINT'),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  onTestFinished(async () => {
    run.interrupt();
    await run.exited;
  });
  return run;
}

function listens(host, port) {
  const socket = connect(port, host);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

test('a missing prerequisite gets one line', async () => {
  const run = runDev([], { PATH: '' });
  expect(await run.exited).toBe(1);
  expect(run.output).toMatch(/^firebase was not found\. Install the Firebase CLI.*\n$/);
});

test('--empty --host serves the app on that address alone, and Ctrl-C stops everything and keeps the data', async () => {
  rmSync(folder, { recursive: true, force: true });
  const run = runDev(['--empty', '--host', '127.0.0.2']);
  await expect
    .poll(() => run.output, { timeout: 300_000, interval: 500 })
    .toMatch(/Branchline is ready|is in use|\.log\./);
  expect(run.output).toContain(`http://127.0.0.2:${ports.app}`);
  expect(run.output.match(/\S+@example\.com/g)).toEqual(['admin@example.com']);

  const manifest = await fetch(`http://127.0.0.2:${ports.app}`, {
    headers: { 'expo-platform': 'ios', accept: 'application/expo+json' },
  });
  expect((await manifest.json()).extra.expoClient).toMatchObject({
    name: 'Branchline',
    hostUri: `127.0.0.2:${ports.app}`,
  });
  const signIn = await fetch(
    `http://127.0.0.2:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: logins[0].email, password: logins[0].password }),
    },
  );
  expect(signIn.status).toBe(200);
  for (const [use, port] of Object.entries(ports)) expect(await listens('127.0.0.3', port), use).toBe(false);

  const second = runDev([]);
  expect(await second.exited).toBe(1);
  expect(second.output).toMatch(new RegExp(`^Port ${ports.app} \\(app\\) is in use\\..*\\n$`));

  run.interrupt();
  expect(await run.exited).toBe(0);
  for (const [use, port] of Object.entries(ports)) expect(await listens('127.0.0.1', port), use).toBe(false);
  expect(existsSync(`${folder}/data/firebase-export-metadata.json`)).toBe(true);
}, 400_000);
