import { z } from 'zod';

import { id, instant, line } from '../common/fields';

const REASON_MAX = 500;

export const rejection = z.object({ reason: line(1, REASON_MAX) });

/**
 * `deletionRequests/{id}`. A pending request lies under its person's id, so that there is only one. A decided one
 * moves to a random id, and one that is done no longer says whose it was.
 */
export const deletionRequest = z.object({
  id,
  userId: id,
  status: z.enum(['pending', 'done', 'rejected']),
  createdAt: instant,
  /** Whether an admin filed it, for someone who has left. */
  filedByAdmin: z.boolean().default(false),
  /** When an admin set the deletion going. From then on there is no way back. */
  startedAt: instant.nullable().default(null),
  decidedAt: instant.nullable().default(null),
  /** Why it was rejected. */
  reason: z.string().default(''),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

export const stateOf = ({ status, startedAt }: DeletionRequest) =>
  status === 'pending' && startedAt !== null ? 'deleting' : status;
