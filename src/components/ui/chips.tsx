import IconCheck from '@tabler/icons-react-native/IconCheck';

import { toggled } from '@domain/common/lists';

import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Icon, type Glyph } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

/** Choosing one of the options, or any number of them. */
export type Choice<Value> = { label: string; options: readonly Option<Value>[] } & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => unknown }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => unknown }
);

export const isChosen = <Value,>(choice: Choice<Value>, value: Value) =>
  choice.multiple ? choice.value.includes(value) : choice.value === value;

export const choose = <Value,>(choice: Choice<Value>, value: Value) =>
  choice.multiple ? choice.onChange(toggled(choice.value, value)) : choice.onChange(value);

export function Chip({
  label,
  icon,
  selected,
  ...rest
}: TouchableProps & { label: string; icon?: Glyph; selected?: boolean }) {
  const styles = useStyles();
  const ink = selected ? 'brand' : 'text';
  return (
    <Touchable aria-label={label} {...rest} style={[styles.chip, selected && styles.selected]}>
      <Text kind="label" ink={ink} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size={16} ink={ink} />}
    </Touchable>
  );
}

/** A choice among a few options that are all in view. For many, use `Picker`. */
export function Chips<Value>(choice: Choice<Value>) {
  return (
    <Row wrap role={choice.multiple ? 'group' : 'radiogroup'} aria-label={choice.label}>
      {choice.options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          role={choice.multiple ? 'checkbox' : 'radio'}
          aria-checked={isChosen(choice, value)}
          selected={isChosen(choice, value)}
          icon={isChosen(choice, value) ? IconCheck : undefined}
          onPress={() => choose(choice, value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.snug,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandWash },
  label: { flexShrink: 1 },
}));
