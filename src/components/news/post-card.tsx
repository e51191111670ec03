import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { excerpt } from '@domain/markdown/text';
import { imagesOf } from '@domain/news/content';
import type { Post } from '@domain/news/post';

import { radius } from '@/constants/tokens';
import { useListedPost } from '@/hooks/news/use-post';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { FileImage } from '../files/file-image';
import { Card } from '../ui/card';
import { Spinner } from '../ui/spinner';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Byline } from './byline';
import { PostBadges } from './post-badges';

/** A finished sentence before a heading, list or table, whose words would run together in one line. */
const END_OF_LEAD = /(?<=[.!?])\n+(?:#|\||[*-] |\d+\. )/;

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const [cover] = imagesOf(post);
  const opening = excerpt(post.body.split(END_OF_LEAD, 1).join());
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })}>
      <Stack gap="sm">
        <PostBadges post={post} />
        <Row gap="snug" align="flex-start">
          <Stack gap="xs" grow>
            <Text kind="heading" numberOfLines={3}>
              {post.title}
            </Text>
            {!!opening && (
              <Text kind="small" numberOfLines={2}>
                {opening}
              </Text>
            )}
          </Stack>
          {!!cover && <FileImage url={cover} style={styles.cover} />}
        </Row>
        <Byline post={post} brief />
      </Stack>
    </Card>
  );
});

/** The card of a post of which only the id is at hand. */
export function PostCardById({ postId }: { postId: string }) {
  const post = useListedPost(postId);
  if (post === undefined) {
    return (
      <Card style={styles.loading}>
        <Spinner />
      </Card>
    );
  }
  return post && <PostCard post={post} />;
}

const styles = StyleSheet.create({
  cover: { width: 68, height: 68, borderRadius: radius.control },
  loading: { minHeight: 150, justifyContent: 'center' },
});
