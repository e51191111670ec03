import IconEye from '@tabler/icons-react-native/IconEye';
import IconSend from '@tabler/icons-react-native/IconSend';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ATTACHMENTS_MAX } from '@domain/tickets/ticket';

import { AttachmentField } from '@/components/files/attachment-field';
import { ManualSuggestions } from '@/components/manuals/manual-suggestions';
import { FormScreen } from '@/components/templates/form-screen';
import { Callout } from '@/components/ui/callout';
import { Card, Section } from '@/components/ui/card';
import { FormChoice, FormText } from '@/components/ui/form-fields';
import type { RouteProps } from '@/constants/routes';
import { useTicketForm } from '@/hooks/tickets/use-ticket-form';
import { useTicketOptions } from '@/hooks/tickets/use-ticket-options';

export function NewTicketScreen({ navigation, route }: RouteProps<'NewTicket'>) {
  const { t } = useTranslation();
  const { category, priority } = useTicketOptions();
  const { form, unsaved, submit } = useTicketForm(route.params?.draft, (ticketId) =>
    navigation.replace('Ticket', { ticketId }),
  );
  const { control } = form;
  const subject = useWatch({ control, name: 'subject' });
  return (
    <FormScreen
      title={t('tickets.new')}
      unsaved={unsaved}
      submit={{ label: t('tickets.form.submit'), icon: IconSend, onPress: submit }}
    >
      <Section title={t('tickets.form.about')} icon={IconTicket}>
        <FormChoice control={control} name="category" required {...category} />
        <FormText
          control={control}
          name="subject"
          label={t('tickets.form.subject')}
          required
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <ManualSuggestions subject={subject} />
        <FormText
          control={control}
          name="description"
          label={t('tickets.form.description')}
          hint={t('tickets.form.descriptionHint')}
          multiline
        />
        <Callout icon={IconEye} message={t('tickets.form.readers')} />
      </Section>
      <Card>
        <FormChoice control={control} name="priority" {...priority} />
        <Controller
          control={control}
          name="attachments"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <AttachmentField
              label={t('tickets.form.attachments')}
              value={value}
              onChange={onChange}
              most={ATTACHMENTS_MAX}
              error={error?.message}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
