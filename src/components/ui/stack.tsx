import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

// In a browser a style sheet's entry is compiled once, and an inline style at every render.
const layouts: Record<string, ViewStyle> = {};

const layoutOf = ({ gap = 'md', align, justify }: Props) =>
  (layouts[`${gap} ${align} ${justify}`] ??= StyleSheet.create({
    layout: { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
  }).layout);

/** Children from top to bottom. */
export function Stack({ gap, align, justify, grow, style, ...rest }: Props) {
  return <View {...rest} style={[layoutOf({ gap, align, justify }), grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
