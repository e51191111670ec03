import type { Transaction } from 'firebase-admin/firestore';

import { user, type User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';
import type { Step, ticketsCommands } from '@domain/tickets/commands';
import { applyMove, canBeAssigned, hasClosed, partiesOf, type Move } from '@domain/tickets/moves';
import { ticket } from '@domain/tickets/ticket';

import type { Context, Handlers } from '../core/context';
import { parseDoc } from '../core/documents';
import { userRef } from '../people/records';
import { changeRef, tickets, writeMove } from './records';

async function requireAgent(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const person = parseDoc(user, await tx.get(userRef(ctx, userId)));
  if (!person || !canBeAssigned(person)) throw new Refusal('tickets.refusals.notAnAgent');
}

const handlerOf =
  (move: Move) =>
  (ctx: Context, { ticketId, clientId, seen, assigneeId }: Step & { assigneeId?: string }, caller: User) =>
    ctx.db.runTransaction(async (tx) => {
      const snapshot = await tx.get(tickets(ctx).doc(ticketId));
      const before = parseDoc(ticket, snapshot);
      const parties = before ? partiesOf(caller, before) : [];
      if (!before || parties.length === 0) throw new Refusal('common.refusals.notFound');
      if ((await tx.get(changeRef(ctx, clientId))).exists) return;

      const now = ctx.now();
      if (hasClosed(before, now)) throw new Refusal('tickets.refusals.closed');
      if (before.status !== seen.status || before.assigneeId !== seen.assigneeId)
        throw new Refusal('tickets.refusals.overtaken');
      const after = applyMove(before, { move, parties, now, agentId: assigneeId ?? caller.id });
      if (!after) throw new Refusal('tickets.refusals.illegalMove');
      if (after.assigneeId && after.assigneeId !== before.assigneeId)
        await requireAgent(ctx, tx, after.assigneeId);
      writeMove(ctx, tx, snapshot, { move, after, eventId: clientId, authorId: caller.id, at: now });
    });

export const ticketsHandlers: Handlers<typeof ticketsCommands> = {
  'tickets.assign': handlerOf('assign'),
  'tickets.ask': handlerOf('ask'),
  'tickets.resolve': handlerOf('resolve'),
  'tickets.reopen': handlerOf('reopen'),
};
