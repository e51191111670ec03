import { z } from 'zod';

import { id } from '../common/fields';
import { matchesSearch, searchKeyOf } from '../common/text';
import { role } from './roles';
import { STATUSES, type User } from './user';

/** A status, or `failed` for those of the invited whose mail could not be sent. */
export const STANDINGS = [...STATUSES, 'failed'] as const;
export type Standing = (typeof STANDINGS)[number];

export const standingOf = ({ status, inviteState }: Pick<User, 'status' | 'inviteState'>): Standing =>
  inviteState === 'failed' ? 'failed' : status;

export const SEARCH_MAX = 254;

export const peopleFilter = z
  .object({ search: z.string().max(SEARCH_MAX), role, locationId: id, standing: z.enum(STANDINGS) })
  .partial();
export type PeopleFilter = z.infer<typeof peopleFilter>;

type Condition = [field: string, operator: '==' | 'array-contains', value: string];

/** What Firestore can check of a filter. It looks into one array a query, so `matchesFilter` does the rest. */
export function conditionsOf({ search = '', role: held, locationId, standing }: PeopleFilter): Condition[] {
  const key = searchKeyOf(search);
  const conditions: Condition[] = [];
  // The longest word of an address is often its domain, which everyone shares.
  if (key) conditions.push(['searchKeys', 'array-contains', searchKeyOf(search.replace(/@\S*/, '')) ?? key]);
  else if (held) conditions.push(['roles', 'array-contains', held]);
  if (locationId) conditions.push(['locationId', '==', locationId]);
  if (standing) conditions.push([standing === 'failed' ? 'inviteState' : 'status', '==', standing]);
  return conditions;
}

export const matchesFilter = ({ search = '', role: held, locationId }: PeopleFilter, person: User) =>
  (!locationId || person.locationId === locationId) &&
  (!held || person.roles.includes(held)) &&
  (!search || matchesSearch(search, person.displayName, person.email));
