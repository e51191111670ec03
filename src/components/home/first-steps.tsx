import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleDashed from '@tabler/icons-react-native/IconCircleDashed';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { useFirstSteps } from '@/hooks/home/use-first-steps';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Section } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

/** Tells the admin of a new franchise what to set up. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId } = useMe();
  const done = useFirstSteps();
  if (!done) return null;
  const steps = [
    ['locations', () => navigation.navigate('ManageLocations')],
    ['people', () => navigation.navigate('People')],
    ['roles', () => navigation.navigate('Person', { userId })],
  ] as const;
  return (
    <Section title={t('home.firstSteps.title')} icon={IconFlag} flush>
      {steps.map(([step, open]) => (
        <ListRow
          key={step}
          title={t(`home.firstSteps.${step}.title`)}
          subtitle={t(`home.firstSteps.${step}.hint`)}
          lines={0}
          leading={
            done[step] ? (
              <Icon icon={IconCircleCheck} size={24} ink="brand" label={t('common.done')} />
            ) : (
              <Icon icon={IconCircleDashed} size={24} ink="muted" />
            )
          }
          onPress={open}
        />
      ))}
    </Section>
  );
}
