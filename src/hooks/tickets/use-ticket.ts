import { randomUUID } from 'expo-crypto';

import type { Step } from '@domain/tickets/commands';
import { partiesOf, seesNotes } from '@domain/tickets/moves';
import type { Comment, Ticket } from '@domain/tickets/ticket';

import { threadSource, ticketSource } from '@/api-client/tickets';
import { queuedComment, queuedTicket, threadOf } from '@/services/tickets/outbox';

import { useCan, useMe } from '../auth/use-me';
import { useLiveDoc, type Loading } from '../data/use-live';
import { usePagedList } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';
import { sentOnly, unsentComment, unsentTicket, type Shown } from './unsent';

export function useTicket(ticketId: string): Loading<Shown<Ticket> | null> {
  const [waiting] = useWaiting(queuedTicket, threadOf(ticketId));
  // An agent opens hundreds, and their own are mirrored with their list.
  const stored = useLiveDoc(ticketSource(ticketId), { mirrored: !useCan('agent') });
  return waiting ? { ...stored, data: unsentTicket(waiting) } : stored;
}

/** A ticket's comments and changes, oldest first, with those that are not sent yet at the end. */
export function useThread(ticket: Shown<Ticket>) {
  const parties = partiesOf(useMe(), ticket);
  const waiting = useWaiting(queuedComment, threadOf(ticket.id));
  // The rules open a thread by its ticket, so there is none to listen to until that has arrived.
  const query = usePagedList(
    ticket.unsent ? null : (limit) => threadSource(ticket.id, seesNotes(parties), limit),
    { mirrored: parties.includes('creator') },
  );
  const entries: Shown<Comment>[] = [
    ...sentOnly(query.data, waiting).reverse(),
    ...waiting.map(unsentComment),
  ];
  return { query, entries };
}

export type Thread = ReturnType<typeof useThread>;

/** The input of a command that moves this ticket from where it stands on screen. */
export const stepFrom = ({ id, status, assigneeId }: Ticket): Step => ({
  ticketId: id,
  clientId: randomUUID(),
  seen: { status, assigneeId },
});
