export const PROJECT_ID = 'demo-branchline';
export const LOOPBACK = '127.0.0.1';

const usual = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  // The Firebase CLI's own.
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof usual;

/** Every port moves by the same offset, so that tests can run beside `npm run dev`. */
export const portsAt = (offset: number) =>
  Object.fromEntries(Object.entries(usual).map(([name, port]) => [name, port + offset])) as Ports;

export const offsetOf = (appPort: number) => appPort - usual.app;

/** The app's settings for the emulators that go with the app on this host and port. */
export function settingsFor(host: string, appPort: number) {
  const ports = portsAt(offsetOf(appPort));
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
    EXPO_PUBLIC_AUTH_URL: `http://${host}:${ports.auth}`,
    EXPO_PUBLIC_FIRESTORE_URL: `http://${host}:${ports.firestore}`,
  };
}
