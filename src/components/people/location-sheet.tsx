import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import { locationDetails, type Location } from '@domain/people/location';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { confirmDiscard } from '@/hooks/ui/use-leave-guard';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { FormSheet } from '../templates/form-sheet';
import { Button } from '../ui/button';
import { FormText } from '../ui/form-fields';
import { Row } from '../ui/stack';

/** Edits a location, or adds one if it has no id. */
export function LocationSheet({ location, onClose }: { location: Partial<Location>; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name = '', region = '' } = location;
  const { control, handleSubmit, formState } = useSchemaForm(locationDetails, { name, region });
  const save = handleSubmit((details) => runCommand('people.saveLocation', { ...details, id }).then(onClose));

  async function showPeople() {
    if (formState.isDirty && !(await confirmDiscard())) return;
    onClose();
    navigation.navigate('People', { locationId: id });
  }

  async function remove() {
    const question = {
      title: t('people.locations.remove', { name }),
      action: t('common.delete'),
      destructive: true,
    };
    if (id && (await confirm(question))) await runCommand('people.deleteLocation', { id }).then(onClose);
  }

  return (
    <FormSheet
      title={t(id ? 'people.locations.edit' : 'people.locations.add')}
      unsaved={formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormText
            control={control}
            name="name"
            required
            label={t('people.fields.displayName')}
            autoFocus={!id}
            onSubmitEditing={submit}
          />
          <FormText
            control={control}
            name="region"
            label={t('people.locations.region')}
            onSubmitEditing={submit}
          />
          {!!id && (
            <Row wrap justify="space-between">
              <Button
                kind="secondary"
                icon={IconUsers}
                label={t('people.locations.showPeople')}
                onPress={showPeople}
              />
              <Button kind="danger" icon={IconTrash} label={t('common.delete')} onPress={remove} />
            </Row>
          )}
        </>
      )}
    </FormSheet>
  );
}
