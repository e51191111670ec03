import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { credentials } from '@domain/auth/credentials';

import { logIn } from '@/api-client/auth';
import { AuthCard } from '@/components/auth/auth-card';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { emailBox, usePasswordBox } from '@/components/ui/credential-boxes';
import { Field } from '@/components/ui/field';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';
import type { RouteProps } from '@/constants/routes';
import { useSubmit } from '@/hooks/ui/use-submit';
import { describeError } from '@/lib/errors';
import { useSession } from '@/stores/session';
import { useTypedAddress } from '@/stores/typed-address';

/** The one form that loads before Home. It does without react-hook-form, which would lengthen every start. */
export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const { t } = useTranslation();
  const endedBy = useSession((session) => session.endedBy);
  const [typed, setTyped] = useState({ email: '', password: '' });
  const [tried, setTried] = useState(false);
  const password = useRef<TextInput>(null);
  const passwordBox = usePasswordBox();

  const { data, error } = credentials.safeParse(typed);
  const { submit, busy, failure } = useSubmit(() =>
    data ? logIn(data.email, data.password) : setTried(true),
  );
  const message = failure ?? (endedBy ? describeError(endedBy) : null);

  const problemOf = (name: keyof typeof typed) =>
    tried ? error?.issues.find(({ path }) => path[0] === name)?.message : undefined;
  const box = (name: keyof typeof typed): TextBoxProps => ({
    label: t(`auth.${name}`),
    value: typed[name],
    invalid: !!problemOf(name),
    onChangeText: (text) => setTyped((before) => ({ ...before, [name]: text })),
  });

  return (
    <AuthCard title={t('auth.signIn.title')} lead={t('auth.signIn.lead')}>
      <Field label={t('auth.email')} error={problemOf('email')}>
        <TextBox
          {...box('email')}
          {...emailBox}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current?.focus()}
        />
      </Field>
      <Field label={t('auth.password')} error={problemOf('password')}>
        <TextBox
          {...box('password')}
          {...passwordBox}
          ref={password}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Field>
      {!!message && <Callout accent="danger" message={message} />}
      <Button label={t('auth.signIn.action')} busy={busy} onPress={submit} />
      <Button
        kind="quiet"
        label={t('auth.forgot.link')}
        onPress={() => {
          useTypedAddress.setState(typed.email);
          navigation.navigate('ForgotPassword');
        }}
      />
    </AuthCard>
  );
}
