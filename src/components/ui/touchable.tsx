import { useState } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/tokens';
import { usePress } from '@/hooks/ui/use-press';
import { themedStyles } from '@/lib/theme';

import { isSecondTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** May return a promise: a second tap then waits for it, and a failure is shown. */
  onPress?: () => unknown;
  /** Counts both halves of a double tap, as a control that steps should. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ onPress, style, role = 'button', repeats, disabled, ...rest }: TouchableProps) {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const [hovered, setHovered] = useState(false);
  // In the browser the space bar presses only buttons by itself, and Enter everything but links.
  const missingKey = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== (role === 'link' ? 'Enter' : ' ') || disabled) return;
        event.preventDefault();
        void press();
      },
    };
  return (
    <Pressable
      {...rest}
      {...missingKey}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (repeats || !isSecondTap(event?.nativeEvent)) void press();
      }}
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
