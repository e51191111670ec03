import { useTranslation } from 'react-i18next';

import { personDetails, type User } from '@domain/people/user';

import { useMe } from '@/hooks/auth/use-me';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { queryClient } from '@/lib/query-client';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { FormSheet } from '../templates/form-sheet';
import { FormText } from '../ui/form-fields';
import { LocationField, RolesField } from './access-fields';

const editable = personDetails.pick({ displayName: true, roles: true, locationId: true });

export function EditPersonSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { t } = useTranslation();
  const isMe = useMe().id === person.id;
  const { displayName, roles, locationId } = person;
  const { control, handleSubmit, formState } = useSchemaForm(editable, { displayName, roles, locationId });
  const { isDirty, dirtyFields } = formState;
  const stepDown = {
    title: t('people.stepDown.title'),
    message: t('people.stepDown.message'),
    action: t('people.stepDown.action'),
    destructive: true,
  };

  const save = handleSubmit(async (values) => {
    if (isMe && !values.roles.includes('admin') && !(await confirm(stepDown))) return;
    // Only what was changed here, so that another admin's change in the meantime stands.
    const changes = Object.entries(values).filter(([field]) => field in dirtyFields);
    await runCommand('people.update', { userId: person.id, ...Object.fromEntries(changes) });
    void queryClient.invalidateQueries({ queryKey: ['person', person.id] });
    onClose();
  });

  return (
    <FormSheet title={t('people.person.edit')} unsaved={isDirty} onSubmit={save} onClose={onClose}>
      {(submit) => (
        <>
          <FormText
            control={control}
            name="displayName"
            required
            label={t('people.fields.displayName')}
            autoComplete="off"
            onSubmitEditing={submit}
          />
          <RolesField control={control} name="roles" />
          <LocationField control={control} name="locationId" />
        </>
      )}
    </FormSheet>
  );
}
