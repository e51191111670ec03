import { queryOptions, skipToken } from '@tanstack/react-query';

import type { DocSource, Identified, ListSource } from '@/api-client/sources';
import { codeOf } from '@/lib/errors';
import { queryClient } from '@/lib/query-client';

import { keepListening, type Listenable, type Listener } from './listen';
import { mirror } from './mirror';
import { onTeardown } from './teardown';

/** A listener outlives its last screen by this long, since subscribing again is billed afresh. */
const LINGER = 30_000;

export interface LiveState<T> {
  data?: T;
  error?: unknown;
  /** Whether the query reached its limit. */
  full?: boolean;
  /** Whether the server has confirmed this data since the app started, as against the mirror's copy. */
  confirmed?: boolean;
}

/** A source, and how it is kept for offline use. */
export interface Feed<T> extends Listenable<T> {
  key: string;
  limit?: number;
  /** The copy, if it can be read without waiting. */
  peek: () => T | undefined;
  restore: () => Promise<T | undefined>;
  keep: (data: T) => Promise<void>;
  /** Removes the copy. */
  drop: () => Promise<void>;
  /** What the data is when the rules refuse it. */
  refused?: T;
}

export function docFeed<Row>(source: DocSource<Row>, mirrored: boolean): Feed<Row | null> {
  return {
    ...source,
    refused: null,
    // A record that came with a mirrored list opens offline too, and leaves the mirror when it is gone.
    peek: () => mirror.peekDoc(source),
    restore: () => mirror.readDoc(source),
    keep: async (row) => (mirrored || !row ? mirror.writeDoc(source, row) : undefined),
    drop: () => mirror.writeDoc(source, null),
  };
}

export function listFeed<Row extends Identified>(source: ListSource<Row>, mirrored: boolean): Feed<Row[]> {
  return {
    ...source,
    peek: () => mirror.peekList(source),
    restore: () => mirror.readList(source),
    keep: async (rows) => (mirrored ? mirror.writeList(source, rows) : undefined),
    drop: () => mirror.dropList(source),
  };
}

export const liveKey = (key: string | undefined) => ['live', key] as const;

const stateOfCopy = <T>({ limit }: Feed<T>, data: T | undefined): LiveState<T> | undefined =>
  data === undefined ? undefined : { data, full: Array.isArray(data) && data.length === limit };

/** The query that `watch` feeds. It starts from the copy, so a screen has its data in its first frame. */
export const liveQuery = <T>(feed: Feed<T> | null) =>
  queryOptions<LiveState<T>>({
    queryKey: liveKey(feed?.key),
    queryFn: skipToken,
    initialData: () => (feed ? stateOfCopy(feed, feed.peek()) : undefined),
  });

const watched = new Map<
  string,
  { listener: Listener; users: number; linger?: ReturnType<typeof setTimeout> }
>();

function start<T>(feed: Feed<T>): Listener {
  const update = (change: (state: LiveState<T>) => LiveState<T>) =>
    queryClient.setQueryData<LiveState<T>>(liveKey(feed.key), (state) => change(state ?? {}));
  // A full device loses the offline copy, not the screen.
  const keep = (data: T) => void feed.keep(data).catch(console.warn);

  const listener = keepListening(
    feed,
    ({ data, full, metadata }, complete) => {
      if (!complete) return;
      update((state) =>
        state.data === data && state.confirmed && !state.error ? state : { data, full, confirmed: true },
      );
      if (!metadata.fromCache && !metadata.hasPendingWrites) keep(data);
    },
    (error) => {
      const refused = codeOf(error) === 'permission-denied';
      if (refused) feed.drop().catch(console.warn);
      update((state) =>
        refused && feed.refused !== undefined ? { data: feed.refused, confirmed: true } : { ...state, error },
      );
    },
  );
  const isWanted = () => queryClient.getQueryData<LiveState<T>>(liveKey(feed.key))?.data === undefined;
  if (isWanted())
    void feed.restore().then((copy) => {
      if (copy !== undefined && isWanted() && watched.get(feed.key)?.listener === listener)
        update((state) => ({ ...state, ...stateOfCopy(feed, copy) }));
    });
  return listener;
}

/** Feeds the query cache from one shared listener for as long as anyone watches. Returns the way to stop. */
export function watch<T>(feed: Feed<T>): () => void {
  const entry = watched.get(feed.key) ?? { listener: start(feed), users: 0 };
  watched.set(feed.key, entry);
  clearTimeout(entry.linger);
  entry.users++;
  return () => {
    if (--entry.users > 0 || watched.get(feed.key) !== entry) return;
    entry.linger = setTimeout(() => {
      entry.listener.stop();
      watched.delete(feed.key);
    }, LINGER);
  };
}

export const rewatch = (key: string) => watched.get(key)?.listener.restart();

/** For when the person's access has changed: what is still open to them is mirrored again, and the rest is dropped. */
export const rewatchAll = () => watched.forEach(({ listener }) => listener.restart());

onTeardown(() => {
  for (const { listener, linger } of watched.values()) {
    clearTimeout(linger);
    listener.stop();
  }
  watched.clear();
});
