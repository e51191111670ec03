import IconNews from '@tabler/icons-react-native/IconNews';
import { useTranslation } from 'react-i18next';

import { useOwedReads } from '@/hooks/news/use-feed';
import { useListedPost } from '@/hooks/news/use-post';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Widget } from '../home/widget';
import { ListRow } from '../ui/list-row';
import { PostBadges } from './post-badges';

function OwedRow({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const post = useListedPost(postId);
  if (post === null) return null;
  return (
    <ListRow
      title={post?.title ?? t('common.loading')}
      onPress={() => navigation.navigate('Post', { postId })}
    >
      {post && <PostBadges post={post} />}
    </ListRow>
  );
}

export function RequiredReadsWidget() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const owed = useOwedReads();
  const show = owed.count ? 'owed' : undefined;
  return (
    <Widget
      title={t('news.owed.widget')}
      icon={IconNews}
      accent={owed.count ? 'warning' : 'brand'}
      count={owed.count}
      query={owed}
      renderRow={({ postId }) => <OwedRow postId={postId} />}
      empty={t('news.owed.none')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'News', params: { show } })}
    />
  );
}
