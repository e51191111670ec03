import { useState } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/tokens';
import { usePress } from '@/hooks/ui/use-press';
import { themedStyles } from '@/lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** May return a promise: a second tap then waits for it, and a failure is shown. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ onPress, style, role = 'button', disabled, ...rest }: TouchableProps) {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const [hovered, setHovered] = useState(false);
  // In the browser the space bar presses only buttons by itself.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        void press();
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={() => void press()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.target,
        hovered && styles.hovered,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  hovered: { backgroundColor: colors.surface },
  dimmed: { opacity: 0.55 },
}));
