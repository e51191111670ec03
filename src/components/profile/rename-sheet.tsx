import { useTranslation } from 'react-i18next';

import { personDetails } from '@domain/people/user';

import { useMe } from '@/hooks/auth/use-me';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { runCommand } from '@/services/commands';

import { FormSheet } from '../templates/form-sheet';
import { FormText } from '../ui/form-fields';

const ownName = personDetails.pick({ displayName: true });

export function RenameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(ownName, { displayName: useMe().displayName });
  const save = form.handleSubmit(async (name) => {
    await runCommand('people.renameSelf', name);
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.changeName')}
      unsaved={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          autoComplete="name"
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
