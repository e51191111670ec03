import IconX from '@tabler/icons-react-native/IconX';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';
import { DateInput, type DateInputProps } from './date-input';
import { Field, type FieldProps } from './field';
import type { Bound } from './form-fields';
import { Row, Stack } from './stack';

type Props = FieldProps & Omit<DateInputProps, 'invalid'>;

/**
 * A day, or a day and a time; one that is not `required` can be cleared. A day alone gives its last millisecond,
 * since both "due on" and "as of" include the whole day.
 */
export function DateField({ hint, error, required, onChange, ...input }: Props) {
  const { t } = useTranslation();
  const round = input.mode === 'date' ? endOfDay : startOfMinute;
  return (
    <Field label={input.label} hint={hint} error={error} required={required}>
      <Row gap="xs">
        <Stack grow>
          <DateInput
            {...input}
            invalid={!!error}
            onChange={(time) => onChange(time === null ? null : round(time).getTime())}
          />
        </Stack>
        {!required && input.value !== null && (
          <IconButton icon={IconX} ink="muted" label={t('common.clearDate')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}

/** For a form value that is milliseconds or null. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Omit<Props, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...rest}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
