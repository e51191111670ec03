import { useEffect, useMemo } from 'react';

import type { Post } from '@domain/news/post';

import { postSource, revisionSource } from '@/api-client/news';
import { noteOpened } from '@/services/news/held';

import { useLiveDoc, type Live } from '../data/use-live';
import { useLiveFeed } from './use-feed';

const usePost = (postId: string | null) =>
  useLiveDoc(postId === null ? null : postSource(postId), { mirrored: true });

/** A post as lists need it: a long one has only the opening of its body. One of the newest costs no read. */
export function useListedPost(postId: string): Post | null | undefined {
  const feed = useLiveFeed();
  const listed = feed.data?.find(({ id }) => id === postId);
  const { data } = usePost(!listed && (feed.data || feed.error) ? postId : null);
  return listed ?? data;
}

export const useRevision = (postId: string, revision: number | null) =>
  useLiveDoc(revision === null ? null : revisionSource(postId, revision), { mirrored: true });

/** A post with all of its body. */
export function useWholePost(postId: string): Live<Post | null> {
  const post = usePost(postId);
  const cut = post.data?.bodyCut ? post.data : null;
  const wording = useRevision(postId, cut?.revision ?? null);
  const body = wording.data?.body;
  const whole = useMemo(() => (cut && body !== undefined ? { ...cut, body } : undefined), [cut, body]);
  return cut ? { ...wording, confirmed: post.confirmed, data: whole } : post;
}

/** The post that a person is reading, which the device then keeps ahead of those that they only scrolled past. */
export function useOpenedPost(postId: string): Live<Post | null> {
  const post = useWholePost(postId);
  const shown = post.data?.status === 'published';
  useEffect(() => {
    if (shown) noteOpened(postId).catch(console.warn);
  }, [shown, postId]);
  return post;
}
