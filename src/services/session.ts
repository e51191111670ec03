import { logOut, onLoginChanged } from '@/api-client/auth';
import { userSource } from '@/api-client/profile';
import { usePreferences } from '@/lib/preferences';
import { useSession } from '@/stores/session';

import { accountStorage } from './account-storage';
import { mirror } from './mirror';
import { followOwnProfile } from './own-profile';
import { unregisterDevice } from './push/registration';
import { tearDown } from './teardown';

let open: { userId: string; stop: () => void } | null = null;
let transitions = Promise.resolve();

async function enter(userId: string): Promise<void> {
  await accountStorage.open(userId);
  const user = (await mirror.readDoc(userSource(userId))) ?? null;
  const stop = followOwnProfile(userId, (endedBy) => {
    useSession.setState({ endedBy });
    void logOut();
  });
  open = { userId, stop };
  useSession.setState({ phase: user ? 'signedIn' : 'entering', user, endedBy: null });
}

async function leave(nextUserId: string | null): Promise<void> {
  open?.stop();
  open = null;
  useSession.setState({ phase: 'signedOut', user: null });
  await tearDown(nextUserId);
}

/** One change of person at a time, so that a teardown never runs into the next session. */
function switchTo(whom: () => Promise<string | null | undefined>): void {
  transitions = transitions
    .then(async () => {
      const userId = await whom();
      if (userId === undefined || userId === open?.userId) return;
      if (open || !userId) await leave(userId);
      if (userId) await enter(userId);
    })
    .catch(console.error);
}

export function startSession(): void {
  useSession.subscribe(({ user }) => {
    if (user && user.locale !== usePreferences.getState().locale)
      usePreferences.setState({ locale: user.locale });
  });
  // Firebase asks its server before it names the signed-in person, which takes long with bad reception.
  // The mirror opens meanwhile.
  switchTo(async () => (await accountStorage.owner()) || undefined);
  onLoginChanged((userId) => switchTo(async () => userId));
}

export async function signOut(): Promise<void> {
  await unregisterDevice();
  await logOut();
}
