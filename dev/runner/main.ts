import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { ports } from '../emulator-env';

import { connectBackend } from '../backend';
import logins from '../logins.json';
import { LOOPBACK, settingsFor } from '../ports';
import { addSampleFranchise } from '../sample';
import { addAdmin } from '../sample/people';
import { requireFreePort, SetupError } from './checks';
import { forward } from './forward';
import { startMetro } from './metro';
import { runProgram } from './processes';
import { bundleDevFunctions, checkMachine, startStack } from './stack';

const SWEEP_EVERY = 10_000;
const FOR_PHONES = ['app', 'auth', 'firestore', 'functions', 'inbox'] as const;

function readOptions() {
  try {
    return parseArgs({ options: { empty: { type: 'boolean' }, host: { type: 'string' } } }).values;
  } catch {
    throw new SetupError('Usage: npm run dev [-- --empty] [-- --host ADDRESS]');
  }
}

function announce(host: string, folder: string, shown: typeof logins): void {
  const lines = [
    'Branchline is ready. Ctrl-C stops it and keeps the data.',
    '',
    `  App         http://${host}:${ports.app}`,
    `  Phone       exp://${host}:${ports.app}`,
    `  Mail inbox  http://${host}:${ports.inbox}`,
    `  Emulators   Auth ${host}:${ports.auth}, Firestore ${host}:${ports.firestore}, Functions ${host}:${ports.functions}`,
    `  Data, logs  ${folder}`,
    '',
    ...shown.map(({ role, email, password }) => `  ${role.padEnd(12)}${email.padEnd(22)}${password}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

runProgram(async () => {
  const { empty, host } = readOptions();
  const folder = join(
    '.work',
    [empty ? 'empty' : 'sample', process.env.BRANCHLINE_PORT_OFFSET].filter(Boolean).join('-'),
  );
  const data = join(folder, 'data');

  await checkMachine();
  const outside =
    host && ![LOOPBACK, 'localhost'].includes(host) ? FOR_PHONES.map((use) => ({ host, use })) : [];
  for (const { host, use } of outside) await requireFreePort(host, ports[use], use);
  process.env.BRANCHLINE_HOST = host ?? 'localhost';

  console.log('Starting the emulators, the mail server and the app…');
  const backend = connectBackend();
  async function startServer() {
    const keep = ['--export-on-exit', data, ...(existsSync(data) ? ['--import', data] : [])];
    await startStack(folder, await bundleDevFunctions({ watch: true }), keep);
    if ((await backend.db.collection('users').limit(1).get()).empty)
      await (empty ? addAdmin(backend) : addSampleFranchise());
  }
  await Promise.all([startServer(), startMetro(folder, host)]);
  // Only now, because Expo would take a forwarded port for a busy one.
  for (const { host, use } of outside) await forward(host, ports[use]);
  announce(host ?? 'localhost', folder, empty ? logins.filter(({ role }) => role === 'admin') : logins);

  // In the emulator rather than in this process, which would go on running the code that it started with.
  const sweepUrl = `${settingsFor(LOOPBACK, ports.app).EXPO_PUBLIC_FUNCTIONS_URL}/sweepNow`;
  for (;;) {
    const answer = await fetch(sweepUrl, { method: 'POST' }).catch(() => undefined);
    if (answer?.ok === false) console.error(`A sweep failed. See ${join(folder, 'emulators.log')}.`);
    await sleep(SWEEP_EVERY);
  }
}, 0);
