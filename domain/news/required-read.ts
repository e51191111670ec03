import { z } from 'zod';

import { HOUR, id, instant } from '../common/fields';
import { confirmations, countingConfirmation, type Confirmation } from './receipt';

export const REMIND_AFTER = 48 * HOUR;

/** A stretch in which a person was asked for one revision at one location: `from` included, `to` not. */
const period = z.object({
  from: instant,
  to: instant.nullable(),
  locationId: id.nullable(),
  revision: z.number(),
});

/**
 * `requiredReads/{postId_userId}`: the server's record of what one person owes for one post. The flat fields say how
 * it stands now, so that reports can count; `periods` and `confirmations` say how it stood at any time.
 */
export const requiredRead = z.object({
  id: z.string(),
  postId: id,
  /** A random id once the person has been deleted. */
  userId: id,
  /** Whoever left the audience is `released` and counts in neither number. */
  state: z.enum(['outstanding', 'confirmed', 'released']),
  locationId: id.nullable(),
  /** The revision that is asked for, and since when. */
  revision: z.number(),
  since: instant,
  /** The confirmation that counts for that revision. */
  confirmedAt: instant.nullable(),
  confirmedRevision: z.number().nullable(),
  /** Archiving the post freezes the periods, with the last one open. A confirmation that was on its way still counts. */
  archived: z.boolean(),
  /** When the automatic reminder is due; null once it is sent or needless. */
  remindAt: instant.nullable(),
  /** The last reminder, automatic or by hand. */
  remindedAt: instant.nullable().default(null),
  periods: z.array(period),
  /** Copied from the receipt. */
  confirmations,
});
export type RequiredRead = z.infer<typeof requiredRead>;

export interface Standing {
  locationId: string | null;
  /** The revision that was asked for. */
  revision: number;
  confirmation: Confirmation | null;
}

/** How a person stood at a moment, or null if the post asked nothing of them then. */
export function standingAt(
  read: Pick<RequiredRead, 'periods' | 'confirmations'>,
  at: number,
): Standing | null {
  const then = read.periods.find(({ from, to }) => from <= at && (to === null || at < to));
  if (!then) return null;
  const confirmation = countingConfirmation(read.confirmations, then.revision);
  return {
    locationId: then.locationId,
    revision: then.revision,
    confirmation: confirmation && confirmation.at <= at ? confirmation : null,
  };
}
