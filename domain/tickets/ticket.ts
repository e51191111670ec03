import { z } from 'zod';

import { id, instant, line } from '../common/fields';
import { MOVES, TICKET_STATUSES } from './moves';

export const SUBJECT_MIN = 3;
export const SUBJECT_MAX = 120;
/** For a description, and for a comment. */
export const TEXT_MAX = 5000;
export const ATTACHMENTS_MAX = 5;

export const CATEGORIES = ['it', 'marketing', 'medical', 'finance', 'other'] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;

/** What the creator decides. */
export const ticketDetails = z.object({
  category: z.enum(CATEGORIES),
  priority: z.enum(PRIORITIES),
  subject: line(SUBJECT_MIN, SUBJECT_MAX),
  description: z.string().trim().max(TEXT_MAX),
});
export type TicketDetails = z.infer<typeof ticketDetails>;

/** `tickets/{clientId}`. The fields with a default are the server's, which adds them a moment after it arrives. */
export const ticket = ticketDetails.extend({
  id,
  // Whatever the rules let in must get its number, or it would hold up those behind it.
  subject: z.string(),
  description: z.string(),
  creatorId: id,
  attachmentUrls: z.array(z.string()),
  createdAt: instant,
  updatedAt: instant,
  number: z.number().nullable().default(null),
  status: z.enum(TICKET_STATUSES).default('open'),
  assigneeId: id.nullable().default(null),
  /** Where the creator worked when they raised it. */
  locationId: id.nullable().default(null),
  /** When an agent last asked the creator. Only a later comment is an answer. */
  askedAt: instant.nullable().default(null),
  resolvedAt: instant.nullable().default(null),
});
export type Ticket = z.infer<typeof ticket>;

const change = z.object({ move: z.enum(['raise', ...MOVES]), assigneeId: id.nullable() });
export type Change = z.infer<typeof change>;

/** What an author decides. */
export const commentDetails = z.object({ ticketId: id, text: z.string(), internal: z.boolean() });
export type CommentDetails = z.infer<typeof commentDetails>;

/** `comments/{clientId}`. The server adds the ticket's changes here too, so that one query gives the whole thread. */
export const comment = commentDetails.extend({
  id,
  /** Null where the server acted by itself. */
  authorId: id.nullable(),
  attachmentUrls: z.array(z.string()),
  createdAt: instant,
  change: change.nullable().default(null),
});
export type Comment = z.infer<typeof comment>;

export const ticketPath = (ticketId: string) => `/tickets/${ticketId}`;

/** "#12", or nothing while the ticket has no number. */
export const numberOf = ({ number }: Ticket) => (number === null ? '' : `#${number}`);

export const titleOf = (about: Ticket) => `${numberOf(about)} ${about.subject}`.trim();
