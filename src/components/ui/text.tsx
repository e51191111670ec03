import { PixelRatio, StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Ink } from '@/constants/palette';
import { TITLE_SCALE, typeScale } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
  center?: boolean;
  /** Takes the free width of a row, and wraps inside it. */
  grow?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: number;
}

/** Larger text gets more lines, so that it is cut off at about the same word. */
const linesFor = (lines: number, mostScale: number) =>
  Math.round(lines * Math.min(Math.max(PixelRatio.getFontScale(), 1), mostScale));

export function Text({
  kind = 'body',
  ink = 'text',
  center,
  grow,
  level,
  numberOfLines,
  maxFontSizeMultiplier = typeScale[kind].fontSize > typeScale.body.fontSize ? TITLE_SCALE : undefined,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      numberOfLines={numberOfLines && linesFor(numberOfLines, maxFontSizeMultiplier ?? Infinity)}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[kind], inks[ink], center && styles.center, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});

const useInks = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  onSolid: { color: colors.onSolid },
  brand: { color: colors.brand },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  info: { color: colors.info },
}));
