import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import { PostEditor } from '@/components/news/editor/post-editor';
import { DetailScreen } from '@/components/templates/detail-screen';
import { Screen } from '@/components/templates/screen';
import { Callout } from '@/components/ui/callout';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useWholePost } from '@/hooks/news/use-post';
import { useUnsavedPost } from '@/hooks/news/use-post-form';

export function NewPostScreen() {
  const { t } = useTranslation();
  const unsaved = useUnsavedPost();
  if (unsaved.restored === undefined) return <Screen title={t('news.editor.new')}>{null}</Screen>;
  return <PostEditor post={null} unsaved={unsaved} />;
}

function StoredPostEditor({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const unsaved = useUnsavedPost(postId);
  const query = useWholePost(postId);
  const post = query.confirmed && unsaved.restored !== undefined ? query.data : undefined;

  // Once the form is open it stays open, whatever a colleague does to the post: saving then says what happened.
  const [opened, setOpened] = useState<Post>();
  const editable = post?.status === 'published' || (post?.status !== 'archived' && post?.authorId === me.id);
  if (post && editable && post !== opened) setOpened(post);

  if (opened) return <PostEditor post={opened} unsaved={unsaved} />;
  return (
    <DetailScreen title={t('news.editor.edit')} query={{ ...query, data: post }}>
      {({ status }) => (
        <Callout
          accent="warning"
          message={t(status === 'archived' ? 'news.refusals.notPublished' : 'news.refusals.notYours')}
        />
      )}
    </DetailScreen>
  );
}

export function EditPostScreen({ route: { params } }: RouteProps<'EditPost'>) {
  return <StoredPostEditor key={params.postId} postId={params.postId} />;
}
