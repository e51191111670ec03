import { z } from 'zod';

import { id } from '../common/fields';
import { LOCATIONS_MAX, type Location } from '../people/location';
import { STAFF_ROLES } from '../people/roles';
import type { User } from '../people/user';

/** Whom a post is for: anyone with a listed role or at a listed location, and guests if they are let in. */
export const audience = z.object({
  roles: z.array(z.enum(STAFF_ROLES)).max(STAFF_ROLES.length),
  locationIds: z.array(id).max(LOCATIONS_MAX),
  guests: z.boolean(),
});
export type Audience = z.infer<typeof audience>;

export const ALL_STAFF: Audience = { roles: [...STAFF_ROLES], locationIds: [], guests: false };

export const isAllStaff = ({ roles }: Audience) => STAFF_ROLES.every((role) => roles.includes(role));

type Placed = Pick<User, 'roles' | 'locationId'>;

const locationKey = (locationId: string) => `location:${locationId}`;

/** The keys under which posts reach a person. A guest's location never opens a post. */
export function audienceKeysOf({ roles, locationId }: Placed): string[] {
  if (roles.includes('guest')) return ['guest'];
  return locationId ? [...roles, locationKey(locationId)] : [...roles];
}

/** The keys that an audience opens. A post reaches whoever holds one of them. */
export function keysOfAudience({ roles, locationIds, guests }: Audience): string[] {
  return [...new Set([...roles, ...locationIds.map(locationKey), ...(guests ? ['guest'] : [])])];
}

export const reaches = (audienceKeys: readonly string[], person: Placed) =>
  audienceKeysOf(person).some((key) => audienceKeys.includes(key));

/** The keys that a person's feed asks for; null for editors, who get every published post. */
export const feedKeysOf = (person: Placed) =>
  person.roles.includes('editor') ? null : audienceKeysOf(person);

export const isInFeedOf = ({ audienceKeys }: { audienceKeys: string[] }, person: Placed) =>
  !feedKeysOf(person) || reaches(audienceKeys, person);

/** The regions whose locations are all among the chosen ones. */
export function wholeRegions(locations: Location[], locationIds: string[]): string[] {
  const chosen = new Set(locationIds);
  const regions = new Set(locations.map(({ region }) => region).filter(Boolean));
  for (const location of locations) if (!chosen.has(location.id)) regions.delete(location.region);
  return [...regions].sort((a, b) => a.localeCompare(b));
}

/** The chosen locations once the whole regions among them are exactly these. */
export function withRegions(locations: Location[], locationIds: string[], regions: string[]): string[] {
  const before = wholeRegions(locations, locationIds);
  const chosenSingly = (location: Location) =>
    locationIds.includes(location.id) && !before.includes(location.region);
  return locations.flatMap((location) =>
    regions.includes(location.region) || chosenSingly(location) ? location.id : [],
  );
}
