import IconBell from '@tabler/icons-react-native/IconBell';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';

import { NOTIFY_AREAS } from '@domain/people/user';

import { useCan, useMe } from '@/hooks/auth/use-me';
import { useProfileChoices } from '@/hooks/profile/use-profile';
import { recheckPush, usePushPermission } from '@/services/push/registration';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Section } from '../ui/card';
import { SwitchRow } from '../ui/switch-row';

function allowInSettings(): Promise<void> {
  const away = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    away.remove();
    recheckPush();
  });
  return openSettings();
}

export function PushChoices() {
  const { t } = useTranslation();
  const { notifyPrefs } = useMe();
  const { setNotify } = useProfileChoices();
  const permission = usePushPermission();
  const areas = useCan('staff') ? NOTIFY_AREAS : (['news'] as const);
  return (
    <Section title={t('profile.push.title')} icon={IconBell}>
      {permission === 'denied' && (
        <Callout accent="warning" message={t('profile.push.denied')}>
          {Platform.OS !== 'web' && (
            <Button kind="secondary" label={t('profile.push.openSettings')} onPress={allowInSettings} />
          )}
        </Callout>
      )}
      {permission === 'unavailable' && <Callout message={t('profile.push.unavailable')} />}
      {areas.map((area) => (
        <SwitchRow
          key={area}
          label={t(`profile.push.${area}.label`)}
          hint={t(`profile.push.${area}.hint`)}
          value={notifyPrefs[area]}
          onChange={(on) => setNotify(area, on)}
        />
      ))}
    </Section>
  );
}
