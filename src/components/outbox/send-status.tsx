import IconClock from '@tabler/icons-react-native/IconClock';
import { useTranslation } from 'react-i18next';

import type { Ink } from '@/constants/palette';
import { describeError } from '@/lib/errors';
import { TimedOut } from '@/services/outbox/delivery';
import type { Waiting } from '@/services/outbox/kind';
import { canDiscard, discardItem, retryItem } from '@/services/outbox/outbox';
import { confirm } from '@/stores/confirm';

import { RetryNotice } from '../files/retry-notice';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

interface Props {
  item: Waiting;
  /** The clock without words, as in a chat bubble. */
  compact?: boolean;
  ink?: Ink;
}

/** Stands under an unsent item: a clock while it waits; the reason, Retry and Delete once it has failed. */
export function SendStatus({ item, compact, ink = 'muted' }: Props) {
  const { t } = useTranslation();

  async function discard() {
    const question = { title: t('outbox.discard.title'), message: t('outbox.discard.message') };
    if (await confirm({ ...question, action: t('common.delete'), destructive: true }))
      await discardItem(item);
  }

  if (item.failure) {
    const reason = item.failure instanceof TimedOut ? t('outbox.noAnswer') : describeError(item.failure);
    return (
      <RetryNotice message={t('outbox.failed', { reason })} onRetry={() => retryItem(item)}>
        {canDiscard(item) && <Button kind="danger" label={t('common.delete')} onPress={discard} />}
      </RetryNotice>
    );
  }
  return (
    <Row gap="xs">
      <Icon icon={IconClock} size={14} ink={ink} label={t('outbox.waiting')} />
      {!compact && (
        <Text kind="caption" ink={ink} aria-hidden>
          {t('outbox.waiting')}
        </Text>
      )}
    </Row>
  );
}
