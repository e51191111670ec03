import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { categoryChoices, categoryDetails, placementProblem, type Category } from '@domain/manuals/category';

import { useCategories } from '@/hooks/manuals/use-catalogue';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { FormSheet } from '../templates/form-sheet';
import { Button } from '../ui/button';
import { FormChoice, FormText } from '../ui/form-fields';

interface Props {
  /** The category to rename, move or delete. Without one, the sheet adds a category. */
  category?: Category;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const all = useCategories().data ?? [];
  const { id, name = '', parentId = null } = category ?? {};
  const { control, handleSubmit, formState } = useSchemaForm(categoryDetails, { name, parentId });
  const parents = [
    { value: null, label: t('manuals.categories.top') },
    ...categoryChoices(all).filter(({ value }) => !placementProblem(all, id, value)),
  ];

  const save = handleSubmit(async (details) => {
    const saved = await runCommand('manuals.saveCategory', { ...details, id });
    onSaved?.(saved.id);
    onClose();
  });
  async function remove() {
    const title = t('manuals.categories.deleteQuestion', { name });
    if (!id || !(await confirm({ title, action: t('common.delete'), destructive: true }))) return;
    await runCommand('manuals.deleteCategory', { id });
    onClose();
  }

  return (
    <FormSheet
      title={t(id ? 'manuals.categories.edit' : 'manuals.categories.add')}
      unsaved={formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormText
            required
            autoFocus={!id}
            control={control}
            name="name"
            label={t('manuals.categories.name')}
            onSubmitEditing={submit}
          />
          <FormChoice
            as="picker"
            control={control}
            name="parentId"
            label={t('manuals.categories.parent')}
            options={parents}
          />
          {!!id && (
            <Button kind="danger" icon={IconTrash} label={t('manuals.categories.delete')} onPress={remove} />
          )}
        </>
      )}
    </FormSheet>
  );
}
