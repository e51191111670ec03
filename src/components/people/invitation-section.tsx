import IconMail from '@tabler/icons-react-native/IconMail';
import IconSend from '@tabler/icons-react-native/IconSend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INVITE_DAYS } from '@domain/auth/credentials';
import { DAY } from '@domain/common/fields';
import { personDetails, type User } from '@domain/people/user';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';

import { FormSheet } from '../templates/form-sheet';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Section } from '../ui/card';
import { FormEmail } from '../ui/form-fields';
import { Row } from '../ui/stack';

const address = personDetails.pick({ email: true });

function CorrectAddressSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(address, { email: person.email });
  const send = handleSubmit(({ email }) =>
    runCommand('people.correctEmail', { userId: person.id, email }).then(onClose),
  );
  return (
    <FormSheet
      title={t('people.invitation.correct')}
      submitLabel={t('people.invite.send')}
      unsaved={formState.isDirty}
      onSubmit={send}
      onClose={onClose}
    >
      {(submit) => (
        <FormEmail
          control={control}
          name="email"
          label={t('auth.email')}
          hint={t('people.resend.warning')}
          autoComplete="off"
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

const ACCENTS = { queued: 'info', sent: 'info', expired: 'warning', failed: 'danger' } as const;

function stateOf({ inviteState, inviteSentAt }: User): keyof typeof ACCENTS {
  if (inviteState && inviteState !== 'sent') return inviteState;
  return inviteSentAt !== null && inviteSentAt + INVITE_DAYS * DAY <= Date.now() ? 'expired' : 'sent';
}

/** How an open invite has fared, and what can be done about it. */
export function InvitationSection({ person }: { person: User }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [correcting, setCorrecting] = useState(false);
  const state = stateOf(person);

  async function resend() {
    await runCommand('people.resendInvite', { userId: person.id });
    showSuccess(t('people.invitation.resent'));
  }

  const why = state === 'failed' && (
    <Button kind="quiet" label={t('people.mail.why')} onPress={() => navigation.navigate('UnsentMail')} />
  );
  return (
    <Section title={t('people.invitation.title')} icon={IconMail} aside={why}>
      <Callout accent={ACCENTS[state]} message={t(`people.invitation.${state}`, { days: INVITE_DAYS })} />
      <Row wrap>
        <Button kind="secondary" icon={IconSend} label={t('people.resend.action')} onPress={resend} />
        <Button kind="secondary" label={t('people.invitation.correct')} onPress={() => setCorrecting(true)} />
      </Row>
      {correcting && <CorrectAddressSheet person={person} onClose={() => setCorrecting(false)} />}
    </Section>
  );
}
