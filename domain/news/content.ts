import { z } from 'zod';

import { BODY_MAX, line, millis, problem, TITLE_MAX } from '../common/fields';
import { fileUrl, fileUrlsIn } from '../files/url';
import { audience, keysOfAudience } from './audience';
import { OPENING_MAX, type Post } from './post';

export const IMAGES_MAX = 10;

/** What an editor may save unfinished. */
export const draftContent = z.object({
  title: line(1, TITLE_MAX),
  body: z.string().max(BODY_MAX),
  imageUrls: z.array(fileUrl).max(IMAGES_MAX),
  audience,
  requiresReceipt: z.boolean(),
  confirmBy: millis.nullable(),
  publishAt: millis.nullable(),
});

/** What it takes to publish. */
export const postContent = draftContent.extend({
  body: draftContent.shape.body.refine((body) => body.trim() !== '', problem('common.problems.required')),
  audience: audience.refine(
    (chosen) => keysOfAudience(chosen).length > 0,
    problem('news.problems.noAudience'),
  ),
});
export type PostContent = z.infer<typeof postContent>;

export type Wording = Pick<PostContent, 'title' | 'body' | 'imageUrls'>;

export const sameWording = (a: Wording, b: Wording) =>
  a.title === b.title && a.body === b.body && a.imageUrls.join('\n') === b.imageUrls.join('\n');

/** The images within the text, and those that follow it. */
export const imagesOf = ({ body, imageUrls }: Wording) => [...new Set([...fileUrlsIn(body), ...imageUrls])];

/** The part of a body that a published post carries. It never ends in half a character. */
export function openingOf(body: string): Pick<Post, 'body' | 'bodyCut'> {
  const bodyCut = body.length > OPENING_MAX;
  return { bodyCut, body: bodyCut ? body.slice(0, OPENING_MAX).replace(/[\uD800-\uDBFF]$/, '') : body };
}
