import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';

import { Problem } from '@/lib/errors';
import { isOnline, useConnection } from '@/stores/connection';

import { watchNetwork } from './network';

/** Firestore reconnects in passing when a token is renewed, which should not flash the offline banner. */
const GRACE = 1500;

let doubt: ReturnType<typeof setTimeout> | undefined;

export function reportServerAnswers(answers: boolean): void {
  clearTimeout(doubt);
  if (answers) useConnection.setState({ serverAnswers: true });
  else doubt = setTimeout(() => useConnection.setState({ serverAnswers: false }), GRACE);
}

export function followConnection(): void {
  useConnection.subscribe((state) => onlineManager.setOnline(isOnline(state)));
  watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }));
}

/** For actions that cannot be queued: says so at once, instead of after a time-out. */
export function requireOnline(): void {
  if (!isOnline()) throw new Problem(t('common.errors.offline'));
}
