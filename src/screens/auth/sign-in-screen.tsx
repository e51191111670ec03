import { useTranslation } from 'react-i18next';

import { credentials } from '@domain/auth/credentials';

import { logIn } from '@/api-client/auth';
import { AuthCard } from '@/components/auth/auth-card';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { FormEmail, FormPassword } from '@/components/ui/form-fields';
import type { RouteProps } from '@/constants/routes';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { useSubmit } from '@/hooks/ui/use-submit';
import { describeError } from '@/lib/errors';
import { useSession } from '@/stores/session';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const { t } = useTranslation();
  const endedBy = useSession((session) => session.endedBy);
  const form = useSchemaForm(credentials, { email: '', password: '' });
  const { submit, busy, failure } = useSubmit(
    form.handleSubmit(({ email, password }) => logIn(email, password)),
  );
  const message = failure ?? (endedBy ? describeError(endedBy) : null);
  return (
    <AuthCard title={t('auth.signIn.title')} lead={t('auth.signIn.lead')}>
      <FormEmail
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPassword
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!!message && <Callout accent="danger" message={message} />}
      <Button label={t('auth.signIn.action')} busy={busy} onPress={submit} />
      <Button
        kind="quiet"
        label={t('auth.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </AuthCard>
  );
}
