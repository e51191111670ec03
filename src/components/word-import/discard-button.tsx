import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import type { ManualImport } from '@domain/word-import/import';

import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';

export function DiscardButton({ record: { fileId } }: { record: ManualImport }) {
  const { t } = useTranslation();
  async function discard() {
    const agreed = await confirm({
      title: t('wordImport.discard.title'),
      message: t('wordImport.discard.message'),
      action: t('common.leave.action'),
      destructive: true,
    });
    if (agreed) await runCommand('wordImport.finish', { fileId, outcome: 'discard' });
  }
  return <Button kind="danger" icon={IconTrash} label={t('wordImport.discard.action')} onPress={discard} />;
}
