import type { User } from '../people/user';

/** The keys under which posts reach a person. A guest's location never opens a post. */
export function audienceKeysOf({ roles, locationId }: Pick<User, 'roles' | 'locationId'>): string[] {
  if (roles.includes('guest')) return ['guest'];
  return locationId ? [...roles, `location:${locationId}`] : [...roles];
}
