import type { Query } from 'firebase-admin/firestore';

import { chunked } from '@domain/common/lists';
import { isAllStaff, keysOfAudience, type Audience } from '@domain/news/audience';
import type { UserStatus } from '@domain/people/user';

import type { Context } from '../core/context';

/** The most alternatives that one query may hold. */
export const DISJUNCTIONS_MAX = 30;

const withStatus = (ctx: Context, status: UserStatus) =>
  ctx.db.collection('users').where('status', '==', status);

const holding = (people: Query, keys: string[]) => people.where('audienceKeys', 'array-contains-any', keys);

/** Finds every active person who holds one of the keys, and with too many keys for one query, the others too. */
export function candidatesFor(ctx: Context, keys: string[]): Query {
  const active = withStatus(ctx, 'active');
  return keys.length > DISJUNCTIONS_MAX ? active : holding(active, keys);
}

async function total(queries: Query[]): Promise<number> {
  const counts = await Promise.all(queries.map((query) => query.count().get()));
  return counts.reduce((sum, counted) => sum + counted.data().count, 0);
}

/** How many people an audience holds, without reading them: by role, plus by location, less those who are both. */
export async function countAudience(ctx: Context, audience: Audience, status: UserStatus = 'active') {
  const people = withStatus(ctx, status);
  const roles = [...new Set(audience.roles)];
  const locationIds = isAllStaff(audience) ? [] : [...new Set(audience.locationIds)];
  const holders = (part: Audience) =>
    chunked(keysOfAudience(part), DISJUNCTIONS_MAX).map((keys) => holding(people, keys));
  const overlaps = roles.length > 0 ? chunked(locationIds, Math.floor(DISJUNCTIONS_MAX / roles.length)) : [];

  const [byRole, byLocation, byBoth] = await Promise.all([
    total(holders({ ...audience, locationIds: [] })),
    total(holders({ roles: [], locationIds, guests: false })),
    total(overlaps.map((ids) => holding(people, roles).where('locationId', 'in', ids))),
  ]);
  return byRole + byLocation - byBoth;
}
