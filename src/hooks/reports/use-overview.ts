import { matchesSearch } from '@domain/common/text';
import { furthestBehind, type OverviewMeasure } from '@domain/reports/overview';

import { callCommand } from '@/api-client/commands';

import { useAskedPages } from '../data/use-asked-pages';

export type OverviewOrder = 'name' | OverviewMeasure;

const askPage = (offset?: number) => callCommand('reports.overview', { offset });

/** By name, locations are counted as they scroll into view. Searching and ranking need them all. */
export function useOverview(order: OverviewOrder, search: string) {
  const whole = order !== 'name' || search !== '';
  const pages = useAskedPages(['reports.overview'], askPage, { whole });
  // A ranking of only some locations would name the wrong one as the worst.
  const rows =
    whole && pages.hasMore
      ? undefined
      : pages.data?.filter(({ name, region }) => matchesSearch(search, name, region));
  return {
    ...pages,
    data: rows && order !== 'name' ? furthestBehind(rows, order) : rows,
    hasMore: pages.hasMore && !whole,
    total: pages.firstPage?.total,
  };
}
