import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { DocSource } from '@/api-client/sources';
import { docFeed, liveQuery, watch } from '@/services/live';

/** `useLiveDoc`'s data for a changing number of mirrored records. One that stays in the list is not read again. */
export function useLiveDocs<Row>(sources: DocSource<Row>[]): (Row | null | undefined)[] {
  const feeds = sources.map((source) => docFeed(source, true));
  const subscribe = useEffectEvent(() => feeds.map(watch));
  const keys = sources.map(({ key }) => key).join();
  useEffect(() => {
    const stops = subscribe();
    return () => stops.forEach((stop) => stop());
  }, [keys]);

  return useQueries({
    queries: feeds.map(liveQuery),
    combine: (results) => results.map(({ data }) => data?.data),
  });
}
