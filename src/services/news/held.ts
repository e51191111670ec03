import { z } from 'zod';
import { create } from 'zustand';

import { beyond, type Page } from '@domain/news/copies';
import type { Post } from '@domain/news/post';
import { countingConfirmation, type Confirmations } from '@domain/news/receipt';
import type { RequiredRead } from '@domain/news/required-read';

import { owedReadsSource, postSource, receiptSource } from '@/api-client/news';

import { mirror } from '../mirror';
import { createShelf } from '../shelf';

/** What a device keeps of the posts that are neither among the newest nor owed. */
export const OLDER_POSTS = { count: 200, characters: 600_000 };
const OWED_MAX = 1000;

export const newsNotes = createShelf('news', 50_000);

export const allOwedSource = (userId: string) => owedReadsSource(userId, OWED_MAX);

export const postsBeyond = (page: Page<Post>, posts: Post[]) =>
  beyond(page, posts, ({ publishedAt }) => publishedAt ?? 0);

export const readsBeyond = (page: Page<RequiredRead>, reads: RequiredRead[]) =>
  beyond(page, reads, ({ since }) => since);

/** The published posts on this device. */
export async function mirroredPosts(): Promise<Post[]> {
  const posts = await Promise.all(mirror.heldIds('news').map((id) => mirror.readDoc(postSource(id))));
  return posts.flatMap((post) => (post?.status === 'published' ? post : []));
}

const settles = (receipt: { confirmations: Confirmations } | undefined, { revision }: RequiredRead) =>
  !!receipt && !!countingConfirmation(receipt.confirmations, revision);

/** The device can hold a receipt together with a list from before the server had marked the read. */
export const isSeenConfirmed = (read: RequiredRead) =>
  settles(mirror.peekDoc(receiptSource(read.postId, read.userId)), read);

/** What the person owed when this device last asked, without what it has seen confirmed since. */
export async function mirroredOwedReads(userId: string): Promise<RequiredRead[]> {
  const reads = (await mirror.readList(allOwedSource(userId))) ?? [];
  const receipts = await Promise.all(
    reads.map(({ postId }) => mirror.readDoc(receiptSource(postId, userId))),
  );
  return reads.filter((read, at) => !settles(receipts[at], read));
}

/** Rises when a screen has brought further posts to the device. */
export const useSightings = create(() => 0);
const sighted = () => useSightings.setState((count) => count + 1, true);

/** The latest first. */
export const openedPostIds = async () => (await newsNotes.read('opened', z.array(z.string()))) ?? [];

export async function noteOpened(postId: string): Promise<void> {
  await newsNotes.write(
    'opened',
    [...new Set([postId, ...(await openedPostIds())])].slice(0, OLDER_POSTS.count),
  );
  sighted();
}

export async function noteScrolled(posts: Post[]): Promise<void> {
  await Promise.all(
    posts.slice(0, OLDER_POSTS.count).map((post) => mirror.writeDoc(postSource(post.id), post)),
  );
  sighted();
}
