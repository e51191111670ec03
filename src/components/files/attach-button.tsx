import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { useTranslation } from 'react-i18next';

import type { FileChoice, PickedFile } from '@/services/files/pick';

import { Button, IconButton } from '../ui/button';
import { FileChooser } from './file-chooser';

interface Props extends FileChoice {
  onPicked: (files: PickedFile[]) => unknown;
  /** The icon alone. */
  compact?: boolean;
}

export function AttachButton({ compact, ...choice }: Props) {
  const { t } = useTranslation();
  const disabled = choice.room <= 0;
  const button =
    choice.takes === 'images'
      ? { icon: IconPhoto, label: t('files.attachPhoto'), disabled }
      : { icon: IconPaperclip, label: t('files.attach'), disabled };
  return (
    <FileChooser title={button.label} {...choice}>
      {(open) =>
        compact ? (
          <IconButton {...button} onPress={open} />
        ) : (
          <Button {...button} kind="secondary" onPress={open} />
        )
      }
    </FileChooser>
  );
}
