import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** A list that a command hands out page by page. A row that moved to a later page meanwhile is listed once. */
export function useAskedPages<Cursor, Page extends { rows: { id: string }[]; next: Cursor | null }>(
  key: unknown[],
  first: Cursor,
  ask: (cursor: Cursor) => Promise<Page>,
) {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    queryKey: ['asked', ...key],
    queryFn: ({ pageParam }) => ask(pageParam as Cursor),
    initialPageParam: first,
    getNextPageParam: ({ next }) => next,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  const rows = useMemo(() => {
    const all = data?.pages.flatMap((page): Page['rows'][number][] => page.rows);
    return all && [...new Map(all.map((row) => [row.id, row])).values()];
  }, [data]);
  return {
    data: rows,
    firstPage: data?.pages[0],
    error,
    refetch,
    isFetching,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
  };
}
