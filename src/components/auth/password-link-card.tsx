import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { newPassword } from '@domain/auth/credentials';
import { Refusal } from '@domain/refusal';

import { MeContext } from '@/hooks/auth/use-me';
import type { PasswordLink } from '@/hooks/auth/use-password-link';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { useSubmit } from '@/hooks/ui/use-submit';
import { codeOf, describeError } from '@/lib/errors';

import { Pending } from '../templates/loaded';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Fact } from '../ui/field';
import { AuthCard } from './auth-card';
import { NewPasswordField } from './new-password-field';

function PasswordForm({ email, choose }: { email: string; choose: PasswordLink['choose'] }) {
  const { t } = useTranslation();
  const form = useSchemaForm(newPassword, { password: '' });
  const { submit, busy, failure } = useSubmit(form.handleSubmit(({ password }) => choose(email, password)));
  return (
    <>
      <Fact label={t('auth.email')}>{email}</Fact>
      <NewPasswordField control={form.control} name="password" onSubmit={submit} />
      {!!failure && <Callout accent="danger" message={failure} />}
      <Button label={t('auth.setPassword')} busy={busy} onPress={submit} />
    </>
  );
}

/** Where a link from an invite or a reset mail leads. */
export function PasswordLinkCard({
  title,
  link,
  children,
}: {
  title: string;
  link: PasswordLink;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = use(MeContext);
  const signOut = useSignOut();
  const { data: email, error } = link.email;
  // Any other failure says nothing about the link, so it gets a retry.
  const spent = error instanceof Refusal || /action-code|user-disabled/.test(codeOf(error));
  return (
    <AuthCard title={title}>
      {spent && <Callout accent="danger" message={describeError(error)} />}
      {!spent && !email && <Pending query={link.email} />}
      {!!email && me && (
        <>
          <Callout accent="warning" message={t('auth.signedInAs', { name: me.displayName })} />
          <Button label={t('auth.signOut.action')} onPress={signOut} />
        </>
      )}
      {!!email && !me && (
        <>
          <PasswordForm email={email} choose={link.choose} />
          {children}
        </>
      )}
      <Button
        kind="quiet"
        label={t(me ? 'auth.toHome' : 'auth.toSignIn')}
        onPress={() => navigation.popTo(me ? 'Tabs' : 'SignIn')}
      />
    </AuthCard>
  );
}
