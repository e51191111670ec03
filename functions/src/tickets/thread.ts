import { randomUUID } from 'node:crypto';

import { MINUTE } from '@domain/common/fields';
import { applyMove } from '@domain/tickets/moves';
import { comment, ticket, type Comment, type Ticket } from '@domain/tickets/ticket';

import type { Context } from '../core/context';
import { PAGE, parseDoc, stamp } from '../core/documents';
import { runEach } from '../core/jobs';
import { announce } from './announce';
import { comments, findTicket, tickets, writeMove } from './records';

/** A public comment lifts its ticket, and the creator's answers the question that was open when it was written. */
function applyComment(ctx: Context, { ticketId, authorId, createdAt }: Comment): Promise<Ticket | null> {
  return ctx.db.runTransaction(async (tx) => {
    const snapshot = await tx.get(tickets(ctx).doc(ticketId));
    const before = parseDoc(ticket, snapshot);
    if (!before) return null;

    const answers = authorId === before.creatorId && createdAt > (before.askedAt ?? 0);
    const after = answers && applyMove(before, { move: 'answer', parties: ['creator'], now: ctx.now() });
    if (after) {
      const at = Math.max(createdAt, before.updatedAt) + 1;
      writeMove(ctx, tx, snapshot, { move: 'answer', after, eventId: randomUUID(), authorId, at });
    } else if (createdAt > before.updatedAt) tx.update(snapshot.ref, { updatedAt: stamp(createdAt) });
    return before;
  });
}

/** Acts on a new comment or change. It stays pending until all is done, and each part can run twice. */
export async function takeIn(ctx: Context, commentId: string): Promise<void> {
  const snapshot = await comments(ctx).doc(commentId).get();
  const entry = parseDoc(comment, snapshot);
  if (!entry || !snapshot.get('pending')) return;

  const about =
    entry.change || entry.internal ? await findTicket(ctx, entry.ticketId) : await applyComment(ctx, entry);
  if (about) await announce(ctx, about, entry);
  await snapshot.ref.update({ pending: false });
}

/** Takes in what its trigger has not. */
export async function takeInOverdue(ctx: Context): Promise<void> {
  const { docs } = await comments(ctx)
    .where('pending', '==', true)
    .where('createdAt', '<=', stamp(ctx.now() - MINUTE))
    .select()
    .limit(PAGE)
    .get();
  await runEach(docs, ({ id }) => takeIn(ctx, id));
}
