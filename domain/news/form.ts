import { z } from 'zod';

import { problem } from '../common/fields';
import { ALL_STAFF } from './audience';
import { postContent } from './content';
import type { Post } from './post';

/** The editor's fields. `askAgain` is null until the editor of a required post has chosen. */
export const postForm = postContent
  .extend({
    askAgain: z
      .boolean()
      .nullable()
      .refine((choice): boolean => choice !== null, problem('news.problems.chooseCorrection')),
  })
  .refine(
    ({ requiresReceipt, confirmBy, publishAt }) =>
      !requiresReceipt || confirmBy === null || confirmBy > (publishAt ?? 0),
    problem('news.problems.confirmByTooEarly', ['confirmBy']),
  );
export type PostForm = z.infer<typeof postForm>;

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
