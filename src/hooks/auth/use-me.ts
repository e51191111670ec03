import { createContext, use } from 'react';

import { hasAccess, type Access } from '@domain/people/roles';
import type { User } from '@domain/people/user';

export const MeContext = createContext<User | null>(null);

/** The signed-in person. */
export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is for screens that need someone signed in');
  return me;
}

export const useCan = (access: Access) => hasAccess(useMe().roles, access);
