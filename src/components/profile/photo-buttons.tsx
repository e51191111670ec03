import IconCamera from '@tabler/icons-react-native/IconCamera';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { runCommand } from '@/services/commands';
import type { PickedFile } from '@/services/files/pick';
import { confirm } from '@/stores/confirm';

import { FileChooser } from '../files/file-chooser';
import { Button } from '../ui/button';

export function PhotoButtons({ onPicked }: { onPicked: (files: PickedFile[]) => void }) {
  const { t } = useTranslation();
  const { photoUrl } = useMe();
  const label = t(photoUrl ? 'files.portrait.change' : 'files.portrait.add');

  async function remove() {
    const question = { title: t('files.portrait.question'), message: t('files.portrait.consequence') };
    if (await confirm({ ...question, action: t('files.portrait.remove'), destructive: true })) {
      await runCommand('files.setPhoto', { photoUrl: null });
    }
  }

  return (
    <>
      <FileChooser title={label} takes="images" onPicked={onPicked}>
        {(open) => <Button grow kind="secondary" icon={IconCamera} label={label} onPress={open} />}
      </FileChooser>
      {!!photoUrl && <Button grow kind="danger" label={t('files.portrait.remove')} onPress={remove} />}
    </>
  );
}
