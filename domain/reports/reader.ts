import type { Confirmation } from '../news/receipt';
import { standingAt, type RequiredRead } from '../news/required-read';
import type { DirectoryEntry } from '../people/user';
import { placeIdOf } from './progress';

/** The lists of a report. Invited people count in neither number. */
export const READER_GROUPS = ['outstanding', 'confirmed', 'invited'] as const;
export type ReaderGroup = (typeof READER_GROUPS)[number];

/** `released`: was asked earlier, and has left the audience. */
export type ReaderState = ReaderGroup | 'released';

/** One person in a report. */
export interface Reader {
  id: string;
  /** Null for someone who has been deleted. */
  name: string | null;
  placeId: string;
  state: ReaderState;
  /** What they were last asked to confirm, and when. */
  request: { revision: number; from: number; to: number | null } | null;
  /** The confirmation that counts. */
  confirmation: Confirmation | null;
  /** All their confirmations, oldest first. */
  history: Confirmation[];
  remindedAt: number | null;
}

export type UnnamedReader = Omit<Reader, 'name'>;

export const isCounted = ({ state }: UnnamedReader) => state === 'outstanding' || state === 'confirmed';

/** How a person stood at a past moment, or (null) stands now. Null if the post had not asked them yet. */
export function readerAt(read: RequiredRead, asOf: number | null): UnnamedReader | null {
  const at = asOf ?? Infinity;
  const begun = read.periods.filter(({ from }) => from <= at);
  const last = begun.at(-1);
  if (!last) return null;

  // A move starts a new period, but not a new request.
  const from = begun.reduceRight(
    (start, period) => (period.to === start && period.revision === last.revision ? period.from : start),
    last.from,
  );
  const standing = standingAt(read, at);
  return {
    id: read.userId,
    placeId: placeIdOf(last.locationId),
    state: !standing ? 'released' : standing.confirmation ? 'confirmed' : 'outstanding',
    request: { revision: last.revision, from, to: standing ? null : last.to },
    confirmation: standing?.confirmation ?? null,
    history: Object.entries(read.confirmations)
      .map(([revision, time]) => ({ revision: Number(revision), at: time }))
      .filter((given) => given.at <= at)
      .sort((a, b) => a.at - b.at),
    remindedAt: asOf === null ? read.remindedAt : null,
  };
}

export const invitedReader = ({ id, displayName, locationId }: DirectoryEntry): Reader => ({
  id,
  name: displayName,
  placeId: placeIdOf(locationId),
  state: 'invited',
  request: null,
  confirmation: null,
  history: [],
  remindedAt: null,
});

/** Deleted people come last. */
export const byName = (a: Reader, b: Reader) =>
  Number(a.name === null) - Number(b.name === null) || (a.name ?? '').localeCompare(b.name ?? '');
