import { conversation, type Conversation } from '@domain/chat/conversation';
import { message, previewOf, type Message } from '@domain/chat/message';

import type { Context } from '../core/context';
import { parseDoc, stamp } from '../core/documents';
import { conversations, messagesOf } from './records';

/** Messages of the same millisecond are ordered by id, as Firestore orders them. */
function replacesPreview({ lastMessage, lastMessageAt }: Conversation, sent: Message): boolean {
  if (!lastMessage) return true;
  if (lastMessage.id === sent.id) return lastMessage.kind !== previewOf(sent).kind;
  return sent.createdAt === lastMessageAt ? sent.id > lastMessage.id : sent.createdAt > lastMessageAt;
}

/** Brings a conversation's preview and times in line with one of its messages as it is now. */
export function summarise(ctx: Context, conversationId: string, messageId: string): Promise<void> {
  const ref = conversations(ctx).doc(conversationId);
  return ctx.db.runTransaction(async (tx) => {
    const [storedChat, storedMessage] = await Promise.all([
      tx.get(ref),
      tx.get(messagesOf(ctx, conversationId).doc(messageId)),
    ]);
    const chat = parseDoc(conversation, storedChat);
    const sent = parseDoc(message, storedMessage);
    if (!chat || !sent) return;

    const deletedAt = sent.deletedAt ?? 0;
    const changes = {
      ...(replacesPreview(chat, sent) && {
        lastMessage: previewOf(sent),
        lastMessageAt: stamp(sent.createdAt),
      }),
      ...(deletedAt > (chat.lastDeletedAt ?? 0) && { lastDeletedAt: stamp(deletedAt) }),
    };
    if (Object.keys(changes).length > 0) tx.update(ref, changes);
  });
}
