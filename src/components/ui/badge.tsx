import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { solid, type Solid } from '@/constants/palette';
import { radius, space, TIGHT_SCALE } from '@/constants/tokens';

import { Icon, type Glyph } from './icon';
import { Text } from './text';

export function Badge({ label, color, icon }: { label: string; color: Solid; icon?: Glyph }) {
  return (
    // The outer row keeps the badge from stretching across a column.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: solid[color] }]}>
        {icon && <Icon icon={icon} size={13} ink="onSolid" />}
        <Text kind="tag" ink="onSolid" maxFontSizeMultiplier={TIGHT_SCALE} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A red number; nothing for zero. */
export function CountBubble({ count, style }: { count?: number | string; style?: StyleProp<ViewStyle> }) {
  if (!count) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Text kind="overline" ink="onSolid" maxFontSizeMultiplier={TIGHT_SCALE} numberOfLines={1}>
        {typeof count === 'number' && count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
  bubble: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: solid.red,
  },
});
