import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/templates/screen';
import { OwnScreenOrPane, SplitView } from '@/components/templates/split-view';
import { TicketLists } from '@/components/tickets/ticket-lists';
import { TicketView } from '@/components/tickets/ticket-view';
import { EmptyState } from '@/components/ui/empty-state';
import type { RouteProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useOpenPane } from '@/hooks/ui/use-open-pane';

export function TicketsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openId, open } = useOpenPane((ticketId) => navigation.navigate('Ticket', { ticketId }));
  const detail = openId ? (
    <TicketView key={openId} ticketId={openId} />
  ) : (
    <Screen title={t('tickets.one')}>
      <EmptyState icon={IconTicket} title={t('tickets.choose.title')} message={t('tickets.choose.message')} />
    </Screen>
  );
  return (
    <SplitView
      listWidth="44%"
      list={<TicketLists openId={openId} onOpen={({ id }) => open(id)} />}
      detail={detail}
    />
  );
}

export function TicketScreen({ route: { params } }: RouteProps<'Ticket'>) {
  return (
    <OwnScreenOrPane tab="Tickets" id={params.ticketId}>
      <TicketView key={params.ticketId} ticketId={params.ticketId} />
    </OwnScreenOrPane>
  );
}
