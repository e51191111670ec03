import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PasswordLinkCard } from '@/components/auth/password-link-card';
import { Button } from '@/components/ui/button';
import { APP_SCHEME, type RouteProps } from '@/constants/routes';
import { useInviteLink } from '@/hooks/auth/use-password-link';

export function InviteScreen({ route }: RouteProps<'Invite'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  return (
    <PasswordLinkCard title={t('auth.invite.title')} link={useInviteLink(token)}>
      {Platform.OS === 'web' && (
        <Button
          kind="secondary"
          label={t('auth.invite.openApp')}
          onPress={() => openURL(`${APP_SCHEME}invite/${encodeURIComponent(token)}`)}
        />
      )}
    </PasswordLinkCard>
  );
}
