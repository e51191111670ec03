import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { innerFocusRing, TOUCH } from '@/constants/tokens';
import { usePress } from '@/hooks/ui/use-press';
import { themedStyles } from '@/lib/theme';

import { controlKeys } from './control-keys';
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
  return (
    <Pressable
      {...rest}
      {...(!disabled && controlKeys(role, press))}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (repeats || !isSecondTap(event?.nativeEvent)) void press();
      }}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        hovered && styles.hovered,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', ...innerFocusRing },
  hovered: { backgroundColor: colors.surface },
  dimmed: { opacity: 0.55 },
}));
