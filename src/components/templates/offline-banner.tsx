import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { useTranslation } from 'react-i18next';

import { space } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { useOnline } from '@/stores/connection';

import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      style={{ paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.warningWash }}
    >
      <Icon icon={IconCloudOff} size={16} ink="warning" />
      <Text kind="tag" ink="warning" grow>
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}
