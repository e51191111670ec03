import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

interface Options {
  /** Loads every page without being scrolled. */
  whole?: boolean;
  /** How often to ask again. That takes every page anew, so it stops once there are several. */
  every?: number;
}

/** A list that a command hands out page by page. A row that moved to a later page meanwhile is listed once. */
export function useAskedPages<Cursor, Page extends { rows: { id: string }[]; next: Cursor | null }>(
  key: unknown[],
  ask: (after?: Cursor) => Promise<Page>,
  { whole, every }: Options = {},
) {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    queryKey: ['asked', ...key],
    queryFn: ({ pageParam }) => ask(pageParam.after),
    initialPageParam: {} as { after?: Cursor },
    getNextPageParam: ({ next }) => (next === null ? null : { after: next }),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.pages.length === 1 && every,
    subscribed: useIsFocused(),
  });

  const goOn = hasNextPage && !isFetching && !error && (whole || data?.pages.at(-1)?.rows.length === 0);
  useEffect(() => {
    if (goOn) void fetchNextPage({ cancelRefetch: false });
  }, [goOn, data, fetchNextPage]);

  const rows = useMemo(() => {
    const all = data?.pages.flatMap((page): Page['rows'][number][] => page.rows);
    return all && [...new Map(all.map((row) => [row.id, row])).values()];
  }, [data]);
  return {
    data: rows,
    firstPage: data?.pages[0],
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
  };
}
