import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { TOUCH } from '@/constants/tokens';
import { useReading } from '@/hooks/news/use-reading';
import { tick } from '@/lib/feedback';
import { formatDateTime } from '@/lib/format';
import { confirmRead } from '@/services/news/receipts';
import { useOnline } from '@/stores/connection';

import { SendStatus } from '../outbox/send-status';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** Pinned under a required post: the button, then the proof that it was pressed. */
export function ConfirmBar({ post }: { post: Post }) {
  const { t } = useTranslation();
  const reading = useReading(post);
  const online = useOnline();

  // Confirming twice does no harm, so a device that cannot find out offers the button.
  if (reading.is === 'required' || (reading.is === 'unknown' && !online)) {
    return (
      <Button grow icon={IconCheck} label={t('news.confirm')} onPress={() => confirmRead(post).then(tick)} />
    );
  }
  return (
    <Stack grow gap="xxs" align="center" justify="center" aria-live="polite" style={{ minHeight: TOUCH }}>
      {reading.is === 'unknown' && <Spinner />}
      {reading.is === 'confirmed' && (
        <Row>
          <Icon icon={IconCircleCheck} ink="brand" />
          <Text kind="strong" ink="brand" style={{ flexShrink: 1 }}>
            {t('news.confirmedAt', { time: formatDateTime(reading.at) })}
          </Text>
        </Row>
      )}
      {reading.is === 'waiting' && (
        <>
          <Text kind="strong">{t('news.confirmedHere')}</Text>
          <Stack style={!!reading.item.failure && { alignSelf: 'stretch' }}>
            <SendStatus item={reading.item} />
          </Stack>
        </>
      )}
    </Stack>
  );
}
