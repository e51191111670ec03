import { comment, ticket, type CommentDetails, type TicketDetails } from '@domain/tickets/ticket';

import type { Waiting } from '@/services/outbox/kind';

/** A record from the server, or one that is still in the outbox. */
export type Shown<Row> = Row & { unsent?: Waiting };

const fieldsOf = ({ id, payload, createdAt }: Waiting<object>) => ({
  ...payload,
  id,
  createdAt,
  attachmentUrls: [],
});

export const unsentTicket = (item: Waiting<TicketDetails>) => ({
  ...ticket.parse({ ...fieldsOf(item), creatorId: item.userId, updatedAt: item.createdAt }),
  unsent: item,
});

export const unsentComment = (item: Waiting<CommentDetails>) => ({
  ...comment.parse({ ...fieldsOf(item), authorId: item.userId }),
  unsent: item,
});

/** A listener shows a write before the server has it, so a record counts as sent only once it has left the outbox. */
export const sentOnly = <Row extends { id: string }>(rows: Row[] = [], waiting: Waiting[]) =>
  rows.filter((row) => !waiting.some(({ id }) => id === row.id));
