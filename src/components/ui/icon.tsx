import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { Accent, Ink } from '@/constants/palette';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

/** A Tabler icon. */
export type Glyph = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

/** Decoration, unless it has a `label`. */
export function Icon({
  icon: Drawing,
  size = 20,
  ink = 'text',
  label,
}: {
  icon: Glyph;
  size?: number;
  ink?: Ink;
  label?: string;
}) {
  const { colors } = useTheme();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Drawing size={size} color={colors[ink]} strokeWidth={size > 32 ? 1.5 : 2} />
    </View>
  );
}

/** An icon on a tinted square or disc. */
export function IconTile({
  icon,
  size = 36,
  accent = 'brand',
  round,
}: {
  icon: Glyph;
  size?: number;
  accent?: Accent;
  round?: boolean;
}) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? radius.round : radius.card };
  return (
    <View
      style={[
        shape,
        { alignItems: 'center', justifyContent: 'center', backgroundColor: colors[`${accent}Wash`] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.56)} ink={accent} />
    </View>
  );
}
