import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { LOOPBACK, offsetOf, PROJECT_ID, type Ports } from '../ports';
import { atExit, startService } from './processes';

/** Keeps the Firebase CLI, and the Google libraries under it, from calling anything outside this machine. */
function offlineFirebase(ports: Ports) {
  const home = mkdtempSync(join(tmpdir(), 'branchline-'));
  atExit(() => rmSync(home, { recursive: true, force: true }));
  mkdirSync(join(home, 'configstore'));
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    XDG_CONFIG_HOME: home,
    // The CLI finds a project's running emulators through a file here, and two stacks share the project's name.
    TMPDIR: home,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  };
}

export interface EmulatorOptions {
  ports: Ports;
  /** The folder with the functions' package.json. Without it, only Auth and Firestore start. */
  functions?: string;
  /** The folder with firebase.json and the rules. */
  root?: string;
  log: string;
  args?: string[];
}

export async function startEmulators({
  ports,
  functions,
  root = '.',
  log,
  args = [],
}: EmulatorOptions): Promise<void> {
  const at = (port: number) => ({ host: LOOPBACK, port });
  const emulators = {
    auth: at(ports.auth),
    firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
    functions: at(ports.functions),
    hub: at(ports.hub),
    logging: at(ports.logging),
    eventarc: at(ports.eventarc),
    tasks: at(ports.tasks),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  // The CLI reads rules only from beneath its config, so this file has to sit at the root.
  const config = resolve(root, `firebase.${ports.hub}.json`);
  const deployed = JSON.parse(await readFile(join(root, 'firebase.json'), 'utf8')) as { functions: object };
  writeFileSync(
    config,
    JSON.stringify({
      firestore: { rules: 'firestore.rules' },
      functions: functions && { ...deployed.functions, source: functions },
      emulators,
    }),
  );
  atExit(() => rmSync(config, { force: true }));

  await startService({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--config',
      config,
      '--only',
      `auth,firestore${functions ? ',functions' : ''}`,
      ...args,
    ],
    env: { ...offlineFirebase(ports), BRANCHLINE_PORT_OFFSET: String(offsetOf(ports.app)) },
    cwd: root,
    log,
    isReady: async () => (await readFile(log, 'utf8')).includes('All emulators ready'),
  });
}
