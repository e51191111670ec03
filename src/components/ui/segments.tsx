import { View } from 'react-native';

import { solid } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import type { Option } from './chips';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. */
export function Segments<Value extends string>({ options, value: current, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === current}
          onPress={() => onChange(value)}
          style={[styles.segment, value === current && styles.current]}
        >
          <Text kind="strong" ink={value === current ? 'onSolid' : 'text'} center>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.control },
  current: { backgroundColor: solid.green },
}));
