import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, space, TOUCH, typeScale } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/lib/theme';

import { IconButton } from './button';
import { Icon, type Glyph } from './icon';

export interface TextBoxProps extends TextInputProps {
  /** Read out by screen readers. */
  label: string;
  invalid?: boolean;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text input. Forms use `FormText`, which adds the visible label and the error. */
export function TextBox({ label, invalid, icon, trailing, style, onFocus, onBlur, ...rest }: TextBoxProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} ink="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

interface SearchBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon={IconX}
      ink="muted"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextBox
      icon={IconSearch}
      placeholder={props.label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { paddingLeft: space.snug },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.snug,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: 10, textAlignVertical: 'top' },
}));
