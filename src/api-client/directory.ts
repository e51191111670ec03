import { orderBy, where } from 'firebase/firestore';

import { locationCatalogue } from '@domain/people/location';
import type { Role } from '@domain/people/roles';
import { directoryEntry } from '@domain/people/user';

import { docSource, listSource } from './sources';

export const personSource = (userId: string) => docSource('directory', userId, directoryEntry);

export const locationsSource = () => docSource('catalogue', 'locations', locationCatalogue);

/** Firestore takes one `array-contains` a query, so it is a role or a search key, never both. */
export type StaffFilter = { field: 'roles'; holds: Role } | { field: 'searchKeys'; holds: string };

/** Active staff, by name. */
export const staffSource = (filter: StaffFilter | null, limit: number) =>
  listSource({
    path: 'directory',
    key: ['staff', filter?.field, filter?.holds],
    schema: directoryEntry,
    constraints: [
      where('staff', '==', true),
      where('status', '==', 'active'),
      ...(filter ? [where(filter.field, 'array-contains', filter.holds)] : []),
      orderBy('sortName'),
    ],
    limit,
  });
