import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';

import { useCan } from '@/hooks/auth/use-me';

import { Section } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

const groups = [
  {
    title: 'goes',
    icon: IconEraser,
    bullet: { icon: IconX, ink: 'danger' },
    ofEveryone: ['account', 'devices'],
    ofStaff: ['learning'],
  },
  {
    title: 'stays',
    icon: IconArchive,
    bullet: { icon: IconCheck, ink: 'muted' },
    ofEveryone: ['receipts'],
    ofStaff: ['messages', 'content', 'typed'],
  },
] as const;

/** What a deletion takes from the signed-in person, and what it leaves. */
export function DeletionEffects() {
  const { t } = useTranslation();
  const staff = useCan('staff');
  return groups.map(({ title, icon, bullet, ofEveryone, ofStaff }) => (
    <Section key={title} title={t(`privacy.effects.${title}`)} icon={icon}>
      <Stack gap="snug" role="list">
        {[...ofEveryone, ...(staff ? ofStaff : [])].map((effect) => (
          <Row key={effect} align="flex-start" role="listitem">
            <Icon {...bullet} />
            <Text kind="small" grow>
              {t(`privacy.effects.${effect}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Section>
  ));
}
