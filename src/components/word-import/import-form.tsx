import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFiles from '@tabler/icons-react-native/IconFiles';
import IconUpload from '@tabler/icons-react-native/IconUpload';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { problem } from '@domain/common/fields';
import { MB, scopeLimits } from '@domain/files/scope';
import { categoryChoices } from '@domain/manuals/category';
import { importChoices, isPlaced, nameFromFile, type ManualImport } from '@domain/word-import/import';

import { useCategories } from '@/hooks/manuals/use-catalogue';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { useDocument } from '@/hooks/word-import/use-import';
import { runCommand } from '@/services/commands';

import { FileRow } from '../files/file-row';
import { UploadProgress } from '../files/upload-progress';
import { FormScreen } from '../templates/form-screen';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Section } from '../ui/card';
import { FormChoice, FormSwitch, FormText } from '../ui/form-fields';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const schema = importChoices.refine(isPlaced, problem('common.problems.required', ['categoryId']));

/** `failed` is the attempt before this one, whose file and choices the form starts from. */
export function ImportForm({ failed }: { failed: ManualImport | null }) {
  const { t } = useTranslation();
  const categories = categoryChoices(useCategories().data ?? []);
  const form = useSchemaForm(schema, failed?.choices ?? { split: true, name: '', categoryId: null });
  const { control } = form;
  const named = form.formState.touchedFields.name;
  const split = useWatch({ control, name: 'split' });
  const { uploaded, upload, pick, refusal } = useDocument(failed, (fileName) => {
    if (!named) form.setValue('name', nameFromFile(fileName));
  });

  const fileId = uploaded?.fileId;
  const start = form.handleSubmit((choices) => fileId && runCommand('wordImport.start', { fileId, choices }));
  return (
    <FormScreen
      title={t('wordImport.title')}
      unsaved={!!upload.file || (!!fileId && fileId !== failed?.fileId)}
      submit={{ label: t('wordImport.start'), disabled: !fileId, onPress: start }}
    >
      <Section title={t('wordImport.document')} icon={IconFileImport}>
        <Text kind="small" ink="muted">
          {t('wordImport.takes', { most: scopeLimits.temporary.most / MB })}
        </Text>
        <UploadProgress upload={upload} />
        {uploaded && <FileRow name={uploaded.fileName} />}
        {!!refusal && <Callout accent="danger" message={refusal} />}
        <Row>
          <Button
            kind="secondary"
            icon={IconUpload}
            label={t(uploaded ? 'wordImport.chooseAnother' : 'files.sources.documents')}
            disabled={!!upload.file && !upload.failure}
            onPress={pick}
          />
        </Row>
      </Section>
      <Section title={t('wordImport.result')} icon={IconFiles}>
        <FormSwitch
          control={control}
          name="split"
          label={t('wordImport.split')}
          hint={t('wordImport.splitHint')}
        />
        <FormText
          required
          control={control}
          name="name"
          label={t(split ? 'wordImport.categoryName' : 'manuals.editor.title')}
        />
        <FormChoice
          as="picker"
          required={!split}
          control={control}
          name="categoryId"
          label={t(split ? 'manuals.categories.parent' : 'manuals.editor.category')}
          options={[...(split ? [{ value: null, label: t('manuals.categories.top') }] : []), ...categories]}
        />
      </Section>
    </FormScreen>
  );
}
