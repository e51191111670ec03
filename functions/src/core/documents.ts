import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';

import { chunked } from '@domain/common/lists';

/** How many documents one step of long work handles. */
export const PAGE = 400;

/** The most values that one `in` filter takes. */
export const IN_MAX = 30;
const PAGES_AT_ONCE = 25;
const LARGEST_PAGE = 1000;

/** A batch or a transaction. */
export interface Writer {
  set(ref: DocumentReference, data: DocumentData): unknown;
  update(ref: DocumentReference, data: DocumentData): unknown;
  delete(ref: DocumentReference): unknown;
}

export const stamp = (millis: number) => Timestamp.fromMillis(millis);

/** The record in a snapshot, or null if there is none. */
export function parseDoc<S extends z.ZodType>(schema: S, snapshot: DocumentSnapshot): z.output<S> | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** The records in some snapshots. A missing one is left out, and so is a malformed one, which is logged. */
export function parseDocs<S extends z.ZodType>(schema: S, snapshots: DocumentSnapshot[]): z.output<S>[] {
  return snapshots.flatMap((snapshot) => {
    if (!snapshot.exists) return [];
    const parsed = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
    if (!parsed.success) warn('Malformed document', { path: snapshot.ref.path, issues: parsed.error.issues });
    return parsed.success ? [parsed.data] : [];
  });
}

/** Reads documents by id in one request. */
export async function readMany<S extends z.ZodType>(
  db: Firestore,
  collection: string,
  schema: S,
  ids: string[],
) {
  if (ids.length === 0) return [];
  return parseDocs(schema, await db.getAll(...ids.map((id) => db.collection(collection).doc(id))));
}

/**
 * All of a query's documents, a page at a time. Pages double from `size` on, so a caller who stops early has read few.
 * A query with `select` must select the fields that order it.
 */
export async function* pagesOf(query: Query, size = PAGE): AsyncIterable<QueryDocumentSnapshot[]> {
  let rest = query;
  for (let limit = Math.min(size, LARGEST_PAGE); ; limit = Math.min(2 * limit, LARGEST_PAGE)) {
    const { docs } = await rest.limit(limit).get();
    yield docs;
    if (docs.length < limit) return;
    rest = query.startAfter(docs.at(-1));
  }
}

/** Changes one page of a query's documents in one batch and returns their number. The change must take them out of the query. */
export async function changePage(
  query: Query,
  change: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => unknown,
): Promise<number> {
  const { docs } = await query.limit(PAGE).get();
  const batch = query.firestore.batch();
  for (const snapshot of docs) change(batch, snapshot);
  if (docs.length > 0) await batch.commit();
  return docs.length;
}

export const deletePage = (query: Query) => changePage(query.select(), (batch, { ref }) => batch.delete(ref));

export const updatePage = (query: Query, fields: DocumentData) =>
  changePage(query.select(), (batch, { ref }) => batch.update(ref, fields));

/** The same for a query with tens of thousands of matches. Asking costs more than writing, so it asks once for many pages. */
export async function updatePages(query: Query, fields: DocumentData): Promise<number> {
  const { docs } = await query
    .select()
    .limit(PAGES_AT_ONCE * PAGE)
    .get();
  for (const page of chunked(docs, PAGE)) {
    await page.reduce((batch, { ref }) => batch.update(ref, fields), query.firestore.batch()).commit();
  }
  return docs.length;
}

/** Whether an error from a Firebase SDK has one of these codes. */
export function hasCode(error: unknown, ...codes: (string | number)[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

const NOT_FOUND = 5;
const ALREADY_EXISTS = 6;
const FAILED_PRECONDITION = 9;

/** Resolves to false where a `create`, or a write with a precondition, lost to another writer. */
export async function won(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (hasCode(error, NOT_FOUND, ALREADY_EXISTS, FAILED_PRECONDITION)) return false;
    throw error;
  }
}
