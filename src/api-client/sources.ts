import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type QueryConstraint,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import { db } from './firebase';

export interface Identified {
  id: string;
}

export interface Update<T> {
  data: T;
  /** Whether the query reached its limit, so that there may be more. */
  full: boolean;
  metadata: Pick<SnapshotMetadata, 'fromCache' | 'hasPendingWrites'>;
}

/** Something in Firestore that can be read once or listened to. `key` tells it from every other source. */
interface Source<Row, T> {
  key: string;
  path: string;
  schema: z.ZodType<Row>;
  read: () => Promise<T>;
  listen: (next: (update: Update<T>) => void, fail: (error: unknown) => void) => () => void;
}

export interface DocSource<Row> extends Source<Row, Row | null> {
  id: string;
}

export interface ListSource<Row> extends Source<Row, Row[]> {
  limit: number;
  /** How many documents match, counted on the server, without the list's limit but up to `most`. */
  count: (most?: number) => Promise<number>;
}

function parse<Row>(schema: z.ZodType<Row>, snapshot: DocumentSnapshot): Row | null {
  if (!snapshot.exists()) return null;
  // The SDK shows a write before the server has it, with the device's time. A schema that cares lists `echo`.
  const echo = snapshot.metadata.hasPendingWrites && { echo: true };
  const parsed = schema.safeParse({
    ...snapshot.data({ serverTimestamps: 'estimate' }),
    ...echo,
    id: snapshot.id,
  });
  if (!parsed.success) console.warn(`Skipped ${snapshot.ref.path}`, parsed.error.issues);
  return parsed.data ?? null;
}

const withMetadata = { includeMetadataChanges: true };

export function docSource<Row extends object>(
  path: string,
  id: string,
  schema: z.ZodType<Row>,
): DocSource<Row> {
  // An id can come from a link, where a slash in it would name some other path.
  const ref = () => doc(db(), path, encodeURIComponent(id));
  return {
    key: `${path}/${id}`,
    path,
    id,
    schema,
    read: async () => parse(schema, await getDocFromServer(ref())),
    listen: (next, fail) =>
      onSnapshot(
        ref(),
        withMetadata,
        (snapshot) => next({ data: parse(schema, snapshot), full: false, metadata: snapshot.metadata }),
        fail,
      ),
  };
}

export function listSource<Row extends Identified>(list: {
  path: string;
  /** A name for the query, then every value that its constraints depend on. */
  key: (string | number | boolean | null | undefined)[];
  schema: z.ZodType<Row>;
  constraints: QueryConstraint[];
  limit: number;
}): ListSource<Row> {
  const { path, schema, constraints } = list;
  const upTo = (most: number) => query(collection(db(), path), ...constraints, limit(most));
  return {
    key: `${path}?${JSON.stringify([...list.key, list.limit])}`,
    path,
    schema,
    limit: list.limit,
    read: async () =>
      (await getDocsFromServer(upTo(list.limit))).docs.flatMap((row) => parse(schema, row) ?? []),
    count: async (most = 1_000_000) => (await getCountFromServer(upTo(most))).data().count,
    listen(next, fail) {
      // Only changed documents are parsed again, so unchanged rows stay identical and skip rendering.
      const rows = new Map<string, Row | null>();
      let data: Row[] = [];
      return onSnapshot(
        upTo(list.limit),
        withMetadata,
        (snapshot) => {
          const changes = snapshot.docChanges();
          for (const change of changes) {
            if (change.type === 'removed') rows.delete(change.doc.id);
            else rows.set(change.doc.id, parse(schema, change.doc));
          }
          if (changes.length > 0) data = snapshot.docs.flatMap(({ id }) => rows.get(id) ?? []);
          next({ data, full: snapshot.size >= list.limit, metadata: snapshot.metadata });
        },
        fail,
      );
    },
  };
}
