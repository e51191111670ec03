import { LOOPBACK, portsAt } from './ports';

/** The ports of the stack that this process belongs to. */
export const ports = portsAt(Number(process.env.BRANCHLINE_PORT_OFFSET ?? 0));

// Imported before any Google library, which would otherwise look for credentials at a metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
