import { useMemo } from 'react';

import type { Post } from '@domain/news/post';

import { postSource, revisionSource } from '@/api-client/news';

import { useLiveDoc, type Live } from '../data/use-live';

/** A post as lists need it: a long one has only the opening of its body. */
export const usePost = (postId: string) => useLiveDoc(postSource(postId), { mirrored: true });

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
