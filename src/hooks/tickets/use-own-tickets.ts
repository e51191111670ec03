import { useMemo } from 'react';

import type { Ticket } from '@domain/tickets/ticket';

import { ticketsSource } from '@/api-client/tickets';
import { queuedTicket } from '@/services/tickets/outbox';

import { useCan, useMe } from '../auth/use-me';
import { useLiveList, type Loading } from '../data/use-live';
import { usePagedList } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';
import { sentOnly, unsentTicket, type Shown } from './unsent';

function useWithUnsent<Query extends Loading<Ticket[]>>({ data: stored, ...query }: Query) {
  const waiting = useWaiting(queuedTicket);
  const data = useMemo<Shown<Ticket>[] | undefined>(
    () =>
      waiting.length > 0 ? [...waiting.map(unsentTicket).reverse(), ...sentOnly(stored, waiting)] : stored,
    [stored, waiting],
  );
  return { ...query, data };
}

export function useOwnTickets() {
  const { id: creatorId } = useMe();
  return useWithUnsent(usePagedList((limit) => ticketsSource({ creatorId }, limit), { mirrored: true }));
}

/** The person's own unresolved tickets; for an agent, everyone's. */
export function useOpenTickets(limit: number) {
  const me = useMe();
  const creatorId = useCan('agent') ? undefined : me.id;
  return useWithUnsent(
    useLiveList(ticketsSource({ creatorId, status: 'unresolved' }, limit), { mirrored: true }),
  );
}
