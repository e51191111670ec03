import { z } from 'zod';

import { id, instant } from '../common/fields';

/** `newsRevisions/{postId_revision}`: one wording of a published post. It never changes. */
export const postRevision = z.object({
  id: z.string(),
  postId: id,
  revision: z.number(),
  title: z.string(),
  body: z.string(),
  imageUrls: z.array(z.string()),
  /** Whether everyone was asked to confirm this wording. A small fix keeps the confirmations before it. */
  asksToConfirm: z.boolean(),
  editorId: id,
  createdAt: instant,
});
export type PostRevision = z.infer<typeof postRevision>;

export const revisionId = (postId: string, revision: number) => `${postId}_${revision}`;
