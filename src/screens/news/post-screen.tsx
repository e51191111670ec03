import { useTranslation } from 'react-i18next';

import { postPath } from '@domain/news/post';
import { asks } from '@domain/news/settle';

import { ConfirmBar } from '@/components/news/confirm-bar';
import { PostView } from '@/components/news/post-view';
import { DetailScreen } from '@/components/templates/detail-screen';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useOpenedPost } from '@/hooks/news/use-post';
import { useShowing } from '@/hooks/notifications/use-showing';

export function PostScreen({ route }: RouteProps<'Post'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const me = useMe();
  const query = useOpenedPost(postId);
  useShowing(postPath(postId));
  return (
    <DetailScreen
      key={postId}
      title={t('news.post')}
      query={query}
      footer={query.data && asks(query.data, me) && <ConfirmBar post={query.data} />}
    >
      {(post) => <PostView post={post} />}
    </DetailScreen>
  );
}
