import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import type { DocSource, Identified, ListSource } from '@/api-client/sources';
import { docFeed, listFeed, liveQuery, rewatch, watch, type Feed } from '@/services/live';

/** What the templates need of any request. A react-query result fits too. */
export interface Loading<T> {
  /** Undefined until there is something to show. */
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface Live<T> extends Loading<T> {
  full: boolean;
  /** False while the data is only the mirror's copy. */
  confirmed: boolean;
}

export interface LiveOptions {
  /** Keep a copy on the device, to read offline and to show before the server has answered. */
  mirrored?: boolean;
}

function useFeed<T>(feed: Feed<T> | null): Live<T> {
  const key = feed?.key;
  const { data: state } = useQuery(liveQuery(feed));
  const subscribe = useEffectEvent(() => (feed ? watch(feed) : undefined));
  useEffect(() => subscribe(), [key]);
  const refetch = useCallback(() => key && rewatch(key), [key]);
  return {
    data: state?.data,
    error: state?.error,
    full: state?.full ?? false,
    confirmed: state?.confirmed ?? false,
    refetch,
  };
}

/** One record, kept current. Its data is null if it does not exist or the person may not see it. A null source waits. */
export function useLiveDoc<Row>(source: DocSource<Row> | null, { mirrored = false }: LiveOptions = {}) {
  return useFeed(source && docFeed(source, mirrored));
}

/** A query's rows, kept current. A null source waits. */
export function useLiveList<Row extends Identified>(
  source: ListSource<Row> | null,
  { mirrored = false }: LiveOptions = {},
) {
  return useFeed(source && listFeed(source, mirrored));
}
