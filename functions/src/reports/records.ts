import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Post } from '@domain/news/post';
import { requiredRead } from '@domain/news/required-read';
import { location, type Location } from '@domain/people/location';
import { locationIdOf, NO_PLACE, type Progress } from '@domain/reports/progress';
import { readerAt, type UnnamedReader } from '@domain/reports/reader';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { pagesOf, parseDocs, readMany } from '../core/documents';
import { requirePost } from '../news/records';
import { allLocations } from '../people/locations';

export async function reportedPost(ctx: Context, postId: string, tx?: Transaction): Promise<Post> {
  const post = await requirePost(ctx, postId, tx);
  if (!post.requiresReceipt || post.publishedAt === null) throw new Refusal('reports.refusals.noReport');
  return post;
}

/** Today's locations, and those among these places that have been deleted. */
export async function locationsWith(ctx: Context, placeIds: string[]): Promise<Location[]> {
  const open = await allLocations(ctx);
  const missing = new Set(placeIds);
  for (const id of [NO_PLACE, ...open.map((one) => one.id)]) missing.delete(id);
  return [...open, ...(await readMany(ctx.db, 'closedLocations', location, [...missing]))];
}

export const pastOrNull = (ctx: Context, asOf: number | null) =>
  asOf !== null && asOf < ctx.now() ? asOf : null;

export const atPlace = (records: Query, placeId?: string) =>
  placeId === undefined ? records : records.where('locationId', '==', locationIdOf(placeId));

export const readsOf = (ctx: Context, postId: string, placeId?: string) =>
  atPlace(ctx.db.collection('requiredReads').where('postId', '==', postId), placeId);

export const outstanding = (reads: Query) => reads.where('state', '==', 'outstanding');
const confirmed = (reads: Query) => reads.where('state', '==', 'confirmed');
export const newestConfirmed = (reads: Query) => confirmed(reads).orderBy('confirmedAt', 'desc');

export async function count(records: Query, tx?: Transaction): Promise<number> {
  return (await (tx ? tx.get(records.count()) : records.count().get())).data().count;
}

export async function countProgress(reads: Query, tx?: Transaction): Promise<Progress> {
  const [open, done] = await Promise.all([count(outstanding(reads), tx), count(confirmed(reads), tx)]);
  return { asked: open + done, confirmed: done };
}

/** Reads that all see the same instant, without holding up any writer. */
export const atOneInstant = <T>(ctx: Context, read: (tx: Transaction) => Promise<T>) =>
  ctx.db.runTransaction(read, { readOnly: true });

export interface Stretch {
  /** A document id. */
  after?: string;
  /** Stops once it has found this many. */
  enough?: number;
}

/** What `pick` finds in a query's documents, by id and a page at a time. */
export async function scan<T>(
  records: Query,
  pick: (page: QueryDocumentSnapshot[]) => T[],
  { after, enough = Infinity }: Stretch = {},
): Promise<T[]> {
  const ordered = records.orderBy(FieldPath.documentId());
  const found: T[] = [];
  for await (const docs of pagesOf(after ? ordered.startAfter(after) : ordered, enough)) {
    found.push(...pick(docs));
    if (found.length >= enough) break;
  }
  return found.slice(0, enough);
}

export const readersIn = (docs: FirebaseFirestore.DocumentSnapshot[], asOf: number | null): UnnamedReader[] =>
  parseDocs(requiredRead, docs).flatMap((read) => readerAt(read, asOf) ?? []);

/** Everyone whom the post had asked by then. It reads a document for each, so no live screen depends on it. */
export const allReaders = (ctx: Context, postId: string, asOf: number | null) =>
  scan(readsOf(ctx, postId), (docs) => readersIn(docs, asOf));
