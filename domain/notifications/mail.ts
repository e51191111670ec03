import { z } from 'zod';

import { id, instant, locale } from '../common/fields';

/** `mail/{id}`: a mail that has not gone out yet. A sent one is deleted. */
export const queuedMail = z.object({
  id: z.string(),
  kind: z.string(),
  to: z.object({ id: id.nullable(), email: z.string(), displayName: z.string(), locale }),
  params: z.unknown(),
  attempts: z.number(),
  /** What went wrong at the last attempt. */
  error: z.string().nullable(),
  /** The next attempt; null once the queue has given up. */
  dueAt: instant.nullable(),
  createdAt: instant,
});
export type QueuedMail = z.infer<typeof queuedMail>;
