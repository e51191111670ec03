import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { usePerson } from '@/hooks/people/use-person';
import { formatAgo, formatDateTime } from '@/lib/format';

import { Text } from '../ui/text';

/** Who wrote a post and when. Guests get no name. `brief` suits a list. */
export function Byline({ post, brief }: { post: Post; brief?: boolean }) {
  const { t } = useTranslation();
  const { name } = usePerson(post.authorId);
  const { status, publishAt, publishedAt, correctedAt, updatedAt } = post;
  const format = brief ? formatAgo : formatDateTime;
  const parts = [
    name,
    status === 'draft' && t('news.savedAt', { time: format(updatedAt) }),
    status === 'scheduled' && publishAt && t('news.goesOutAt', { time: formatDateTime(publishAt) }),
    publishedAt && format(publishedAt),
    correctedAt && (brief ? t('news.updated') : t('news.updatedAt', { time: format(correctedAt) })),
  ];
  return (
    <Text kind={brief ? 'caption' : 'small'} ink="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
