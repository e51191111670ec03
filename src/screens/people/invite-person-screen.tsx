import IconKey from '@tabler/icons-react-native/IconKey';
import IconUser from '@tabler/icons-react-native/IconUser';
import { useTranslation } from 'react-i18next';

import { INVITE_DAYS } from '@domain/auth/credentials';
import { LOCALES } from '@domain/common/fields';
import { personDetails } from '@domain/people/user';

import { LocationField, RolesField } from '@/components/people/access-fields';
import { FormScreen } from '@/components/templates/form-screen';
import { Section } from '@/components/ui/card';
import { FormChoice, FormEmail, FormText } from '@/components/ui/form-fields';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';

export function InvitePersonScreen({ navigation }: RouteProps<'InvitePerson'>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(personDetails, {
    email: '',
    displayName: '',
    roles: ['member'],
    locationId: null,
    locale: useMe().locale,
  });
  const send = handleSubmit(async (details) => {
    await runCommand('people.invite', details);
    showSuccess(t('people.invite.done', { name: details.displayName }));
    navigation.popTo('People');
  });
  return (
    <FormScreen
      title={t('people.invite.title')}
      unsaved={formState.isDirty}
      submit={{ label: t('people.invite.send'), onPress: send }}
    >
      <Section title={t('people.person.title')} icon={IconUser}>
        <FormEmail
          control={control}
          name="email"
          required
          label={t('auth.email')}
          hint={t('people.invite.hint', { days: INVITE_DAYS })}
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <FormText
          control={control}
          name="displayName"
          required
          label={t('people.fields.displayName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormChoice
          control={control}
          name="locale"
          label={t('people.fields.locale')}
          options={LOCALES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        />
      </Section>
      <Section title={t('people.invite.access')} icon={IconKey}>
        <RolesField control={control} name="roles" />
        <LocationField control={control} name="locationId" />
      </Section>
    </FormScreen>
  );
}
