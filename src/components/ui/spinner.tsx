import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Ink } from '@/constants/palette';
import { useReducedMotion } from '@/hooks/ui/use-reduced-motion';
import { useTheme } from '@/lib/theme';

import { Icon } from './icon';

export function Spinner({ ink = 'brand', large }: { ink?: Ink; large?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('common.loading');
  return useReducedMotion() ? (
    <View accessible role="progressbar" aria-label={label} style={{ alignItems: 'center' }}>
      <Icon icon={IconHourglass} ink={ink} size={large ? 36 : 20} />
    </View>
  ) : (
    <ActivityIndicator aria-label={label} color={colors[ink]} size={large ? 'large' : 'small'} />
  );
}
