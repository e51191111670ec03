import IconTicket from '@tabler/icons-react-native/IconTicket';

import { OpenTicketsWidget } from '@/components/tickets/open-tickets-widget';
import { useTicketsBadge } from '@/hooks/tickets/use-unread-tickets';
import { queuedComment, queuedTicket } from '@/services/tickets/outbox';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

export const tickets: AppArea = {
  tab: {
    name: 'Tickets',
    path: 'tickets',
    title: 'tickets.title',
    icon: IconTicket,
    access: 'staff',
    useBadge: useTicketsBadge,
    component: lazyScreen('TicketsScreen'),
  },
  screens: [
    {
      name: 'NewTicket',
      path: 'tickets/new',
      title: 'tickets.new',
      access: 'staff',
      tab: 'Tickets',
      component: lazyScreen('NewTicketScreen'),
    },
    {
      name: 'Ticket',
      path: 'tickets/:ticketId',
      title: 'tickets.one',
      access: 'staff',
      tab: 'Tickets',
      component: lazyScreen('TicketScreen'),
    },
  ],
  outbox: [queuedTicket, queuedComment],
  widgets: [{ access: 'staff', component: OpenTicketsWidget }],
};
