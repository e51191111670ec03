import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Page } from '@domain/news/copies';
import type { PostStatus } from '@domain/news/post';

import { feedSource, owedReadsSource, postsInStatusSource } from '@/api-client/news';
import {
  isSeenConfirmed,
  mirroredOwedReads,
  mirroredPosts,
  noteScrolled,
  postsBeyond,
  readsBeyond,
} from '@/services/news/held';
import { receiptKind, useSentReceipts } from '@/services/news/receipts';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { usePagedList, type Paged } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';

/** Both first pages are read at every start. */
const FEED_PAGE = 12;
const OWED_PAGE = 10;

export function useLiveFeed() {
  const me = useMe();
  return usePagedList((limit) => feedSource(me, limit), { mirrored: true, pageSize: FEED_PAGE });
}

export function useLiveOwedReads() {
  const me = useMe();
  return usePagedList((limit) => owedReadsSource(me.id, limit), { mirrored: true, pageSize: OWED_PAGE });
}

/** Without a connection, a list goes on with the rows that the device holds. */
function useContinued<Row>(
  name: string,
  live: Paged<Row>,
  load: (userId: string) => Promise<Row[]>,
  following: (page: Page<Row>, held: Row[]) => Row[],
): Paged<Row> {
  const [{ id }, online] = [useMe(), useOnline()];
  const { data: held } = useQuery({
    queryKey: ['held-news', name, id, online],
    queryFn: online ? skipToken : () => load(id),
    networkMode: 'always',
    gcTime: 0,
  });
  const { data, hasMore } = live;
  const all = useMemo(
    () => data && held && [...data, ...following({ data, hasMore }, held)],
    [data, hasMore, held, following],
  );
  return all ? { ...live, data: all, hasMore: false } : live;
}

export function useFeed() {
  const live = useLiveFeed();
  const scrolled = live.confirmed && (live.data?.length ?? 0) > FEED_PAGE && live.data;
  useEffect(() => {
    if (scrolled) noteScrolled(scrolled.slice(FEED_PAGE)).catch(console.warn);
  }, [scrolled]);
  return useContinued('feed', live, mirroredPosts, postsBeyond);
}

export const usePostsInStatus = (status: PostStatus) =>
  usePagedList((limit) => postsInStatusSource(status, limit));

/** The required reads that the person has yet to confirm, newest first, and their number for a badge. */
export function useOwedReads() {
  const owed = useContinued('owed', useLiveOwedReads(), mirroredOwedReads, readsBeyond);
  const { sent } = useSentReceipts();
  const given = [...sent, ...useWaiting(receiptKind).map(({ payload }) => payload)];
  const data = owed.data?.filter(
    (read) =>
      !isSeenConfirmed(read) &&
      !given.some(({ postId, revision }) => postId === read.postId && revision >= read.revision),
  );
  const shown = data?.length ?? 0;
  return { ...owed, data, count: owed.hasMore && shown > 0 ? `${shown}+` : shown };
}

export const useNewsBadge = () => useOwedReads().count;
