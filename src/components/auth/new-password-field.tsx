import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_MIN } from '@domain/auth/credentials';

import { FormPassword, type Bound } from '../ui/form-fields';

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...bound
}: Bound<Values, Output> & { onSubmit: () => unknown }) {
  const { t } = useTranslation();
  return (
    <FormPassword
      {...bound}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: PASSWORD_MIN })}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
