import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import { useTranslation } from 'react-i18next';

import { closesAt, isOffered, partiesOf } from '@domain/tickets/moves';
import type { Ticket } from '@domain/tickets/ticket';

import { useMe } from '@/hooks/auth/use-me';
import { stepFrom } from '@/hooks/tickets/use-ticket';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { formatDateTime } from '@/lib/format';
import { runCommand } from '@/services/commands';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row } from '../ui/stack';

/** Ends the thread with what the status means for this person. */
export function NextStep({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const parties = partiesOf(useMe(), ticket);
  const { status, resolvedAt } = ticket;

  if (status === 'closed') {
    if (!parties.includes('creator'))
      return <Callout icon={IconArchive} message={t('tickets.refusals.closed')} />;
    return (
      <Callout icon={IconArchive} message={t('tickets.detail.closed')}>
        <Row>
          <Button
            kind="secondary"
            label={t('tickets.detail.raiseNew')}
            onPress={() => navigation.navigate('NewTicket')}
          />
        </Row>
      </Callout>
    );
  }
  if (isOffered(status, 'answer', parties))
    return <Callout accent="warning" icon={IconHelpCircle} message={t('tickets.detail.waiting')} />;
  if (resolvedAt === null) return null;

  const date = formatDateTime(closesAt(resolvedAt));
  if (!isOffered(status, 'reopen', parties))
    return <Callout accent="brand" message={t('tickets.detail.resolvedForAgents', { date })} />;
  return (
    <Callout accent="brand" message={t('tickets.detail.resolved', { date })}>
      <Row>
        <Button
          kind="secondary"
          icon={IconArrowBackUp}
          label={t('tickets.detail.reopen')}
          onPress={() => runCommand('tickets.reopen', stepFrom(ticket))}
        />
      </Row>
    </Callout>
  );
}
