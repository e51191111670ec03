import { z } from 'zod';

import { feedKeysOf, isInFeedOf } from '@domain/news/audience';
import { post, type Post } from '@domain/news/post';
import type { User } from '@domain/people/user';
import { catchUp } from '@domain/search/catch-up';

import { postSource, revisionSource } from '@/api-client/news';
import { changedPostsSource } from '@/api-client/search';

import { createShelf } from '../shelf';
import { mirror } from '../mirror';
import { mirroredPosts } from '../news/held';

const shelf = createShelf('search', 0);
const posts = z.array(post);

type Wording = ReturnType<typeof revisionSource>;
type Reader = Pick<User, 'roles' | 'locationId'>;

/** A copy is of use only to someone with the same audience keys. */
export const postCopyName = (reader: Reader) => `posts/${feedKeysOf(reader)?.join() ?? 'all'}`;

export const dropOtherPostCopies = (name: string) =>
  shelf.remove(shelf.names('posts/').filter((other) => other !== name));

/** A long post carries only its opening. */
async function whole(
  one: Post,
  read: (source: Wording) => Promise<{ body: string } | null | undefined>,
): Promise<Post> {
  const wording = one.bodyCut ? await read(revisionSource(one.id, one.revision)) : null;
  return wording ? { ...one, body: wording.body, bodyCut: false } : one;
}

/** The posts on this device: the search's own copy, and those that the News tab and Home keep. */
export async function heldPosts(reader: Reader): Promise<Post[]> {
  const held = new Map((await shelf.read(postCopyName(reader), posts))?.map((one) => [one.id, one]));
  for (const one of await mirroredPosts()) {
    const later = one.updatedAt > (held.get(one.id)?.updatedAt ?? -1);
    if (later && isInFeedOf(one, reader)) held.set(one.id, await whole(one, mirror.readDoc));
  }
  return [...held.values()];
}

/** Brings the copy up to date, and shows each step of that. */
export async function updatePostCopy(
  reader: Reader,
  show: (posts: Post[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const [name, keys] = [postCopyName(reader), feedKeysOf(reader)];
  let copy = (await shelf.read(name, posts)) ?? [];
  await catchUp(
    copy,
    {
      read: async (period, limit) =>
        Promise.all(
          (await changedPostsSource(keys, period, limit).read()).map((one) =>
            whole(one, (source) => source.read()),
          ),
        ),
      count: (period) => changedPostsSource(keys, period, 1).count(),
    },
    async (rows) => {
      if (signal.aborted) throw new Error('The copy is no longer wanted');
      show((copy = rows));
      // A full device loses the offline copy, not the search.
      await shelf.write(name, rows).catch(console.warn);
    },
  );
  show(copy);
}

/** Updates the copy whenever the newest posts have changed. A device that has never searched has none, and reads nothing. */
export async function followFeed(reader: Reader, newest: Post[], signal: AbortSignal): Promise<void> {
  if (!shelf.names().includes(postCopyName(reader))) return;
  const state = newest.map(({ id, updatedAt }) => `${id} ${updatedAt}`).join();
  if ((await shelf.read('feed', z.string())) === state) return;
  await updatePostCopy(reader, () => undefined, signal);
  if (!signal.aborted) await shelf.write('feed', state);
}

/** Hands a post to the mirror, where its screen finds it offline. */
export async function offerPost(reader: Reader, postId: string): Promise<void> {
  const source = postSource(postId);
  const mirrored = await mirror.readDoc(source);
  if (mirrored && !mirrored.bodyCut) return;
  const found = (await shelf.read(postCopyName(reader), posts))?.find(({ id }) => id === postId);
  if (found && found.updatedAt >= (mirrored?.updatedAt ?? 0)) await mirror.writeDoc(source, found);
}
