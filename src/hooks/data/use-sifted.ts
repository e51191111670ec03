import { useEffect, useEffectEvent } from 'react';

import type { Paged } from './use-paged-list';

/** Further pages load by themselves until this many rows pass, or `SIFTED_MAX` have been looked at. */
const SCREENFUL = 8;
const SIFTED_MAX = 400;

/** The rows of a paged list that pass a test which Firestore cannot make. */
export function useSifted<Row>(page: Paged<Row>, passes: (row: Row) => boolean): Paged<Row> {
  const data = page.data?.filter(passes);
  const sifted = page.data?.length ?? 0;
  const sifting = page.hasMore && (data?.length ?? 0) < SCREENFUL && sifted < SIFTED_MAX;
  const loadMore = useEffectEvent(page.loadMore);
  useEffect(() => {
    if (sifting) loadMore();
  }, [sifting, page.data]);
  return { ...page, data: data?.length === 0 && sifting ? undefined : data };
}
