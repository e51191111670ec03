import { useMemo } from 'react';

import { listLocations, type Location } from '@domain/people/location';

import { locationsSource } from '@/api-client/directory';

import { useCan } from '../auth/use-me';
import { useLiveDoc, type Loading } from '../data/use-live';

const useCatalogue = () => useLiveDoc(useCan('staff') ? locationsSource() : null, { mirrored: true });

/** Every location, by name. */
export function useLocations(): Loading<Location[]> {
  const { data, error, refetch } = useCatalogue();
  return {
    data: useMemo(() => (data === undefined ? undefined : listLocations(data)), [data]),
    error,
    refetch,
  };
}

/** Looks up a location's name; empty for none. */
export function useLocationName(): (locationId: string | null | undefined) => string {
  const { data } = useCatalogue();
  return (locationId) => data?.entries[locationId ?? '']?.name ?? '';
}
