import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/stack';

/** Leads to a ticket that never reached the server, and so is in no list. */
export function DraftNotice({ subject }: { subject: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Callout
      accent="warning"
      message={t(subject ? 'tickets.draft.named' : 'tickets.draft.message', { subject })}
    >
      <Row>
        <Button
          kind="secondary"
          label={t('tickets.draft.open')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      </Row>
    </Callout>
  );
}

/** Fills the screen of a ticket that the server refused. */
export function RefusedTicket({ ticketId, subject }: { ticketId: string; subject: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // As a screen of its own, this is nothing to come back to.
  const open = () =>
    navigation.getState().type === 'stack'
      ? navigation.replace('NewTicket', { draft: ticketId })
      : navigation.navigate('NewTicket', { draft: ticketId });
  return (
    <EmptyState
      icon={IconAlertTriangle}
      accent="warning"
      title={t('tickets.unsent')}
      message={t('tickets.draft.named', { subject })}
    >
      <Button label={t('tickets.draft.open')} onPress={open} />
    </EmptyState>
  );
}
