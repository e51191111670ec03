import { useTranslation } from 'react-i18next';

import { reconnectDatabase } from '@/api-client/firebase';
import { AuthCard } from '@/components/auth/auth-card';
import { Pending } from '@/components/templates/loaded';
import { Button } from '@/components/ui/button';
import { signOut } from '@/services/session';

/** Between an accepted password and the person's profile. */
export function EnteringScreen() {
  const { t } = useTranslation();
  return (
    <AuthCard title={t('auth.entering')}>
      <Pending query={{ error: null, refetch: reconnectDatabase }} />
      <Button kind="quiet" label={t('common.cancel')} onPress={signOut} />
    </AuthCard>
  );
}
