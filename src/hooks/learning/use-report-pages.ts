import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ReportPage } from '@domain/learning/report';

import type { Paged } from '../data/use-paged-list';

export const REPORT_REFRESH = 30_000;

/** The rows of a report's pages as one list. A page that a filter left empty is followed by the next at once. */
export function useReportPages<Row, Cursor>(
  key: unknown[],
  fetchPage: (after: Cursor | undefined) => Promise<ReportPage<Row, Cursor>>,
): Paged<Row> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    queryKey: ['asked', ...key],
    initialPageParam: {} as { after?: Cursor },
    queryFn: ({ pageParam }) => fetchPage(pageParam.after),
    getNextPageParam: ({ next }) => (next === null ? null : { after: next }),
    staleTime: 0,
    // A refresh asks for every page again, so a list that has been scrolled waits for the button.
    refetchInterval: ({ state }) => state.data?.pages.length === 1 && REPORT_REFRESH,
    subscribed: useIsFocused(),
  });

  const skip = hasNextPage && !isFetching && !error && data?.pages.at(-1)?.rows.length === 0;
  useEffect(() => {
    if (skip) void fetchNextPage();
  }, [skip, fetchNextPage]);

  return {
    data: data?.pages.flatMap(({ rows }) => rows),
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
  };
}
