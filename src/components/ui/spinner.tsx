import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Ink } from '@/constants/palette';
import { useTheme } from '@/lib/theme';

export function Spinner({ ink = 'brand', large }: { ink?: Ink; large?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[ink]}
      size={large ? 'large' : 'small'}
    />
  );
}
