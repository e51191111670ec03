import { Refusal, type RefusalKey } from '@domain/refusal';

import { codeOf } from './errors';

const PASSING: RefusalKey[] = [
  'common.refusals.signedOut',
  'common.refusals.staleToken',
  'common.refusals.tooOften',
];

const FINAL_CODES = ['permission-denied', 'invalid-argument', 'not-found', 'already-exists'];

/** Whether the server said no to the request itself, so that waiting would not help. A time-out is no refusal. */
export const isRefusal = (error: unknown) =>
  error instanceof Refusal ? !PASSING.includes(error.key) : FINAL_CODES.includes(codeOf(error));
