import { skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { DocSource } from '@/api-client/sources';
import { docFeed, liveKey, watch, type LiveState } from '@/services/live';

/** `useLiveDoc`'s data for a changing number of mirrored records. One that stays in the list is not read again. */
export function useLiveDocs<Row>(sources: DocSource<Row>[]): (Row | null | undefined)[] {
  const subscribe = useEffectEvent(() => sources.map((source) => watch(docFeed(source, true))));
  const keys = sources.map(({ key }) => key).join();
  useEffect(() => {
    const stops = subscribe();
    return () => stops.forEach((stop) => stop());
  }, [keys]);

  return useQueries({
    queries: sources.map(({ key }) => ({ queryKey: liveKey(key), queryFn: skipToken })),
    combine: (results) => results.map(({ data }) => (data as LiveState<Row | null> | undefined)?.data),
  });
}
