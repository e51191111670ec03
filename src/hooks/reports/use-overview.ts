import { useEffect, useEffectEvent } from 'react';

import { matchesSearch } from '@domain/common/text';
import { furthestBehind, type OverviewMeasure } from '@domain/reports/overview';

import { callCommand } from '@/api-client/commands';

import { useAskedPages } from './use-asked-pages';

export type OverviewOrder = 'name' | OverviewMeasure;

/** By name, locations are counted as they scroll into view. Searching and ranking need them all. */
export function useOverview(order: OverviewOrder, search: string) {
  const pages = useAskedPages(['reports.overview'], 0 as number, (offset) =>
    callCommand('reports.overview', { offset }),
  );
  const incomplete = (order !== 'name' || search !== '') && pages.hasMore;
  const wantsMore = incomplete && !pages.isFetching && !pages.error;
  const loadMore = useEffectEvent(() => void pages.loadMore());
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, pages.data]);

  // A ranking of only some locations would name the wrong one as the worst.
  const rows = incomplete
    ? undefined
    : pages.data?.filter(({ name, region }) => matchesSearch(search, name, region));
  return {
    ...pages,
    data: rows && order !== 'name' ? furthestBehind(rows, order) : rows,
    hasMore: pages.hasMore && !incomplete,
    total: pages.firstPage?.total,
  };
}
