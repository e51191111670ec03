import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useTranslation } from 'react-i18next';

import { OwnDataSection } from '@/components/privacy/own-data-section';
import { DisplayChoices } from '@/components/profile/display-choices';
import { IdentityCard } from '@/components/profile/identity-card';
import { PushChoices } from '@/components/profile/push-choices';
import { Page } from '@/components/templates/page';
import { Screen } from '@/components/templates/screen';
import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/auth/use-sign-out';

export function ProfileScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen title={t('profile.title')}>
      <Page>
        <IdentityCard />
        <PushChoices />
        <DisplayChoices />
        <OwnDataSection />
        <Button kind="danger" icon={IconLogout} label={t('auth.signOut.action')} onPress={signOut} />
      </Page>
    </Screen>
  );
}
