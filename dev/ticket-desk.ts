import { randomUUID } from 'node:crypto';

import type { User } from '@domain/people/user';
import type { Comment, Ticket } from '@domain/tickets/ticket';
import { stamp } from '@server/core/documents';
import { comments, findTicket, tickets } from '@server/tickets/records';

import type { Backend } from './backend';

/** Does to tickets what the app does, for sample data and tests. */
export function ticketDesk({ ctx, call, fire }: Backend) {
  const fresh = () => ({ attachmentUrls: [], pending: true, createdAt: stamp(ctx.now()) });

  /** Delivers the triggers of every comment and change that is waiting. */
  async function settle(): Promise<void> {
    const { docs } = await comments(ctx).where('pending', '==', true).orderBy('createdAt').get();
    for (const { id } of docs) await fire('commentCreated', id);
    if (docs.length > 0) await settle();
  }

  /** Only stores the ticket: its trigger has not run. */
  async function storeTicket(creator: User, { id = randomUUID(), ...fields }: Partial<Ticket> = {}) {
    const details = { category: 'it', priority: 'normal', subject: 'Sample ticket', description: '' };
    await tickets(ctx)
      .doc(id)
      .create({ ...details, ...fresh(), creatorId: creator.id, updatedAt: stamp(ctx.now()), ...fields });
    return id;
  }

  /** Only stores the comment: its trigger has not run. */
  async function storeComment(
    author: User,
    ticketId: string,
    text: string,
    { id = randomUUID(), ...fields }: Partial<Comment> = {},
  ) {
    await comments(ctx)
      .doc(id)
      .create({ ...fresh(), ticketId, authorId: author.id, text, internal: false, ...fields });
    return id;
  }

  async function stepFrom(ticketId: string) {
    const ticket = await findTicket(ctx, ticketId);
    if (!ticket) throw new Error(`There is no ticket ${ticketId}`);
    return {
      ticketId,
      clientId: randomUUID(),
      seen: { status: ticket.status, assigneeId: ticket.assigneeId },
    };
  }

  return {
    settle,
    storeTicket,
    storeComment,
    stepFrom,
    async raise(creator: User, fields?: Partial<Ticket>): Promise<string> {
      const id = await storeTicket(creator, fields);
      await fire('ticketCreated', id).then(settle);
      return id;
    },
    comment: (...what: Parameters<typeof storeComment>) => storeComment(...what).then(settle),
    move: async (actor: User, move: 'ask' | 'resolve' | 'reopen', ticketId: string) =>
      call(actor, `tickets.${move}`, await stepFrom(ticketId)).then(settle),
    assign: async (actor: User, ticketId: string, assignee = actor) =>
      call(actor, 'tickets.assign', { ...(await stepFrom(ticketId)), assigneeId: assignee.id }).then(settle),
  };
}
