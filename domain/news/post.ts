import { z } from 'zod';

import { id, instant } from '../common/fields';
import { audience } from './audience';

const POST_STATUSES = ['draft', 'scheduled', 'published', 'archived'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

/** How much of its body a published post carries, so that a list of long posts stays small. */
export const OPENING_MAX = 4000;

/** What a post asked of whom, up to a correction of that. */
const formerRequest = z.object({
  requiresReceipt: z.boolean(),
  audienceKeys: z.array(z.string()),
  askedRevision: z.number(),
  until: instant,
});

/** `news/{id}` */
export const post = z.object({
  id,
  title: z.string(),
  /** Whole until the post is published; from then on only its opening if `bodyCut`, and whole in the revision. */
  body: z.string(),
  imageUrls: z.array(z.string()),
  audience,
  requiresReceipt: z.boolean(),
  confirmBy: instant.nullable(),
  status: z.enum(POST_STATUSES),
  publishAt: instant.nullable(),
  authorId: id,
  updatedAt: instant,

  // The server adds the rest on publishing.
  bodyCut: z.boolean().default(false),
  audienceKeys: z.array(z.string()).default([]),
  /** The current wording, counted from 1. */
  revision: z.number().default(0),
  /** The wording that everyone was last asked to confirm. Confirming it or a later one counts. */
  askedRevision: z.number().default(0),
  /** The last few, oldest first. Required reads take their dates from here, however late they are written. */
  formerRequests: z.array(formerRequest).default([]),
  /** The dates that corrections replaced, oldest first, so that a past report knows who was overdue. */
  formerDeadlines: z.array(z.object({ confirmBy: instant.nullable(), until: instant })).default([]),
  /** The manual whose release the post announces. */
  manualId: id.nullable().default(null),
  publishedAt: instant.nullable().default(null),
  correctedAt: instant.nullable().default(null),
  archivedAt: instant.nullable().default(null),
});
export type Post = z.infer<typeof post>;

/** The former values that held at a moment; undefined if today's did. */
export const heldAt = <Former extends { until: number }>(formers: Former[], at: number) =>
  formers.find(({ until }) => at < until);

/** When the post went out, and each time since that it asked other people, or asked again. */
export const requestTimes = (asking: Pick<Post, 'publishedAt' | 'formerRequests'>) => [
  asking.publishedAt ?? 0,
  ...asking.formerRequests.map(({ until }) => until),
];

export const postPath = (postId: string) => `/news/${postId}`;
