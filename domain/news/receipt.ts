import { z } from 'zod';

import { DAY, id, instant } from '../common/fields';

/** How long after a post was archived a confirmation that waited on a device without a connection is still taken. */
export const LATE_CONFIRMATION = 14 * DAY;

/** When the server received each confirmation, by the revision that was on screen. Entries are only ever added. */
export const confirmations = z.record(z.string(), instant);
export type Confirmations = z.infer<typeof confirmations>;

/** `receipts/{postId_userId}`: written by the reader. */
export const receipt = z.object({
  id: z.string(),
  postId: id,
  userId: id,
  /** The revision that was confirmed last, and when. */
  revision: z.number(),
  readAt: instant,
  confirmations,
});

/** The id of a person's receipt for a post, and of their required read. */
export const readId = (postId: string, userId: string) => `${postId}_${userId}`;

export interface Confirmation {
  revision: number;
  at: number;
}

/** The earliest confirmation of the asked revision or a later one. */
export function countingConfirmation(given: Confirmations, askedRevision: number): Confirmation | null {
  const [first] = Object.entries(given)
    .map(([revision, at]) => ({ revision: Number(revision), at }))
    .filter(({ revision }) => revision >= askedRevision)
    .sort((a, b) => a.at - b.at);
  return first ?? null;
}
