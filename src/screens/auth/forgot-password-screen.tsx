import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { credentials } from '@domain/auth/credentials';

import { AuthCard } from '@/components/auth/auth-card';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { FormEmail } from '@/components/ui/form-fields';
import type { RouteProps } from '@/constants/routes';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { useSubmit } from '@/hooks/ui/use-submit';
import { runCommand } from '@/services/commands';
import { useTypedAddress } from '@/stores/typed-address';

const address = credentials.pick({ email: true });

export function ForgotPasswordScreen({ navigation }: RouteProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(address, { email: useTypedAddress() });
  const { submit, busy, failure } = useSubmit(
    form.handleSubmit(async ({ email }) => {
      await runCommand('auth.requestReset', { email });
      setSentTo(email);
    }),
  );
  return (
    <AuthCard title={t('auth.forgot.title')} lead={sentTo ? undefined : t('auth.forgot.lead')}>
      {sentTo ? (
        <Callout accent="brand" message={t('auth.forgot.sent', { email: sentTo })} />
      ) : (
        <>
          <FormEmail
            control={form.control}
            name="email"
            label={t('auth.email')}
            autoComplete="username"
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          {!!failure && <Callout accent="danger" message={failure} />}
          <Button label={t('auth.forgot.action')} busy={busy} onPress={submit} />
        </>
      )}
      <Button kind="quiet" label={t('auth.toSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthCard>
  );
}
