import IconFolderPlus from '@tabler/icons-react-native/IconFolderPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { categoryChoices } from '@domain/manuals/category';

import { useCategories } from '@/hooks/manuals/use-catalogue';
import { useDraftForm, type Editing } from '@/hooks/manuals/use-draft-form';

import { FormMarkdown } from '../markdown/form-markdown';
import { FormScreen } from '../templates/form-screen';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormChoice, FormText } from '../ui/form-fields';
import { Stack } from '../ui/stack';
import { CategorySheet } from './category-sheet';
import { DraftNotice } from './draft-notice';

export function ManualForm({ isNew, ...editing }: Editing & { isNew: boolean }) {
  const { t } = useTranslation();
  const { manualId, version, stored } = editing;
  const form = useDraftForm(editing);
  const { control } = form;
  const categories = useCategories().data ?? [];
  const [addingCategory, setAddingCategory] = useState(false);
  return (
    <FormScreen
      title={t(isNew ? 'manuals.editor.new' : 'manuals.editor.edit')}
      subtitle={isNew ? undefined : t('manuals.version', { version })}
      unsaved={form.unsaved}
      submit={{ label: t('manuals.editor.save'), onPress: form.save }}
    >
      <DraftNotice form={form} stored={stored} />
      <Card>
        <FormText required control={control} name="title" label={t('manuals.editor.title')} />
        <Stack gap="none">
          <FormChoice
            required
            as="picker"
            control={control}
            name="categoryId"
            label={t('manuals.editor.category')}
            options={categoryChoices(categories)}
          />
          <Button
            kind="quiet"
            icon={IconFolderPlus}
            label={t('manuals.categories.add')}
            onPress={() => setAddingCategory(true)}
            style={{ alignSelf: 'flex-start' }}
          />
        </Stack>
        <FormMarkdown
          scope={{ kind: 'manual', id: manualId }}
          control={control}
          name="body"
          label={t('manuals.editor.body')}
          onBusyChange={form.setUploading}
        />
      </Card>
      {addingCategory && (
        <CategorySheet
          onSaved={(id) => form.setValue('categoryId', id, { shouldValidate: true })}
          onClose={() => setAddingCategory(false)}
        />
      )}
    </FormScreen>
  );
}
