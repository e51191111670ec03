import { z } from 'zod';

import { id, line } from '../common/fields';

export const LOCATIONS_MAX = 2000;

export const locationDetails = z.object({ name: line(1, 100), region: line(0, 100) });
export type LocationDetails = z.infer<typeof locationDetails>;

export const location = locationDetails.extend({ id });
export type Location = z.infer<typeof location>;

/** `catalogue/locations`: every location in one document, so that naming them costs one read at any size. */
export const locationCatalogue = z.object({ entries: z.record(id, locationDetails) });

export function listLocations(catalogue: z.infer<typeof locationCatalogue> | null | undefined): Location[] {
  return Object.entries(catalogue?.entries ?? {})
    .map(([key, details]) => ({ id: key, ...details }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
