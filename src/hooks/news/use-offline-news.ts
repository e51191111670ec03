import { useEffect } from 'react';

import { useSightings } from '@/services/news/held';
import { forgetWithdrawn, keepNewsOffline } from '@/services/news/offline';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { useLiveFeed, useLiveOwedReads } from './use-feed';

/** Confirmations that waited in the outbox change the lists many times in a row. */
const PAUSE = 300;

export function useOfflineNews(): void {
  const [reader, online, sightings] = [useMe(), useOnline(), useSightings()];
  const { data: posts, hasMore: morePosts, confirmed: postsConfirmed } = useLiveFeed();
  const { data: reads, hasMore: moreReads, confirmed: readsConfirmed } = useLiveOwedReads();
  // At once, since the connection may be gone before the rest is done.
  useEffect(() => {
    if (postsConfirmed && posts) forgetWithdrawn({ data: posts, hasMore: morePosts }).catch(console.warn);
  }, [postsConfirmed, posts, morePosts]);

  const current = online && postsConfirmed && readsConfirmed;
  useEffect(() => {
    if (!current || !posts || !reads) return;
    const pages = { feed: { data: posts, hasMore: morePosts }, owed: { data: reads, hasMore: moreReads } };
    const run = new AbortController();
    const timer = setTimeout(
      () => keepNewsOffline({ reader, ...pages, signal: run.signal }).catch(console.warn),
      PAUSE,
    );
    return () => {
      clearTimeout(timer);
      run.abort();
    };
  }, [current, reader, posts, morePosts, reads, moreReads, sightings]);
}
