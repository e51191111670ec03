import { z } from 'zod';

import { id, instant, line, TITLE_MAX } from '../common/fields';
import { hasAccess } from '../people/roles';
import type { DirectoryEntry } from '../people/user';
import { messagePreview } from './message';

export const GROUP_MAX = 1000;

/** `conversations/{id}` */
export const conversation = z.object({
  id,
  type: z.enum(['direct', 'group']),
  title: z.string().nullable(),
  /** In the order in which they joined. */
  memberIds: z.array(id),
  /** Who manages a group: its creator, until they leave. */
  ownerId: id.nullable(),
  lastMessage: messagePreview.nullable(),
  /** Before the first message: when a group was made, and zero for a direct chat, which no list shows yet. */
  lastMessageAt: instant,
  /** Tells the members' devices to count their unread messages again. */
  lastDeletedAt: instant.nullable(),
});
export type Conversation = z.infer<typeof conversation>;

export const groupTitle = z.object({ title: line(1, TITLE_MAX) });

/** The people who join whoever manages the group. */
export const newMembers = z.object({
  memberIds: z
    .array(id)
    .min(1)
    .max(GROUP_MAX - 1),
});

export const groupDetails = groupTitle.extend(newMembers.shape);

/** `chatReads/{conversationId_userId}` */
export const chatRead = z.object({
  conversationId: id,
  userId: id,
  /** The time of the newest message that the person was shown. */
  lastReadAt: instant.default(0),
  muted: z.boolean().default(false),
});
export type ChatRead = z.infer<typeof chatRead>;

export const chatReadId = (conversationId: string, userId: string) => `${conversationId}_${userId}`;

const PATH = '/chat/';

/** The address of a conversation's screen, which its notices point to. */
export const conversationPath = (conversationId: string) => PATH + conversationId;

export const conversationAt = (path: string) => (path.startsWith(PATH) ? path.slice(PATH.length) : null);

/** The other person of a direct chat. */
export const partnerOf = ({ type, memberIds }: Conversation, myId: string) =>
  type === 'direct' ? memberIds.find((memberId) => memberId !== myId) : undefined;

export const canChat = ({ status, roles }: Pick<DirectoryEntry, 'status' | 'roles'>) =>
  status === 'active' && hasAccess(roles, 'staff');
