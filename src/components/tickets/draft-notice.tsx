import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row } from '../ui/stack';

/** Leads to a ticket that never reached the server, and so is in no list. */
export function DraftNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The refused ticket's own screen is nothing to come back to.
  const open = () =>
    navigation.getState().type === 'stack'
      ? navigation.replace('NewTicket')
      : navigation.navigate('NewTicket');
  return (
    <Callout accent="warning" message={t('tickets.draft.message')}>
      <Row>
        <Button kind="secondary" label={t('tickets.draft.open')} onPress={open} />
      </Row>
    </Callout>
  );
}
