import { sameSet } from '@domain/common/lists';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { refreshToken, tokenVersion } from '@/api-client/auth';
import { callCommand } from '@/api-client/commands';
import { userSource } from '@/api-client/profile';
import { backoff } from '@/lib/backoff';
import { useSession } from '@/stores/session';

import { reportServerAnswers } from './connection';
import { forgetAllFiles } from './files/cache';
import { keepListening } from './listen';
import { rewatchAll } from './live';
import { mirror } from './mirror';

/**
 * Keeps the session in step with the person's own user document: finishes their invite, renews their token when
 * their roles change, and calls `end` when they are disabled or gone. Returns the way to stop.
 */
export function followOwnProfile(userId: string, end: (reason: unknown) => void): () => void {
  const source = userSource(userId);
  let turn = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function admit(user: User, confirmed: boolean, ownTurn: number, failures = 0) {
    try {
      // The next snapshot then shows them as active.
      if (user.status === 'invited') return await callCommand('auth.activate', {});
      if ((await tokenVersion()) < user.claimsVersion) await refreshToken();
    } catch (error) {
      if (ownTurn !== turn) return;
      if (error instanceof Refusal) return end(error);
      retry = setTimeout(() => void admit(user, confirmed, ownTurn, failures + 1), backoff(failures + 1));
      return;
    }
    // Until the server has set claims for these roles, every query that relies on them would be refused.
    if (ownTurn !== turn || !sameSet(user.claimedRoles, user.roles)) return;

    const before = useSession.getState().user;
    const lostRole = before?.roles.some((role) => !user.roles.includes(role));
    if (lostRole) Promise.all([mirror.forgetAllBut(source), forgetAllFiles()]).catch(console.warn);
    if (lostRole || (before && before.locationId !== user.locationId)) rewatchAll();
    if (confirmed) mirror.writeDoc(source, user).catch(console.warn);
    useSession.setState({ phase: 'signedIn', user });
  }

  const listener = keepListening(
    source,
    ({ data: user, metadata }, complete) => {
      reportServerAnswers(!metadata.fromCache);
      if (!complete) return;
      clearTimeout(retry);
      turn++;
      if (!user) end(new Refusal('common.refusals.signedOut'));
      else if (user.status === 'disabled') end({ code: 'auth/user-disabled' });
      else void admit(user, !metadata.hasPendingWrites, turn);
    },
    () => reportServerAnswers(false),
  );

  return () => {
    turn++;
    clearTimeout(retry);
    listener.stop();
    reportServerAnswers(true);
  };
}
