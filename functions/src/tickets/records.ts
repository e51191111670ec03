import type { DocumentSnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { Move, Standing } from '@domain/tickets/moves';
import { ticket, type Change } from '@domain/tickets/ticket';

import type { Context } from '../core/context';
import { parseDoc, stamp, type Writer } from '../core/documents';

export const tickets = (ctx: Context) => ctx.db.collection('tickets');
export const comments = (ctx: Context) => ctx.db.collection('comments');

export const findTicket = async (ctx: Context, ticketId: string) =>
  parseDoc(ticket, await tickets(ctx).doc(ticketId).get());

/** The rules allow no underscore in a comment's id, so no client can take a change's place. */
export const CHANGE_PREFIX = 'change_';

export const changeRef = (ctx: Context, eventId: string) => comments(ctx).doc(CHANGE_PREFIX + eventId);

interface Event {
  eventId: string;
  /** Null for the server itself. */
  authorId: string | null;
  at: number;
}

/** Adds a change to a ticket's thread, from where it is announced like a comment. */
export function writeChange(ctx: Context, writer: Writer, ticketId: string, change: Change, event: Event) {
  writer.set(changeRef(ctx, event.eventId), {
    ticketId,
    authorId: event.authorId,
    text: '',
    attachmentUrls: [],
    internal: false,
    change,
    pending: true,
    createdAt: stamp(event.at),
  });
}

/** Stores a legal move. The commit fails if the ticket has changed since the snapshot. */
export function writeMove(
  ctx: Context,
  writer: Transaction | WriteBatch,
  snapshot: DocumentSnapshot,
  { move, after, ...event }: Event & { move: Move; after: Standing },
): void {
  const fields = {
    ...after,
    resolvedAt: after.resolvedAt === null ? null : stamp(after.resolvedAt),
    ...(move === 'ask' && { askedAt: stamp(event.at) }),
    // Housekeeping should not lift an old ticket to the top of the lists.
    ...(event.authorId && { updatedAt: stamp(event.at) }),
  };
  (writer as WriteBatch).update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  writeChange(ctx, writer, snapshot.id, { move, assigneeId: after.assigneeId }, event);
}
