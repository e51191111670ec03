import { useState } from 'react';

import type { Identified, ListSource } from '@/api-client/sources';

import { useLiveList, type LiveOptions, type Loading } from './use-live';

export const PAGE_SIZE = 25;

export interface Paged<Row> extends Loading<Row[]> {
  hasMore: boolean;
  loadMore: () => unknown;
}

/**
 * A live list that grows as it is scrolled. It is always one query, so rows can never be doubled or missed at a
 * page's edge. The limit doubles each time, which keeps all reads within twice the last one. Only the first page is mirrored.
 */
export function usePagedList<Row extends Identified>(
  sourceOf: ((limit: number) => ListSource<Row>) | null,
  { mirrored, pageSize = PAGE_SIZE }: LiveOptions & { pageSize?: number } = {},
): Paged<Row> & { confirmed: boolean } {
  const first = sourceOf?.(pageSize) ?? null;
  const [lastGrown, setGrown] = useState<{ key?: string; limit: number; shown: Row[] }>();
  const grown = lastGrown?.key === first?.key ? lastGrown : undefined;
  const limit = grown?.limit ?? pageSize;
  const { data, full, ...live } = useLiveList(sourceOf?.(limit) ?? null, { mirrored: mirrored && !grown });
  return {
    ...live,
    data: data ?? grown?.shown,
    hasMore: data ? full : grown !== undefined,
    loadMore: () => data && full && setGrown({ key: first?.key, limit: limit * 2, shown: data }),
  };
}
