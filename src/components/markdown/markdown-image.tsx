import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { useTranslation } from 'react-i18next';

import { fileIdOf } from '@domain/files/url';

import { useLayout } from '@/hooks/ui/use-layout';

import { Photo } from '../files/photo';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

/** An image from a foreign address is never loaded: that would tell its host who reads what, and when. */
export function MarkdownImage({ url, description }: { url: string; description: string }) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  if (fileIdOf(url)) return <Photo url={url} label={description} rendition={tablet ? 'full' : 'small'} />;
  return (
    <Row>
      <Icon icon={IconPhotoOff} ink="muted" />
      <Text kind="small" ink="muted" grow>
        {t('markdown.foreignImage', { name: description || t('markdown.image') })}
      </Text>
    </Row>
  );
}
