import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOffered, partiesOf } from '@domain/tickets/moves';
import type { Ticket } from '@domain/tickets/ticket';

import { useMe } from '@/hooks/auth/use-me';
import { useLocationName } from '@/hooks/people/use-locations';
import { usePerson } from '@/hooks/people/use-person';
import type { Shown } from '@/hooks/tickets/unsent';
import { stepFrom } from '@/hooks/tickets/use-ticket';
import { runCommand } from '@/services/commands';

import { PeoplePicker } from '../people/people-picker';
import { PersonAvatar } from '../people/person-avatar';
import { LeadCard } from '../templates/detail-screen';
import { Button } from '../ui/button';
import { Divider } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { CategoryTile, PriorityBadge, StatusBadge } from './ticket-marks';

function Assignment({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const me = useMe();
  const { status, assigneeId } = ticket;
  const { name } = usePerson(assigneeId);
  // The ticket as it stood when the picker covered it.
  const [picking, setPicking] = useState<Ticket | null>(null);
  const assign = (seen: Ticket, to: string) =>
    runCommand('tickets.assign', { ...stepFrom(seen), assigneeId: to });
  const mine = assigneeId === me.id;
  return (
    <Row wrap justify="space-between">
      <Row style={{ flexShrink: 1 }}>
        {!!assigneeId && <PersonAvatar userId={assigneeId} size={36} />}
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text kind="caption" ink="muted">
            {t('tickets.detail.assignee')}
          </Text>
          <Text kind="strong">{assigneeId ? name : t('tickets.detail.nobody')}</Text>
        </Stack>
      </Row>
      {isOffered(status, 'assign', partiesOf(me, ticket)) && (
        <Row wrap>
          {(!mine || status === 'open') && (
            <Button
              kind="secondary"
              label={t(mine ? 'tickets.detail.start' : 'tickets.detail.take')}
              onPress={() => assign(ticket, me.id)}
            />
          )}
          <Button kind="secondary" label={t('tickets.detail.assign')} onPress={() => setPicking(ticket)} />
        </Row>
      )}
      {picking && (
        <PeoplePicker
          title={t('tickets.detail.assignTitle')}
          role="agent"
          exclude={assigneeId ? [assigneeId] : []}
          onPick={({ id }) => assign(picking, id).finally(() => setPicking(null))}
          onClose={() => setPicking(null)}
        />
      )}
    </Row>
  );
}

export function TicketSummary({ ticket }: { ticket: Shown<Ticket> }) {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const { category, priority } = ticket;
  const facts = [
    t(`tickets.categories.${category}`),
    locationName(ticket.locationId),
    priority !== 'high' && t('tickets.detail.priority', { priority: t(`tickets.priorities.${priority}`) }),
  ];
  return (
    <LeadCard
      leading={<CategoryTile category={category} size={48} />}
      title={ticket.subject}
      subtitle={facts.filter(Boolean).join(' · ')}
      badges={
        <>
          <StatusBadge ticket={ticket} />
          <PriorityBadge priority={priority} />
        </>
      }
    >
      <Divider />
      {ticket.number === null ? (
        <Text kind="small" ink="muted">
          {t('tickets.detail.noNumberYet')}
        </Text>
      ) : (
        <Assignment ticket={ticket} />
      )}
    </LeadCard>
  );
}
