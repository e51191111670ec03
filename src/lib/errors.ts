import { t, type ParseKeys } from 'i18next';

import { Refusal } from '@domain/refusal';

/** A failure on the device whose message is already written for the person. */
export class Problem extends Error {}

/** The code of an error from the Firebase SDK, such as `permission-denied` or `auth/user-disabled`. */
export function codeOf(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

const messages: Record<string, ParseKeys> = {
  // Production answers with the first for both a wrong password and an unknown address; the emulator tells them apart.
  'auth/invalid-credential': 'auth.errors.wrongPassword',
  'auth/wrong-password': 'auth.errors.wrongPassword',
  'auth/user-not-found': 'auth.errors.wrongPassword',
  'auth/user-disabled': 'auth.errors.disabled',
  'auth/too-many-requests': 'auth.errors.tooManyAttempts',
  'auth/expired-action-code': 'auth.errors.resetLinkSpent',
  'auth/invalid-action-code': 'auth.errors.resetLinkSpent',
  'auth/network-request-failed': 'common.errors.offline',
  unavailable: 'common.errors.offline',
  'permission-denied': 'common.refusals.forbidden',
  'functions/deadline-exceeded': 'common.errors.slow',
  // The SDK reports a call that reached no server as internal too.
  'functions/internal': 'common.errors.server',
  'functions/unavailable': 'common.errors.server',
};

/** What to tell the person about any failure. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return t(error.key, { replace: error.params });
  if (error instanceof Problem) return error.message;
  return t(messages[codeOf(error)] ?? 'common.errors.unknown');
}
