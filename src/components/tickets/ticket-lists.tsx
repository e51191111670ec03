import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ticket } from '@domain/tickets/ticket';

import type { TicketFilter } from '@/api-client/tickets';
import { useCan, useMe } from '@/hooks/auth/use-me';
import { useOwnTickets } from '@/hooks/tickets/use-own-tickets';
import { useTicketOptions } from '@/hooks/tickets/use-ticket-options';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useDraftSubject } from '@/services/tickets/drafts';

import { FilterBar } from '../templates/filter-bar';
import { ListScreen } from '../templates/list-screen';
import { RecordList } from '../templates/record-list';
import { Card } from '../ui/card';
import { Segments } from '../ui/segments';
import { DraftNotice } from './draft-notice';
import { QueueTable } from './queue-table';
import { TicketRow } from './ticket-row';

const VIEWS = ['all', 'mine', 'unassigned', 'raised'] as const;

type Chosen = Pick<TicketFilter, 'status' | 'category' | 'priority'>;

interface Selection {
  openId?: string;
  onOpen: (ticket: Ticket) => void;
}

function OwnTickets({ openId, onOpen }: Selection) {
  const { t } = useTranslation();
  const subject = useDraftSubject();
  return (
    <RecordList
      query={useOwnTickets()}
      reorders
      header={subject !== undefined && <DraftNotice subject={subject} />}
      renderRow={(ticket) => (
        <Card flush>
          <TicketRow ticket={ticket} open={ticket.id === openId} onPress={() => onOpen(ticket)} />
        </Card>
      )}
      empty={{ icon: IconTicket, title: t('tickets.empty.title'), message: t('tickets.empty.message') }}
    />
  );
}

/** "My tickets", and for agents the queue as well. */
export function TicketLists(selection: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const agent = useCan('agent');
  const filters = useTicketOptions();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [chosen, setChosen] = useState<Chosen>({ status: 'unresolved' });
  const [search, setSearch] = useState('');
  const assigneeIds = { all: undefined, mine: me.id, unassigned: null };

  const toolbar = agent && (
    <>
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`tickets.queue.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view !== 'raised' && (
        <FilterBar
          search={{ label: t('tickets.queue.search'), value: search, onChangeText: setSearch }}
          filters={filters}
          values={chosen}
          onChange={setChosen}
        />
      )}
    </>
  );
  return (
    <ListScreen
      title={t(agent ? 'tickets.queue.title' : 'tickets.mine')}
      width={agent ? 'table' : 'reading'}
      toolbar={toolbar}
      create={
        (!agent || view === 'raised') && {
          label: t('tickets.new'),
          onPress: () => navigation.navigate('NewTicket'),
        }
      }
    >
      {agent && view !== 'raised' ? (
        <QueueTable filter={{ ...chosen, assigneeId: assigneeIds[view] }} search={search} {...selection} />
      ) : (
        <OwnTickets {...selection} />
      )}
    </ListScreen>
  );
}
