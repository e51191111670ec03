import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  setLogLevel,
  terminate,
  waitForPendingWrites,
  type Firestore,
} from 'firebase/firestore';

import type { Settings } from '@/lib/settings';

import { loginPersistence } from './login-persistence';

let current: { app: FirebaseApp; auth: Auth; settings: Settings } | undefined;
let firestore: Firestore | undefined;

export function connect(settings: Settings): void {
  const app = initializeApp({ apiKey: settings.apiKey, projectId: settings.projectId });
  const auth = initializeAuth(app, { persistence: loginPersistence() });
  // Despite its name, this is the SDK's only way to set the address of the Auth server.
  if (settings.authUrl) connectAuthEmulator(auth, settings.authUrl, { disableWarnings: true });
  // Firestore logs a lost connection as an error. Here it is an everyday state, and failures reach their callers.
  setLogLevel('silent');
  current = { app, auth, settings };
}

export function connection() {
  if (!current) throw new Error('connect() must run first');
  return current;
}

export function db(): Firestore {
  if (firestore) return firestore;
  const { app, settings } = connection();
  const server = settings.firestoreUrl ? new URL(settings.firestoreUrl) : undefined;
  return (firestore = initializeFirestore(
    app,
    server ? { host: server.host, ssl: server.protocol === 'https:' } : {},
  ));
}

/** Drops the instance with its memory cache and pending writes, which would otherwise outlive a change of user. */
export async function closeDatabase(): Promise<void> {
  const closing = firestore;
  firestore = undefined;
  if (closing) await terminate(closing);
}

export const writesAnswered = () => waitForPendingWrites(db());

/** Makes Firestore try at once, instead of waiting out its backoff. */
export async function reconnectDatabase(): Promise<void> {
  if (firestore) await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
