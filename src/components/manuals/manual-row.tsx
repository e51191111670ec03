import IconFileText from '@tabler/icons-react-native/IconFileText';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ManualHead } from '@domain/manuals/manual';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { formatDate } from '@/lib/format';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

export function ManualRow({ manual, style }: { manual: ManualHead; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { manualId, title, version, releasedAt } = manual;
  return (
    <ListRow
      title={title}
      subtitle={`${t('manuals.version', { version })} · ${formatDate(releasedAt)}`}
      leading={<Icon icon={IconFileText} ink="muted" />}
      onPress={() => navigation.navigate('Manual', { manualId })}
      style={style}
    />
  );
}
