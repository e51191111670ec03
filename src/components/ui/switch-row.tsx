import { View } from 'react-native';

import { solid } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { tick } from '@/lib/feedback';
import { themedStyles } from '@/lib/theme';

import { Stack } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label can be tapped too. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  const flip = () => {
    tick();
    return onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={flip}
      style={styles.row}
    >
      <Stack gap="xxs" grow>
        <Text kind="label">{label}</Text>
        {!!hint && (
          <Text kind="caption" ink="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: 'transparent',
    outlineOffset: space.xs,
  },
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.edge },
  on: { alignItems: 'flex-end', backgroundColor: solid.green },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.onSolid },
}));
