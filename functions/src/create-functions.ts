import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { Refusal, type RefusalKey } from '@domain/refusal';

import { areas } from './areas';
import type { Context, Services, Trigger } from './core/context';
import { JOB_MEMORY } from './core/jobs';
import { sweep } from './core/sweep';
import { dispatch } from './dispatch';
import { serveFiles } from './files/endpoint';

const longRunning = { timeoutSeconds: 540, memory: '512MiB' } as const;

const statusOf: Partial<Record<RefusalKey, FunctionsErrorCode>> = {
  'common.refusals.signedOut': 'unauthenticated',
  'common.refusals.staleToken': 'permission-denied',
  'common.refusals.forbidden': 'permission-denied',
  'common.refusals.invalidInput': 'invalid-argument',
  'common.refusals.notFound': 'not-found',
  'common.refusals.tooOften': 'resource-exhausted',
};

/** Every deployed function. Settings can be read only once a function runs, so `connect` is called then. */
export function createFunctions(connect: () => Services) {
  let connected: Context | undefined;
  const context = () => (connected ??= { ...connect(), areas });

  const deploy = ({ document, on, run, memory = longRunning.memory }: Trigger) => {
    const options = { document, retry: true, ...longRunning, memory };
    const handle = ({ params }: { params: Record<string, string> }) =>
      run(context(), params.id ?? '', params);
    return on === 'create' ? onDocumentCreated(options, handle) : onDocumentWritten(options, handle);
  };
  const triggers = areas.flatMap((area) => Object.entries(area.triggers ?? {}));

  return {
    ...Object.fromEntries(triggers.map(([name, trigger]) => [name, deploy(trigger)])),
    sweep: onSchedule({ schedule: 'every 1 minutes', ...longRunning, memory: JOB_MEMORY }, () =>
      sweep(context(), ['sweeps']),
    ),
    // The scheduler starts no run while the last one is going, so a long sweep would make these late.
    punctualSweep: onSchedule({ schedule: 'every 1 minutes', memory: longRunning.memory }, () =>
      sweep(context(), ['punctual']),
    ),
    // Each request may hold a decoded photo, so an instance takes few at once. Tokens, not cookies, say who asks.
    files: onRequest({ ...longRunning, memory: '1GiB', concurrency: 16, cors: true }, (request, response) =>
      serveFiles(context(), request, response),
    ),
    command: onCall({ ...longRunning, memory: '1GiB' }, async ({ data, auth }) => {
      try {
        return await dispatch(context(), data, auth?.token);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { key, params } = error;
        throw new HttpsError(statusOf[key] ?? 'failed-precondition', key, { key, params });
      }
    }),
  };
}
