import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent, createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { ports } from '../../dev/emulator-env';
import { LOOPBACK, PROJECT_ID, settingsFor } from '../../dev/ports';
import { startEmulators } from '../../dev/runner/emulators';
import { atExit } from '../../dev/runner/processes';
import { startMailServer } from '../../dev/runner/stack';
import { npm } from '../../scripts/lock-functions';
import { exportApp, packFunctions, packWebBuild } from '../../scripts/release';

export const WORK = '.work/deploy';
const REGION = 'europe-west3';

export const APP_URL = `http://localhost:${ports.app}`;
export const FUNCTIONS_URL = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${REGION}`;

const appSettings = { ...settingsFor(LOOPBACK, ports.app), EXPO_PUBLIC_FUNCTIONS_URL: FUNCTIONS_URL };

export const stayLocal = {
  NODE_OPTIONS: `--require "${resolve('test/deploy/stay-local.cjs')}"`,
  CONNECTIONS_LOG: resolve(WORK, 'connections.log'),
};

const writeSettings = (path, settings) =>
  writeFileSync(
    path,
    Object.entries(settings)
      .map(([name, value]) => `${name}='${value}'\n`)
      .join(''),
  );

/** Builds a release and installs what a deployment uploads, outside the checkout. Returns that project's folder. */
export async function installRelease() {
  const project = mkdtempSync(join(tmpdir(), 'branchline-release-'));
  const functions = join(project, 'functions');
  atExit(() => rmSync(project, { recursive: true, force: true }));
  rmSync(WORK, { recursive: true, force: true });
  for (const file of [
    'firebase.json',
    'firestore.rules',
    'firestore.indexes.json',
    'functions/package.json',
  ]) {
    cpSync(file, join(project, file));
  }
  writeSettings(join(functions, '.env.local'), {
    REGION,
    APP_URL,
    MAIL_FROM: 'Head office <intranet@example.com>',
    ...stayLocal,
  });
  writeSettings(join(functions, '.secret.local'), {
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`,
  });

  await Promise.all([
    exportApp('web', `${WORK}/web`, appSettings).then(() => packWebBuild(`${WORK}/web`, functions)),
    packFunctions(functions).then(() => npm(functions, 'ci', '--omit=dev', '--engine-strict')),
  ]);
  return project;
}

/** The emulator starts a further process for each request that overlaps another. */
const agent = new Agent({ maxSockets: 1 });

/** The emulator serves a function under a path. This gives `web` a host of its own, as Cloud Run does. */
const frontDoor = createServer((incoming, outgoing) => {
  const { method, headers, url } = incoming;
  const onward = request(`${FUNCTIONS_URL}/web${url}`, { method, headers, agent }, (answer) =>
    answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers)),
  );
  incoming.pipe(onward.on('error', () => outgoing.destroy()));
});

export const closeFrontDoor = () => frontDoor.close().closeAllConnections();

export const startRelease = (project) =>
  Promise.all([
    startMailServer(WORK),
    once(frontDoor.listen(ports.app, LOOPBACK), 'listening'),
    startEmulators({ ports, root: project, functions: 'functions', log: `${WORK}/emulators.log` }),
  ]);
