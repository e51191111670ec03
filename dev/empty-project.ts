import { ports } from './emulator-env';
import { LOOPBACK, PROJECT_ID } from './ports';

/** Deletes every document and login in the emulators' project. */
export async function emptyProject(): Promise<void> {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  for (const path of [
    `${ports.firestore}/${project}/databases/(default)/documents`,
    `${ports.auth}/${project}/accounts`,
  ]) {
    const response = await fetch(`http://${LOOPBACK}:${path}`, { method: 'DELETE' });
    if (!response.ok) throw new Error(`Emptying the project failed: ${await response.text()}`);
  }
}
