import { z } from 'zod';

import { imagesOf } from '@domain/news/content';
import type { Post } from '@domain/news/post';
import type { RequiredRead } from '@domain/news/required-read';

import { postSource, revisionSource } from '@/api-client/news';
import type { DocSource } from '@/api-client/sources';
import { queryClient } from '@/lib/query-client';
import { isRefusal } from '@/lib/refusals';

import { forgetImages, prefetchImages } from '../files/cache';
import { mirror } from '../mirror';
import { createShelf } from '../shelf';

/** Stored as a list of their own, owed posts stay on the device when newer ones push them out of the feed. */
const OWED_POSTS = { path: 'news', key: 'news?owed' };

const notes = createShelf('news', 50_000);

const readIfAllowed = <Row>(source: DocSource<Row>) =>
  source.read().catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));

async function forgetOtherPosts(kept: Post[]): Promise<void> {
  // The ids of revisions and receipts start with that of their post.
  const isKept = (held: string) => kept.some(({ id }) => held === id || held.startsWith(`${id}_`));
  await Promise.all(['news', 'newsRevisions', 'receipts'].map((path) => mirror.keepOnly(path, isKept)));

  const shown = kept.flatMap(imagesOf);
  const gone = notes.peek('images', z.array(z.string()))?.filter((url) => !shown.includes(url)) ?? [];
  await forgetImages(gone);
  // An older post can still be opened, and must then fetch its images again.
  for (const url of gone)
    void queryClient.invalidateQueries({ queryKey: ['file', url], refetchType: 'none' });
  await notes.write('images', shown);
}

/**
 * Makes the device hold the newest posts and the owed ones, whole, and no others. It fetches only what it lacks.
 * Once `signal` is aborted it stores nothing more.
 */
export async function keepNewsOffline(newest: Post[], owed: RequiredRead[], signal: AbortSignal) {
  async function postOf({ postId, revision }: RequiredRead): Promise<Post | null> {
    const held = newest.find(({ id }) => id === postId) ?? (await mirror.readDoc(postSource(postId)));
    return held && held.revision >= revision ? held : readIfAllowed(postSource(postId));
  }

  const owedPosts = (await Promise.all(owed.map(postOf))).filter((post) => post !== null);
  const kept = [...new Set([...owedPosts, ...newest])];
  if (signal.aborted) return;
  await Promise.all([mirror.writeList(OWED_POSTS, owedPosts), forgetOtherPosts(kept)]);

  for (const { id, revision } of kept.filter(({ bodyCut }) => bodyCut)) {
    const source = revisionSource(id, revision);
    if (signal.aborted || mirror.heldIds(source.path).includes(source.id)) continue;
    const wording = await readIfAllowed(source);
    if (!signal.aborted) await mirror.writeDoc(source, wording);
  }
  if (!signal.aborted) await prefetchImages(owedPosts.flatMap(imagesOf), 'small');
}
