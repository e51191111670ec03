import type { Location } from '../people/location';

/** A place is a location, or this for the people who have none. */
export const NO_PLACE = 'none';
export const placeIdOf = (locationId: string | null) => locationId ?? NO_PLACE;
export const locationIdOf = (placeId: string) => (placeId === NO_PLACE ? null : placeId);

export interface Progress {
  /** How many are asked to confirm, those who have included. */
  asked: number;
  confirmed: number;
}

export type ProgressByPlace = Record<string, Progress>;

/** Its name is empty for `NO_PLACE`. */
export type PlaceProgress = Location & Progress;

export interface RegionProgress extends Progress {
  name: string;
  places: PlaceProgress[];
}

export const outstandingOf = ({ asked, confirmed }: Progress) => asked - confirmed;

/** Rounded down, so that 100% means everyone. */
export const percentOf = (done: number, all: number) => (all > 0 ? Math.floor((done * 100) / all) : 0);

export const sumOf = (parts: Progress[]): Progress => ({
  asked: parts.reduce((sum, { asked }) => sum + asked, 0),
  confirmed: parts.reduce((sum, { confirmed }) => sum + confirmed, 0),
});

/** Adds up what belongs to the same place, and leaves out the places where nobody is asked. */
export function sumByPlace(parts: (readonly [placeId: string, Progress])[]): ProgressByPlace {
  const sums = new Map<string, Progress>();
  for (const [placeId, part] of parts) {
    const before = sums.get(placeId);
    sums.set(placeId, before ? sumOf([before, part]) : part);
  }
  return Object.fromEntries([...sums].filter(([, { asked }]) => asked > 0));
}

type Named = Progress & { name: string };

const worstFirst = (a: Named, b: Named) =>
  a.confirmed * b.asked - b.confirmed * a.asked ||
  outstandingOf(b) - outstandingOf(a) ||
  a.name.localeCompare(b.name);

/** Regions and the places in each: the lowest share first, and of equal shares the one with more outstanding. */
export function byRegion(progress: ProgressByPlace, locations: Location[]): RegionProgress[] {
  const known = new Map(locations.map((location) => [location.id, location]));
  const places = Object.entries(progress)
    .map(([id, counts]) => ({ id, name: '', region: '', ...known.get(id), ...counts }))
    .sort(worstFirst);
  return [...new Set(places.map(({ region }) => region))]
    .map((name) => {
      const own = places.filter(({ region }) => region === name);
      return { name, ...sumOf(own), places: own };
    })
    .sort(worstFirst);
}
