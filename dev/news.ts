import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ALL_STAFF, type Audience } from '@domain/news/audience';
import type { PostContent } from '@domain/news/content';
import { readId } from '@domain/news/receipt';
import type { User } from '@domain/people/user';
import { stamp } from '@server/core/documents';
import { fanOut } from '@server/news/fan-out';

import type { Backend } from './backend';

export const audienceOf = (chosen: Partial<Audience>): Audience => ({
  roles: [],
  locationIds: [],
  guests: false,
  ...chosen,
});

/** A post for all staff that asks for nothing, unless the details say otherwise. */
export const samplePost = (details: Partial<PostContent> = {}): PostContent => ({
  title: 'Sample post',
  body: 'Sample text.',
  imageUrls: [],
  audience: ALL_STAFF,
  requiresReceipt: false,
  confirmBy: null,
  publishAt: null,
  ...details,
});

/** Publishes or schedules a post, and returns its id. */
export async function publish(
  backend: Backend,
  editor: User,
  details: Partial<PostContent> & { postId?: string },
) {
  const { postId = randomUUID() } = details;
  await backend.call(editor, 'news.publish', { ...samplePost(details), postId });
  return postId;
}

/** Waits until the Functions emulator has carried every post to its audience. */
export async function fannedOut({ db }: Backend): Promise<void> {
  while (!(await db.collection('jobs').where('kind', '==', fanOut.kind).limit(1).get()).empty)
    await sleep(50);
}

/** Stores the receipt that the reader's app would write, at the backend's time, and delivers its trigger. */
export async function confirmRead(backend: Backend, reader: User, postId: string, revision = 1) {
  const id = readId(postId, reader.id);
  const readAt = stamp(backend.ctx.now());
  await backend.db
    .doc(`receipts/${id}`)
    .set(
      { postId, userId: reader.id, revision, readAt, confirmations: { [revision]: readAt } },
      { merge: true },
    );
  await backend.fire('receiptWritten', id);
}
