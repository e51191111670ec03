import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Chips, type Choice, type Option } from './chips';
import { emailBox, usePasswordBox } from './credential-boxes';
import { Field, type FieldProps } from './field';
import { Picker } from './picker';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextBox, type TextBoxProps } from './text-box';

/** Ties a control to one field of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type TextProps<Values extends FieldValues, Output> = Bound<Values, Output> & FieldProps & TextBoxProps;

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  required,
  ...box
}: TextProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field label={box.label} hint={hint} required={required} error={error?.message}>
      <TextBox {...box} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} invalid={invalid} />
    </Field>
  );
}

export function FormEmail<Values extends FieldValues, Output>(props: TextProps<Values, Output>) {
  return <FormText {...emailBox} {...props} />;
}

export function FormPassword<Values extends FieldValues, Output>(props: TextProps<Values, Output>) {
  return <FormText {...usePasswordBox()} {...props} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  multiple?: boolean;
  /** `picker` suits many options. */
  as?: 'chips' | 'picker';
  placeholder?: string;
}

export function FormChoice<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  multiple,
  as = 'chips',
  placeholder,
  ...labels
}: Bound<Values, Output> & ChoiceProps<Value>) {
  const { field, fieldState } = useController({ control, name });
  const shared = { label: labels.label, options, value: field.value, onChange: field.onChange };
  const choice: Choice<Value> = multiple ? { ...shared, multiple } : shared;
  return (
    <Field {...labels} error={fieldState.error?.message}>
      {as === 'chips' ? <Chips {...choice} /> : <Picker {...choice} placeholder={placeholder} />}
    </Field>
  );
}
