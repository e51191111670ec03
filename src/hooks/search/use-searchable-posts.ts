import { useQuery } from '@tanstack/react-query';

import type { Post } from '@domain/news/post';

import { setSearchable } from '@/services/search/indexer';
import { markdownText } from '@/services/search/markdown-text';
import { heldPosts, postCopyName, updatePostCopy } from '@/services/search/post-copy';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';

/** Makes the posts that the person may see searchable: those on the device at once, then those that it lacks. */
export function useSearchablePosts() {
  const me = useMe();
  const online = useOnline();
  const { isFetching, isError } = useQuery({
    queryKey: ['searchable-posts', postCopyName(me), online],
    async queryFn({ signal }) {
      function show(posts: Post[]) {
        if (signal.aborted) return;
        setSearchable(
          'post',
          posts.map((post) => ({
            recordId: post.id,
            version: `${post.revision} ${post.bodyCut}`,
            load: async () => markdownText(post),
          })),
        );
      }
      show(await heldPosts(me));
      if (online) await updatePostCopy(me, show, signal);
      return null;
    },
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
  return { fetching: isFetching, failed: isError };
}
