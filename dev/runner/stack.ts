import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { context } from 'esbuild';

import { functionsBundle } from '../../scripts/bundle-functions';
import { ports as ownPorts } from '../emulator-env';
import { LOOPBACK } from '../ports';
import { requireFreePort, requireProgram } from './checks';
import { startEmulators } from './emulators';
import { answers, atExit, startService } from './processes';

export async function checkMachine(ports = ownPorts): Promise<void> {
  requireProgram(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools@14');
  requireProgram(['java'], 'The Firestore emulator needs Java 17 or later.');
  for (const [use, port] of Object.entries(ports)) await requireFreePort(LOOPBACK, port, use);
}

export function startMailServer(folder: string, ports = ownPorts): Promise<void> {
  const mail = join(folder, 'mail');
  mkdirSync(mail, { recursive: true });
  return startService({
    name: 'The mail server',
    command: process.execPath,
    args: [
      require.resolve('maildev/bin/maildev'),
      '--ip',
      LOOPBACK,
      '--smtp',
      `${ports.smtp}`,
      '--web',
      `${ports.inbox}`,
      '--mail-directory',
      mail,
    ],
    log: join(folder, 'mail.log'),
    isReady: answers(`http://${LOOPBACK}:${ports.inbox}/healthz`),
  });
}

/** Bundles the dev entry of the functions and returns its folder. */
export async function bundleDevFunctions({ watch = false } = {}): Promise<string> {
  const bundler = await context(functionsBundle('dev/functions/index.ts', 'dev/functions/lib/index.js'));
  atExit(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
  return 'dev/functions';
}

/** Starts the emulators and the mail server, with their logs and mails in `folder`. */
export async function startStack(
  folder: string,
  functions?: string,
  args?: string[],
  ports = ownPorts,
): Promise<void> {
  await Promise.all([
    startMailServer(folder, ports),
    startEmulators({ ports, functions, args, log: join(folder, 'emulators.log') }),
  ]);
}
