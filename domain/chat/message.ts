import { z } from 'zod';

import { id, instant } from '../common/fields';

export const MESSAGE_MAX = 4000;
const PREVIEW_MAX = 120;

/** `conversations/{conversationId}/messages/{clientId}`. A deleted one stays as a marker, without text or image. */
export const message = z.object({
  id,
  clientId: id,
  conversationId: id,
  senderId: id,
  text: z.string(),
  attachmentUrl: z.string().nullable(),
  createdAt: instant,
  deletedAt: instant.nullable(),
  /** Never stored: the SDK's copy of a write that is under way, whose times are the device's. */
  echo: z.boolean().optional(),
});
export type Message = z.infer<typeof message>;

export const messagesPath = (conversationId: string) => `conversations/${conversationId}/messages`;

/** What the list of chats shows of a message. */
export const messagePreview = z.object({
  id,
  senderId: id,
  kind: z.enum(['text', 'image', 'deleted']),
  text: z.string(),
});
export type MessagePreview = z.infer<typeof messagePreview>;

export function previewOf({ id, senderId, text, attachmentUrl, deletedAt }: Message): MessagePreview {
  const kind = deletedAt !== null ? 'deleted' : attachmentUrl ? 'image' : 'text';
  return { id, senderId, kind, text: [...text.replace(/\s+/g, ' ').trim()].slice(0, PREVIEW_MAX).join('') };
}
