import { useEffect, useEffectEvent } from 'react';

import type { Post } from '@domain/news/post';

import { dropOtherPostCopies, followFeed, postCopyName } from '@/services/search/post-copy';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { useLiveFeed } from '../news/use-feed';

/** Keeps the search's copy of the news in step with the feed, and removes it once roles or location have changed. */
export function usePostCopyUpkeep(): void {
  const [me, feed, online] = [useMe(), useLiveFeed(), useOnline()];
  const name = postCopyName(me);
  useEffect(() => void dropOtherPostCopies(name).catch(console.warn), [name]);

  const newest = online && feed.confirmed ? feed.data : undefined;
  const follow = useEffectEvent((posts: Post[], signal: AbortSignal) => followFeed(me, posts, signal));
  useEffect(() => {
    if (!newest) return;
    const run = new AbortController();
    follow(newest, run.signal).catch((error: unknown) => run.signal.aborted || console.warn(error));
    return () => run.abort();
  }, [name, newest]);
}
