import { randomUUID } from 'expo-crypto';

import { message, type Message } from '@domain/chat/message';

import { createMessage, messageSource, retractMessage } from '@/api-client/chat';

import {
  changeDraft,
  currentDraft,
  isBlank,
  NO_DRAFT,
  returnToDraft,
  type ComposerDraft,
} from '../composer-drafts';
import type { OutboxItem, OutboxKind } from '../outbox/kind';
import { enqueue } from '../outbox/outbox';

export type Typed = Pick<Message, 'conversationId' | 'text'>;

export const threadOf = (conversationId: string) => `chat/${conversationId}`;

/** @alias */
export const chatDraftName = threadOf;

/** The message that an item of the outbox will become. */
export const asMessage = ({
  id,
  userId,
  payload,
  attachmentUrls,
  createdAt,
}: OutboxItem<Typed>): Message => ({
  ...payload,
  id,
  clientId: id,
  senderId: userId,
  attachmentUrl: attachmentUrls[0] ?? null,
  createdAt,
  deletedAt: null,
});

const storedAs = ({ id, payload }: OutboxItem<Typed>) => messageSource(payload.conversationId, id).read();

export const queuedMessage: OutboxKind<Typed> = {
  name: 'message',
  payload: message.pick({ conversationId: true, text: true }),
  send: (item) => createMessage(asMessage(item)),
  arrived: async (item) => (await storedAs(item)) !== null,
  // Firestore sends this after a write that it still holds. Where there is no message, it is refused.
  recall: {
    send: (item) => retractMessage(asMessage(item)),
    arrived: async (item) => (await storedAs(item))?.deletedAt !== null,
  },
  scope: ({ id, payload }) => ({ kind: 'message', id, parentId: payload.conversationId }),
  rescue: ({ payload: { conversationId, text }, attachments }) =>
    returnToDraft(chatDraftName(conversationId), { text, attachments }),
};

async function queue(conversationId: string, { text, attachments }: ComposerDraft): Promise<void> {
  try {
    const payload = { conversationId, text };
    await enqueue(queuedMessage, {
      id: randomUUID(),
      thread: threadOf(conversationId),
      payload,
      attachments,
    });
  } catch (error) {
    await returnToDraft(chatDraftName(conversationId), { text, attachments }).catch(console.warn);
    throw error;
  }
}

/** Sends what stands in the composer. A message holds one photo, so each further one becomes a message of its own. */
export async function sendDraft(conversationId: string): Promise<void> {
  const draft = currentDraft(chatDraftName(conversationId));
  if (isBlank(draft)) return;
  const queued = [
    { text: draft.text.trim(), attachments: draft.attachments.slice(0, 1) },
    ...draft.attachments.slice(1).map((photo) => ({ text: '', attachments: [photo] })),
  ].map((part) => queue(conversationId, part));
  await Promise.all([...queued, changeDraft(chatDraftName(conversationId), NO_DRAFT)]);
}
