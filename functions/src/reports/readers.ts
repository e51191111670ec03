import { FieldPath } from 'firebase-admin/firestore';

import { chunked } from '@domain/common/lists';
import { matchesSearch, searchKeyOf } from '@domain/common/text';
import { reaches } from '@domain/news/audience';
import type { Post } from '@domain/news/post';
import { readId } from '@domain/news/receipt';
import { directoryEntry, type DirectoryEntry } from '@domain/people/user';
import type { ReaderPage, ReaderQuery } from '@domain/reports/commands';
import { locationIdOf } from '@domain/reports/progress';
import { byName, invitedReader, type Reader, type UnnamedReader } from '@domain/reports/reader';

import type { Context } from '../core/context';
import { PAGE, parseDocs, readMany, stamp } from '../core/documents';
import { readRef } from '../news/records';
import {
  atPlace,
  newestConfirmed,
  outstanding,
  pastOrNull,
  readersIn,
  readsOf,
  reportedPost,
  scan,
  type Stretch,
} from './records';

export const READERS_PAGE = 50;

export async function withNames(ctx: Context, readers: UnnamedReader[]): Promise<Reader[]> {
  const names = new Map<string, string>();
  for (const some of chunked(readers, PAGE)) {
    const people = await readMany(
      ctx.db,
      'directory',
      directoryEntry,
      some.map(({ id }) => id),
    );
    for (const { id, displayName } of people) names.set(id, displayName);
  }
  return readers.map((reader) => ({ ...reader, name: names.get(reader.id) ?? null }));
}

/** Those who would be asked once they accept their invite. Who was invited in the past is not on record. */
const invitedAmong = (people: DirectoryEntry[], post: Post, asOf: number | null) =>
  asOf === null && post.status === 'published'
    ? people.filter((one) => one.status === 'invited' && reaches(post.audienceKeys, one)).map(invitedReader)
    : [];

export function invitedReaders(ctx: Context, post: Post, placeId?: string, stretch?: Stretch) {
  const invited = atPlace(ctx.db.collection('directory').where('status', '==', 'invited'), placeId);
  return scan(invited, (docs) => invitedAmong(parseDocs(directoryEntry, docs), post, null), stretch);
}

async function liveReaders(ctx: Context, { postId, placeId, group, after }: ReaderQuery) {
  const reads = readsOf(ctx, postId, placeId);
  let page =
    group === 'confirmed'
      ? newestConfirmed(reads).orderBy(FieldPath.documentId(), 'desc')
      : (placeId ? outstanding(reads) : outstanding(reads).orderBy('locationId')).orderBy(
          FieldPath.documentId(),
        );
  if (after) {
    const position =
      group === 'confirmed' ? [stamp(after.confirmedAt)] : placeId ? [] : [locationIdOf(after.placeId)];
    page = page.startAfter(...position, readId(postId, after.id));
  }
  return readersIn((await page.limit(READERS_PAGE).get()).docs, null);
}

const pastReaders = (ctx: Context, { postId, placeId, group, after, asOf }: ReaderQuery) =>
  scan(
    readsOf(ctx, postId),
    (docs) =>
      readersIn(docs, asOf).filter((one) => one.state === group && one.placeId === (placeId ?? one.placeId)),
    { after: after ? readId(postId, after.id) : undefined, enough: READERS_PAGE },
  );

async function searchReaders(ctx: Context, post: Post, query: ReaderQuery, key: string): Promise<ReaderPage> {
  const { search, asOf, placeId, after } = query;
  const people = await scan(
    ctx.db.collection('directory').where('searchKeys', 'array-contains', key),
    (docs) => parseDocs(directoryEntry, docs).filter(({ displayName }) => matchesSearch(search, displayName)),
    { after: after?.id, enough: READERS_PAGE },
  );
  if (people.length === 0) return { rows: [], next: null };
  const reads = await ctx.db.getAll(...people.map(({ id }) => readRef(ctx, readId(post.id, id))));
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  const asked = readersIn(reads, asOf).map((reader) => ({ ...reader, name: names.get(reader.id) ?? null }));
  const found = [...asked, ...invitedAmong(people, post, asOf)];
  return {
    rows: found.filter((one) => one.placeId === (placeId ?? one.placeId)).sort(byName),
    next: cursorAfter(people.map(invitedReader)),
  };
}

function cursorAfter(page: UnnamedReader[]): ReaderPage['next'] {
  const last = page[READERS_PAGE - 1];
  return last ? { id: last.id, placeId: last.placeId, confirmedAt: last.confirmation?.at ?? 0 } : null;
}

/** Records hold no names, so only a page can be put in their order. */
const inReadingOrder = (a: Reader, b: Reader) =>
  (b.confirmation?.at ?? 0) - (a.confirmation?.at ?? 0) ||
  Number(a.placeId > b.placeId) - Number(a.placeId < b.placeId) ||
  byName(a, b);

export async function listReaders(ctx: Context, wanted: ReaderQuery): Promise<ReaderPage> {
  const query = { ...wanted, asOf: pastOrNull(ctx, wanted.asOf) };
  const post = await reportedPost(ctx, query.postId);
  const key = searchKeyOf(query.search);
  if (key) return searchReaders(ctx, post, query, key);

  let rows: Reader[] = [];
  if (query.group !== 'invited')
    rows = await withNames(ctx, await (query.asOf === null ? liveReaders : pastReaders)(ctx, query));
  else if (query.asOf === null)
    rows = await invitedReaders(ctx, post, query.placeId, { after: query.after?.id, enough: READERS_PAGE });
  return { next: cursorAfter(rows), rows: [...rows].sort(inReadingOrder) };
}
