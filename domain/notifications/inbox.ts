import { z } from 'zod';

import { id, instant } from '../common/fields';
import type { NoticeText } from './notice';
import { notices, type NoticeKind } from './notices';

/** `inbox/{key_userId}`: one line under the bell. */
export const inboxEntry = z.object({
  id: z.string(),
  userId: id,
  kind: z.custom<NoticeKind>((kind) => typeof kind === 'string' && Object.hasOwn(notices, kind)),
  subject: z.string(),
  actorId: id.nullable(),
  /** The screen that it opens, such as `/news/abc`. */
  path: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxEntry = z.infer<typeof inboxEntry>;

export interface PushMessage extends NoticeText {
  path: string;
}

export const PUSH_TOKEN_MAX = 1000;

/** `devices/{installationId_userId}` */
export const device = z.object({
  id: z.string(),
  userId: id,
  pushToken: z.string().min(1).max(PUSH_TOKEN_MAX),
  platform: z.enum(['ios', 'android', 'web']),
  updatedAt: instant,
});
export type Device = z.infer<typeof device>;
