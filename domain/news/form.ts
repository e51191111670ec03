import { z } from 'zod';

import { problem } from '../common/fields';
import { ALL_STAFF } from './audience';
import { postContent } from './content';
import type { Post } from './post';

/** The editor's fields. `askAgain` is null until the editor of a required post has chosen. */
const postForm = postContent.extend({
  askAgain: z
    .boolean()
    .nullable()
    .refine((choice): boolean => choice !== null, problem('news.problems.chooseCorrection')),
});
export type PostForm = z.infer<typeof postForm>;

/** Also checks the dates. A published post keeps those that it has, though they may have passed. */
export function postFormFor(post: Post | null) {
  const published = post?.status === 'published' ? post : null;
  return postForm
    .refine(
      ({ publishAt }) => !!published || publishAt === null || publishAt > Date.now(),
      problem('news.problems.publishTimePassed', ['publishAt']),
    )
    .refine(
      ({ requiresReceipt, confirmBy, publishAt }) =>
        !requiresReceipt ||
        confirmBy === null ||
        confirmBy === published?.confirmBy ||
        confirmBy > Math.max(publishAt ?? 0, Date.now()),
      problem('news.problems.confirmByTooEarly', ['confirmBy']),
    );
}

export const EMPTY_FORM: PostForm = {
  title: '',
  body: '',
  imageUrls: [],
  audience: ALL_STAFF,
  requiresReceipt: false,
  confirmBy: null,
  publishAt: null,
  askAgain: false,
};

export function formOf(post: Post): PostForm {
  const { title, body, imageUrls, audience, requiresReceipt, confirmBy } = post;
  const published = post.status === 'published';
  return {
    title,
    body,
    imageUrls,
    audience,
    requiresReceipt,
    confirmBy,
    publishAt: published ? null : post.publishAt,
    askAgain: published && requiresReceipt ? null : false,
  };
}
