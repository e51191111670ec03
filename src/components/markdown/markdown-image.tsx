import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

/** An image from a foreign address is never loaded: that would tell its host who reads what, and when. */
export function MarkdownImage({ description }: { url: string; description: string }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon icon={IconPhotoOff} ink="muted" />
      <Text kind="small" ink="muted" grow>
        {t('markdown.foreignImage', { name: description || t('markdown.image') })}
      </Text>
    </Row>
  );
}
