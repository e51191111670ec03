import { imagesOf } from '@domain/news/content';
import type { Post } from '@domain/news/post';
import type { RequiredRead } from '@domain/news/required-read';

import { postSource, receiptSource, revisionSource } from '@/api-client/news';
import type { DocSource } from '@/api-client/sources';
import { isRefusal } from '@/lib/refusals';

import { forgetImages, prefetchImages } from '../files/cache';
import { mirror } from '../mirror';

/** The held records of a collection whose ids are a post's id, an underscore and something else. */
const heldByPost = (path: string) =>
  mirror.heldIds(path).map((id) => {
    const cut = id.lastIndexOf('_');
    return { postId: id.slice(0, cut), rest: id.slice(cut + 1) };
  });

async function forgetAllBut(kept: Set<string>): Promise<void> {
  const gone = ({ postId }: { postId: string }) => !kept.has(postId);
  const posts = mirror
    .heldIds('news')
    .filter((postId) => gone({ postId }))
    .map(postSource);
  const images = (await Promise.all(posts.map(mirror.readDoc))).flatMap((post) =>
    post ? imagesOf(post) : [],
  );
  const sources: DocSource<unknown>[] = [
    ...posts,
    ...heldByPost('newsRevisions')
      .filter(gone)
      .map(({ postId, rest }) => revisionSource(postId, Number(rest))),
    ...heldByPost('receipts')
      .filter(gone)
      .map(({ postId, rest }) => receiptSource(postId, rest)),
  ];
  await Promise.all([...sources.map((source) => mirror.writeDoc(source, null)), forgetImages(images)]);
}

/**
 * Makes the device hold the newest posts and the owed ones, whole, and no others. It fetches only what it lacks.
 * Once `signal` is aborted it stores nothing more.
 */
export async function keepNewsOffline(newest: Post[], owed: RequiredRead[], signal: AbortSignal) {
  async function fetchDoc<Row>(source: DocSource<Row>): Promise<Row | null> {
    const row = await source
      .read()
      .catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));
    if (!signal.aborted) await mirror.writeDoc(source, row);
    return row;
  }

  async function owedPost({ postId, revision }: RequiredRead): Promise<Post | null> {
    const held = newest.find(({ id }) => id === postId) ?? (await mirror.readDoc(postSource(postId)));
    return held && held.revision >= revision ? held : fetchDoc(postSource(postId));
  }

  await forgetAllBut(new Set([...newest.map(({ id }) => id), ...owed.map(({ postId }) => postId)]));
  const owedPosts = (await Promise.all(owed.map(owedPost))).filter((post) => post !== null);

  const heldWordings = new Set(mirror.heldIds('newsRevisions'));
  for (const { id, revision, bodyCut } of new Set([...owedPosts, ...newest])) {
    const source = revisionSource(id, revision);
    if (bodyCut && !heldWordings.has(source.id) && !signal.aborted) await fetchDoc(source);
  }
  if (!signal.aborted) await prefetchImages(owedPosts.flatMap(imagesOf), 'small');
}
