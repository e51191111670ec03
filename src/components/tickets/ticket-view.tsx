import { useTranslation } from 'react-i18next';

import { numberOf, ticketPath, type Ticket } from '@domain/tickets/ticket';

import { useShowing } from '@/hooks/notifications/use-showing';
import type { Shown } from '@/hooks/tickets/unsent';
import { useThreadScroll } from '@/hooks/tickets/use-thread-scroll';
import { useThread, useTicket } from '@/hooks/tickets/use-ticket';
import { useDraftSubject } from '@/services/tickets/drafts';

import { Pending, Unavailable } from '../templates/loaded';
import { Page } from '../templates/page';
import { Screen } from '../templates/screen';
import { RefusedTicket } from './draft-notice';
import { NextStep } from './next-step';
import { TicketComposer } from './ticket-composer';
import { TicketSummary } from './ticket-summary';
import { TicketThread } from './ticket-thread';
import { UnsentReply } from './unsent-reply';

function LoadedTicket({ ticket }: { ticket: Shown<Ticket> }) {
  const { t } = useTranslation();
  const thread = useThread(ticket);
  const closed = ticket.status === 'closed';
  useShowing(ticketPath(ticket.id));
  return (
    <Screen
      title={`${t('tickets.one')} ${numberOf(ticket)}`.trim()}
      subtitle={ticket.subject}
      footer={!closed && <TicketComposer ticket={ticket} entries={thread.entries} />}
    >
      <Page {...useThreadScroll(thread.entries)}>
        <TicketSummary ticket={ticket} />
        <TicketThread ticket={ticket} thread={thread} />
        <NextStep ticket={ticket} />
        {closed && <UnsentReply ticketId={ticket.id} />}
      </Page>
    </Screen>
  );
}

function Missing({ ticketId }: { ticketId: string }) {
  const subject = useDraftSubject(ticketId);
  return subject === undefined ? <Unavailable /> : <RefusedTicket ticketId={ticketId} subject={subject} />;
}

/** One ticket, as a screen of its own or as the right pane. */
export function TicketView({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const query = useTicket(ticketId);
  if (query.data) return <LoadedTicket ticket={query.data} />;
  return (
    <Screen title={t('tickets.one')}>
      {query.data === null ? <Missing ticketId={ticketId} /> : <Pending query={query} shape="record" />}
    </Screen>
  );
}
