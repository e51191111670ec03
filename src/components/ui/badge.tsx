import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { solid, type Solid } from '@/constants/palette';
import { radius, space, TITLE_SCALE } from '@/constants/tokens';

import { Icon, type Glyph } from './icon';
import { Text } from './text';

export function Badge({ label, color, icon }: { label: string; color: Solid; icon?: Glyph }) {
  return (
    // The outer row keeps the badge from stretching across a column.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: solid[color] }]}>
        {icon && <Icon icon={icon} size={13} ink="onSolid" />}
        <Text kind="tag" ink="onSolid" maxFontSizeMultiplier={TITLE_SCALE} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Any larger, and a number would hide the icon that it sits on. */
const ON_ICON_SCALE = 1.3;

interface CountProps {
  count?: number | string;
  onIcon?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A red number; nothing for zero. */
export function CountBubble({ count, onIcon, style }: CountProps) {
  if (!count) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Text
        kind="overline"
        ink="onSolid"
        maxFontSizeMultiplier={onIcon ? ON_ICON_SCALE : TITLE_SCALE}
        numberOfLines={1}
      >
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
