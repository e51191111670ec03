import { useLinkTo } from '@react-navigation/native';
import IconBook from '@tabler/icons-react-native/IconBook';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useTranslation } from 'react-i18next';

import { manualPath } from '@domain/manuals/manual';
import type { Post } from '@domain/news/post';

import { useCan } from '@/hooks/auth/use-me';
import { useRevision } from '@/hooks/news/use-post';
import { useReading } from '@/hooks/news/use-reading';

import { ReadersLink } from '../reports/readers-link';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Article } from './article';
import { Byline } from './byline';
import { EditorPanel } from './editor-panel';
import { PostBadges } from './post-badges';
import { WordingChanges } from './wording-changes';

/** For a reader who is asked again: how the post differs from the wording that they knew. */
function WhatChanged({ post }: { post: Post }) {
  const { t } = useTranslation();
  const reading = useReading(post);
  const earlier = reading.is === 'required' ? reading.earlier : null;
  const { data: known } = useRevision(post.id, earlier?.revision ?? null);
  if (earlier === null) return null;
  return (
    <Stack gap="sm">
      <Callout
        accent="warning"
        icon={IconHistory}
        message={t(earlier.confirmed ? 'news.changes.askedAgain' : 'news.changes.corrected')}
      />
      {known && (
        <>
          <Text kind="heading" level={3}>
            {t('news.changes.title')}
          </Text>
          <WordingChanges before={known} after={post} />
        </>
      )}
    </Stack>
  );
}

export function PostView({ post }: { post: Post }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const [isEditor, isStaff] = [useCan('editor'), useCan('staff')];
  const { manualId } = post;
  return (
    <>
      {isEditor && <EditorPanel post={post} />}
      {isEditor && post.requiresReceipt && post.revision > 0 && (
        <ReadersLink postId={post.id} archived={post.status === 'archived'} />
      )}
      <Article
        wording={post}
        badges={<PostBadges post={post} />}
        byline={<Byline post={post} />}
        notice={<WhatChanged post={post} />}
      >
        {!!manualId && isStaff && (
          <Button
            kind="secondary"
            icon={IconBook}
            label={t('news.openManual')}
            onPress={() => linkTo(manualPath(manualId))}
          />
        )}
      </Article>
    </>
  );
}
