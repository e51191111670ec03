import { useTranslation } from 'react-i18next';

import { useWrongClock } from '@/hooks/home/use-wrong-clock';

import { Callout } from '../ui/callout';

export function ClockNotice() {
  const { t } = useTranslation();
  return useWrongClock() && <Callout accent="warning" message={t('home.wrongClock')} />;
}
