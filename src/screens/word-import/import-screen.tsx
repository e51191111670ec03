import { useTranslation } from 'react-i18next';

import { isRunning } from '@domain/word-import/import';

import { Pending } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';
import { ImportForm } from '@/components/word-import/import-form';
import { ImportPreview } from '@/components/word-import/import-preview';
import { ImportProgress } from '@/components/word-import/import-progress';
import { useImport } from '@/hooks/word-import/use-import';

/** Shows the step that the editor's import is at on the server, so that leaving and coming back loses nothing. */
export function ManualImportScreen() {
  const { t } = useTranslation();
  const { data: record, ...query } = useImport();
  if (record === undefined) {
    return (
      <Screen title={t('wordImport.title')}>
        <Pending query={query} />
      </Screen>
    );
  }
  if (record && isRunning(record)) return <ImportProgress record={record} />;
  return record?.status === 'done' ? <ImportPreview record={record} /> : <ImportForm failed={record} />;
}
