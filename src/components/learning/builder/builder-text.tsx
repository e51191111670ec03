import { useTranslation } from 'react-i18next';
import { Platform, type TextStyle } from 'react-native';

import { Field, type FieldProps } from '../../ui/field';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextBox, type TextBoxProps } from '../../ui/text-box';

/** A phone's field grows with its text by itself. React Native's types know no CSS. */
const growing = Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle);

/** An input that names its limit once it is reached, so that a longer paste is not cut off unnoticed. */
export function LimitedText(input: TextBoxProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <TextBox {...input} style={[input.multiline && growing, input.style]} />
      {(input.value?.length ?? 0) >= (input.maxLength ?? Infinity) && (
        <Text kind="small" ink="warning" role="alert">
          {t('learning.builder.textFull', { limit: input.maxLength })}
        </Text>
      )}
    </Stack>
  );
}

/** A labelled input. A draft may be incomplete, so it has no form behind it: publishing names what is missing. */
export function BuilderText({ hint, error, required, ...input }: FieldProps & TextBoxProps) {
  return (
    <Field label={input.label} hint={hint} error={error} required={required}>
      <LimitedText invalid={!!error} {...input} />
    </Field>
  );
}
