import { directoryEntry } from '@domain/people/user';
import { canBeAssigned } from '@domain/tickets/moves';
import type { ticketsNotices } from '@domain/tickets/notices';
import { ticketPath, titleOf, type Comment, type Ticket } from '@domain/tickets/ticket';

import type { Context } from '../core/context';
import { PAGE, readMany } from '../core/documents';
import { notify } from '../notifications/notify';
import { CHANGE_PREFIX } from './records';

type Kind = keyof typeof ticketsNotices;

function kindOf({ change, internal }: Comment): Kind | null {
  if (!change) return internal ? 'tickets.note' : 'tickets.reply';
  // An answer is announced as its comment, and losing an assignee asks nothing of the creator.
  return change.move === 'answer' || change.move === 'unassign' ? null : `tickets.${change.move}`;
}

async function everyAgent(ctx: Context): Promise<string[]> {
  const agents = ctx.db.collection('users').where('roles', 'array-contains', 'agent');
  const { docs } = await agents.where('status', '==', 'active').select().limit(PAGE).get();
  return docs.map(({ id }) => id);
}

/** Tells the creator and the assignee, or every agent where a ticket needs one. Never the one who acted. */
export async function announce(ctx: Context, ticket: Ticket, entry: Comment): Promise<void> {
  const kind = kindOf(entry);
  if (!kind) return;
  const { creatorId } = ticket;
  const { assigneeId } = entry.change ?? ticket;
  const people = await readMany(ctx.db, 'directory', directoryEntry, [creatorId, assigneeId ?? []].flat());

  const creator = people.filter(({ id, status }) => id === creatorId && status === 'active');
  const needsAgent = !assigneeId && (kind === 'tickets.raise' || kind === 'tickets.reopen');
  const agentIds = needsAgent
    ? await everyAgent(ctx)
    : people.filter((person) => person.id === assigneeId && canBeAssigned(person)).map(({ id }) => id);

  const tell = (wording: Kind, userIds: string[]) =>
    notify(
      ctx,
      {
        key: `ticket-${entry.id.replace(CHANGE_PREFIX, '')}`,
        kind: wording,
        subject: titleOf(ticket),
        actorId: entry.authorId,
        path: ticketPath(ticket.id),
      },
      userIds.filter((id) => id !== entry.authorId),
    );
  await tell(
    kind === 'tickets.assign' ? 'tickets.handed' : kind,
    agentIds.filter((id) => id !== creatorId),
  );
  if (!entry.internal && creator.length > 0) await tell(kind, [creatorId]);
}
