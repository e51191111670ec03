import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { releaseDetails } from '@domain/manuals/commands';
import type { Manual } from '@domain/manuals/manual';

import { useNow } from '@/hooks/ui/use-now';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';

import { FormSheet } from '../templates/form-sheet';
import { FormDate } from '../ui/date-field';
import { FormSwitch, FormText } from '../ui/form-fields';
import { Text } from '../ui/text';

export function ReleaseSheet({
  draft: { manualId, version, saveId },
  onClose,
}: {
  draft: Manual;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(releaseDetails, releaseDetails.parse({}));
  const now = useNow();
  const asking = useWatch({ control, name: 'askToConfirm' });
  const release = handleSubmit(async (details) => {
    await runCommand('manuals.release', { manualId, version, saveId, ...details });
    onClose();
    showSuccess(t('manuals.release.done', { version }));
  });
  return (
    <FormSheet
      title={t('manuals.release.title', { version })}
      submitLabel={t('manuals.actions.release')}
      unsaved={formState.isDirty}
      onSubmit={release}
      onClose={onClose}
    >
      {() => (
        <>
          <Text kind="small">{t(version === 1 ? 'manuals.release.first' : 'manuals.release.next')}</Text>
          <FormText
            multiline
            control={control}
            name="changeNote"
            label={t('manuals.release.note')}
            hint={t('manuals.release.noteHint')}
          />
          <FormSwitch
            control={control}
            name="askToConfirm"
            label={t('manuals.release.confirm')}
            hint={t('manuals.release.confirmHint')}
          />
          {asking && (
            <FormDate
              mode="date"
              min={now}
              control={control}
              name="confirmBy"
              label={t('manuals.release.confirmBy')}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
