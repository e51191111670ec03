import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import { useOpenTickets } from '@/hooks/tickets/use-own-tickets';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Widget, WIDGET_ROWS } from '../home/widget';
import { TicketRow } from './ticket-row';

export function OpenTicketsWidget() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Widget
      title={t('tickets.widget.title')}
      icon={IconTicket}
      accent="warning"
      query={useOpenTickets(WIDGET_ROWS)}
      renderRow={(ticket) => (
        <TicketRow ticket={ticket} onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })} />
      )}
      empty={t('tickets.widget.empty')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'Tickets' })}
    />
  );
}
