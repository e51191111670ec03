import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClock from '@tabler/icons-react-native/IconClock';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { useReading } from '@/hooks/news/use-reading';
import { useNow } from '@/hooks/ui/use-now';
import { formatDate } from '@/lib/format';

import { Badge } from '../ui/badge';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const statusColors = { draft: 'amber', scheduled: 'blue', archived: 'grey' } as const;

/** A post's status and what it asks of the reader. Nothing for a plain published post. */
export function PostBadges({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { is } = useReading(post);
  const now = useNow();
  const { status, confirmBy } = post;
  if (status !== 'published')
    return <Badge label={t(`news.status.${status}`)} color={statusColors[status]} />;
  if (is === 'confirmed') return <Badge label={t('news.confirmed')} color="green" icon={IconCheck} />;
  if (is === 'waiting') return <Badge label={t('news.confirmedHere')} color="blue" icon={IconClock} />;
  // Editors also see required posts that are meant for others.
  if (is === 'notAsked' && post.requiresReceipt) return <Badge label={t('news.readRequired')} color="grey" />;
  if (is !== 'required') return null;

  const overdue = confirmBy !== null && confirmBy < now;
  return (
    <Row wrap>
      <Badge label={t('news.readRequired')} color={overdue ? 'red' : 'amber'} />
      {confirmBy !== null && (
        <Text kind="tag" ink={overdue ? 'danger' : 'warning'}>
          {t(overdue ? 'news.overdue' : 'news.due', { date: formatDate(confirmBy) })}
        </Text>
      )}
    </Row>
  );
}
