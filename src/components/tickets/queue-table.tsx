import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import IconPointFilled from '@tabler/icons-react-native/IconPointFilled';
import { useTranslation } from 'react-i18next';

import { DAY, HOUR, MINUTE } from '@domain/common/fields';
import { turnOf } from '@domain/tickets/moves';
import { numberOf, type Ticket } from '@domain/tickets/ticket';

import type { TicketFilter } from '@/api-client/tickets';
import { useMe } from '@/hooks/auth/use-me';
import { useLocationName } from '@/hooks/people/use-locations';
import { usePerson } from '@/hooks/people/use-person';
import { useQueue } from '@/hooks/tickets/use-queue';
import { useIsUnread } from '@/hooks/tickets/use-unread-tickets';
import { useNow } from '@/hooks/ui/use-now';

import { RecordTable, type Column } from '../templates/record-table';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { StatusBadge } from './ticket-marks';

const units = { days: DAY, hours: HOUR, minutes: MINUTE };

function SubjectCell({ ticket, now }: { ticket: Ticket; now: number }) {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const age = Math.max(now - ticket.createdAt, MINUTE);
  const unit = age >= DAY ? 'days' : age >= HOUR ? 'hours' : 'minutes';
  const facts = [
    numberOf(ticket),
    t(`tickets.categories.${ticket.category}`),
    locationName(ticket.locationId),
    t(`tickets.queue.age.${unit}`, { age: Math.floor(age / units[unit]) }),
  ];
  return (
    <Stack gap="xxs">
      <Row gap="xxs">
        <Text kind="strong" numberOfLines={2} style={{ flexShrink: 1 }}>
          {ticket.subject}
        </Text>
        {ticket.priority === 'high' && (
          <Icon icon={IconArrowUp} size={16} ink="danger" label={t('tickets.urgent')} />
        )}
        {useIsUnread(ticket.id) && (
          <Icon icon={IconPointFilled} size={16} ink="brand" label={t('tickets.unread')} />
        )}
      </Row>
      <Text kind="caption" ink="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

function StatusCell({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const turn = turnOf(ticket);
  const assigneeId = turn === 'assignee' ? ticket.assigneeId : null;
  const mine = assigneeId === useMe().id;
  const { name } = usePerson(assigneeId);
  return (
    <Stack gap="xxs">
      <StatusBadge ticket={ticket} />
      {turn !== 'nobody' && (
        <Text kind={mine ? 'tag' : 'caption'} ink={mine ? 'brand' : 'muted'} numberOfLines={1}>
          {t(`tickets.queue.turn.${mine ? 'you' : turn}`, { name })}
        </Text>
      )}
    </Stack>
  );
}

interface Props {
  filter: TicketFilter;
  search: string;
  openId?: string;
  onOpen: (ticket: Ticket) => void;
}

export function QueueTable({ filter, search, ...selection }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const columns: Column<Ticket>[] = [
    { title: t('tickets.one'), cell: (ticket) => <SubjectCell ticket={ticket} now={now} /> },
    { title: t('tickets.status'), width: 112, cell: (ticket) => <StatusCell ticket={ticket} /> },
  ];
  return (
    <RecordTable
      {...useQueue(filter, search)}
      {...selection}
      columns={columns}
      reorders
      empty={{
        icon: IconInbox,
        title: t('tickets.queue.empty.title'),
        message: t('tickets.queue.empty.message'),
      }}
    />
  );
}
