import { useTranslation } from 'react-i18next';

import { AuthCard } from '@/components/auth/auth-card';
import { Callout } from '@/components/ui/callout';

export function MissingSettingsScreen({ names }: { names: string[] }) {
  const { t } = useTranslation();
  return (
    <AuthCard title={t('auth.missingSettings.title')} lead={t('auth.missingSettings.lead')}>
      <Callout accent="danger" message={names.join('\n')} />
    </AuthCard>
  );
}
