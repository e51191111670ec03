import { Text as NativeText, type TextProps } from 'react-native';

import type { Ink } from '@/constants/palette';
import { TIGHT_SCALE, typeScale } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
  center?: boolean;
  /** Takes the free width of a row, and wraps inside it. */
  grow?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: number;
}

export function Text({ kind = 'body', ink = 'text', center, grow, level, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={typeScale[kind].fontSize > typeScale.body.fontSize ? TIGHT_SCALE : undefined}
      {...rest}
      style={[
        typeScale[kind],
        { color: colors[ink] },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
