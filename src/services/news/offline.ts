import { z } from 'zod';

import { isInFeedOf } from '@domain/news/audience';
import { imagesOf } from '@domain/news/content';
import { findDoubtful, lastCheck, type Page } from '@domain/news/copies';
import type { Post } from '@domain/news/post';
import type { RequiredRead } from '@domain/news/required-read';
import type { User } from '@domain/people/user';

import { postCounter, postSource, revisionSource } from '@/api-client/news';
import type { DocSource } from '@/api-client/sources';
import { isRefusal } from '@/lib/refusals';

import { forgetImages, prefetchImages } from '../files/cache';
import { mirror } from '../mirror';
import {
  allOwedSource,
  mirroredOwedReads,
  mirroredPosts,
  newsNotes,
  OLDER_POSTS,
  openedPostIds,
  postsBeyond,
  readsBeyond,
} from './held';

/**
 * Stored as a list of their own, posts stay on the device when newer ones push them out of the feed's first page.
 * It holds more than the owed ones, but its key belongs to the stored format.
 */
const KEPT_POSTS = { path: 'news', key: 'news?owed' };

interface Run {
  reader: User;
  /** The first pages of the feed and of the owed reads, as the server has them. */
  feed: Page<Post>;
  owed: Page<RequiredRead>;
  /** Once it is aborted, nothing more is stored. */
  signal: AbortSignal;
}

/** Reads a record into the mirror, or out of it if the person may no longer see it. */
async function fetchDoc<Row>(source: DocSource<Row>, { signal }: Run): Promise<Row | null> {
  if (signal.aborted) return null;
  const row = await source
    .read()
    .catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));
  if (!signal.aborted) await mirror.writeDoc(source, row);
  return row;
}

/** Past the first page, the list is read again only if the device's copy does not add up to the server's count. */
async function allOwedReads({ reader, owed, signal }: Run): Promise<RequiredRead[]> {
  const source = allOwedSource(reader.id);
  const held = await mirroredOwedReads(reader.id);
  const known = [...owed.data, ...readsBeyond(owed, held)];
  const last = owed.data.at(-1);
  const joinsPage = held.some(({ id, since }) => id === last?.id && since === last.since);
  const whole = !owed.hasMore || (joinsPage && (await source.count(source.limit)) === known.length);
  const reads = whole ? known : await source.read();
  if (!signal.aborted) await mirror.writeList(source, reads);
  return reads;
}

/** The posts past the feed's first page that the device holds or the person owes, as they are now. */
async function olderPosts(run: Run, owedIds: string[]): Promise<Post[]> {
  const held = postsBeyond(run.feed, await mirroredPosts()).filter((post) => isInFeedOf(post, run.reader));
  const lacking = owedIds.filter((id) => ![...run.feed.data, ...held].some((post) => post.id === id));
  const fetchPosts = async (ids: string[]) =>
    (await Promise.all(ids.map((id) => fetchDoc(postSource(id), run)))).flatMap((post) =>
      post?.status === 'published' ? post : [],
    );

  const copies = [...held, ...(await fetchPosts(lacking))];
  const last = await newsNotes.read('checked', lastCheck);
  const { doubtful, check } = await findDoubtful(copies, last, postCounter(run.reader));
  const renewed = await fetchPosts(doubtful.map(({ id }) => id));
  if (check && !run.signal.aborted) await newsNotes.write('checked', check);
  return postsBeyond(run.feed, [...copies.filter((post) => !doubtful.includes(post)), ...renewed]);
}

/** A long post carries only its opening, so the rest is fetched unless the device has it. */
async function withWholeBody(post: Post, run: Run): Promise<Post> {
  const source = revisionSource(post.id, post.revision);
  const wording = post.bodyCut && ((await mirror.readDoc(source)) ?? (await fetchDoc(source, run)));
  return wording ? { ...post, body: wording.body } : post;
}

/** As many as the device keeps: first those opened last, then the newest. */
async function withinBudget(posts: Post[], run: Run): Promise<Post[]> {
  const opened = (await openedPostIds()).flatMap((id) => posts.find((post) => post.id === id) ?? []);
  const kept: Post[] = [];
  let room = OLDER_POSTS.characters;
  for (const post of [...new Set([...opened, ...posts])].slice(0, OLDER_POSTS.count)) {
    room -= JSON.stringify(await withWholeBody(post, run)).length;
    if (room < 0) break;
    kept.push(post);
  }
  return kept;
}

/** Forgets these posts, and whatever belongs to a post that the device no longer holds. */
async function forgetPosts(postIds: string[], keptImages: string[]): Promise<void> {
  const kept = mirror.heldIds('news').filter((id) => !postIds.includes(id));
  // The ids of revisions and receipts start with that of their post.
  const isKept = (held: string) => kept.some((id) => held === id || held.startsWith(`${id}_`));
  const [before = []] = await Promise.all([
    newsNotes.read('images', z.array(z.string())),
    ...['news', 'newsRevisions', 'receipts'].map((path) => mirror.keepOnly(path, isKept)),
  ]);
  await forgetImages(before.filter((url) => !keptImages.includes(url)));
  await newsNotes.write('images', keptImages);
}

/** Forgets the posts that belong on the feed's first page and are not there. It waits for no server. */
export async function forgetWithdrawn(feed: Page<Post>): Promise<void> {
  const held = await mirroredPosts();
  const current = new Set([...feed.data, ...postsBeyond(feed, held)].map(({ id }) => id));
  await Promise.all(
    held.filter(({ id }) => !current.has(id)).map(({ id }) => mirror.writeDoc(postSource(id), null)),
  );
}

/**
 * Makes the device hold the newest posts, every owed one and the older ones that it has shown, whole and as they are
 * now. It fetches only what it lacks.
 */
export async function keepNewsOffline(run: Run): Promise<void> {
  const heldBefore = mirror.heldIds('news');
  const owedIds = (await allOwedReads(run)).map(({ postId }) => postId);
  const isOwed = ({ id }: Post) => owedIds.includes(id);
  const older = await olderPosts(run, owedIds);
  const needed = [...run.feed.data, ...older.filter(isOwed)];
  const imagesIn = async (posts: Post[]) =>
    (await Promise.all(posts.map((post) => withWholeBody(post, run)))).flatMap(imagesOf);
  const owedImages = await imagesIn(needed.filter(isOwed));
  const others = older.filter((post) => !isOwed(post));
  const kept = [...needed, ...(await withinBudget(others, run))];
  const keptImages = await imagesIn(kept);
  if (run.signal.aborted) return;

  const gone = heldBefore.filter((id) => !kept.some((post) => post.id === id));
  await Promise.all([mirror.writeList(KEPT_POSTS, kept), forgetPosts(gone, keptImages)]);
  if (!run.signal.aborted) await prefetchImages(owedImages, 'small');
}
