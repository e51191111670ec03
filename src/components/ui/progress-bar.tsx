import { View } from 'react-native';

import type { Accent } from '@/constants/palette';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  accent = 'brand',
}: {
  share: number;
  label: string;
  accent?: Accent;
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border }}
    >
      <View
        style={{ flex: 1, width: `${percent}%`, borderRadius: radius.round, backgroundColor: colors[accent] }}
      />
    </View>
  );
}
