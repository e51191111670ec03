import { useEffect } from 'react';

import type { PostStatus } from '@domain/news/post';

import { feedSource, owedReadsSource, postsInStatusSource } from '@/api-client/news';
import { keepNewsOffline } from '@/services/news/offline';
import { receiptKind, useSentReceipts } from '@/services/news/receipts';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { usePagedList } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';

/** Both first pages are read at every start, and are what the device keeps for offline reading. */
const FEED_PAGE = 12;
const OWED_PAGE = 10;

export function useFeed() {
  const me = useMe();
  return usePagedList((limit) => feedSource(me, limit), { mirrored: true, pageSize: FEED_PAGE });
}

export const usePostsInStatus = (status: PostStatus) =>
  usePagedList((limit) => postsInStatusSource(status, limit));

function useOwedOnServer() {
  const me = useMe();
  return usePagedList((limit) => owedReadsSource(me.id, limit), { mirrored: true, pageSize: OWED_PAGE });
}

/** The required reads that the person has yet to confirm, newest first, and their number for a badge. */
export function useOwedReads() {
  const owed = useOwedOnServer();
  const { sent } = useSentReceipts();
  const given = [...sent, ...useWaiting(receiptKind).map(({ payload }) => payload)];
  const data = owed.data?.filter(
    (read) => !given.some(({ postId, revision }) => postId === read.postId && revision >= read.revision),
  );
  const shown = data?.length ?? 0;
  return { ...owed, data, count: owed.hasMore && shown > 0 ? `${shown}+` : shown };
}

export const useNewsBadge = () => useOwedReads().count;

export function useOfflineNews(): void {
  const [feed, owed, online] = [useFeed(), useOwedOnServer(), useOnline()];
  const current = online && feed.confirmed && owed.confirmed;
  useEffect(() => {
    if (!current || !feed.data || !owed.data) return;
    const run = new AbortController();
    keepNewsOffline(feed.data, owed.data, run.signal).catch(console.warn);
    return () => run.abort();
  }, [current, feed.data, owed.data]);
}
