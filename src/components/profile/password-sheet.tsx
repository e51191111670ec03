import { useTranslation } from 'react-i18next';

import { passwordChange } from '@domain/auth/credentials';

import { changePassword } from '@/api-client/auth';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { codeOf } from '@/lib/errors';
import { showSuccess } from '@/lib/feedback';
import { forgetOtherDevices } from '@/services/push/registration';

import { NewPasswordField } from '../auth/new-password-field';
import { FormSheet } from '../templates/form-sheet';
import { FormPassword } from '../ui/form-fields';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChange, { current: '', password: '' });
  const save = form.handleSubmit(async ({ current, password }) => {
    try {
      await changePassword(current, password);
    } catch (error) {
      if (!/invalid-credential|wrong-password/.test(codeOf(error))) throw error;
      return form.setError('current', { message: t('profile.password.wrong') }, { shouldFocus: true });
    }
    await forgetOtherDevices();
    showSuccess(t('profile.password.changed'));
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.password.change')}
      unsaved={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormPassword
            control={form.control}
            name="current"
            label={t('profile.password.current')}
            autoComplete="current-password"
            autoFocus
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <NewPasswordField control={form.control} name="password" onSubmit={submit} />
        </>
      )}
    </FormSheet>
  );
}
