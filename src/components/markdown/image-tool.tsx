import IconPhotoPlus from '@tabler/icons-react-native/IconPhotoPlus';
import { useTranslation } from 'react-i18next';

import type { Upload } from '@/hooks/files/use-upload';

import { FileChooser } from '../files/file-chooser';
import { IconButton } from '../ui/button';

const IMAGES_AT_ONCE = 10;

export function ImageTool({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const label = t('markdown.tools.image');
  return (
    <FileChooser title={label} takes="images" room={IMAGES_AT_ONCE} onPicked={upload.start}>
      {(open) => <IconButton icon={IconPhotoPlus} label={label} onPress={open} />}
    </FileChooser>
  );
}
