import { create } from 'zustand';

import type { User } from '@domain/people/user';

interface Session {
  /** `entering`: there is a login, but its profile has not arrived yet. */
  phase: 'starting' | 'signedOut' | 'entering' | 'signedIn';
  user: User | null;
  /** Why the person was signed out, if it was not their choice. */
  endedBy: unknown;
}

export const useSession = create<Session>(() => ({ phase: 'starting', user: null, endedBy: null }));
