import { ports } from './emulator-env';
import { LOOPBACK, PROJECT_ID } from './ports';

const LOCKED = 409;

/** A trigger that is still running may hold a lock, for which the emulator waits only two seconds. */
async function clear(path: string, waits = 40): Promise<void> {
  const response = await fetch(`http://${LOOPBACK}:${path}`, { method: 'DELETE' });
  if (response.status === LOCKED && waits > 0) return clear(path, waits - 1);
  if (!response.ok) throw new Error(`Emptying the project failed: ${await response.text()}`);
}

/** Deletes every document and login in the emulators' project. */
export async function emptyProject(): Promise<void> {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  await clear(`${ports.firestore}/${project}/databases/(default)/documents`);
  await clear(`${ports.auth}/${project}/accounts`);
}
