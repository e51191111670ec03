import { useTranslation } from 'react-i18next';

import { Unavailable } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';

/** For an address that leads nowhere, or somewhere that this person may not go. */
export function UnavailableScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Unavailable />
    </Screen>
  );
}
