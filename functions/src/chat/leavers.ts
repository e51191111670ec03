import type { Query, Transaction } from 'firebase-admin/firestore';

import { canChat, conversation, type Conversation } from '@domain/chat/conversation';
import type { User } from '@domain/people/user';

import type { Context } from '../core/context';
import { deletePage, PAGE, parseDoc, updatePage, updatePages } from '../core/documents';
import { chatPairs } from './direct';
import { dropMember, successorIn } from './groups';
import { conversations } from './records';

export const recordsOf = (ctx: Context, userId: string) => ({
  messages: ctx.db.collectionGroup('messages').where('senderId', '==', userId),
  chatReads: ctx.db.collection('chatReads').where('userId', '==', userId),
});

/** Changes a page of conversations, each as it is at that moment, and returns their number. */
async function changeEach(query: Query, change: (tx: Transaction, chat: Conversation) => unknown) {
  const { docs } = await query.select().limit(PAGE).get();
  for (const { ref } of docs) {
    await query.firestore.runTransaction(async (tx) => {
      const chat = parseDoc(conversation, await tx.get(ref));
      if (chat) await change(tx, chat);
    });
  }
  return docs.length;
}

/** A group whose owner can no longer chat passes to another member, so that it can still be managed. */
export async function handOverGroups(ctx: Context, people: User[]): Promise<void> {
  for (const { id } of people.filter((person) => person.activatedAt !== null && !canChat(person))) {
    await changeEach(conversations(ctx).where('ownerId', '==', id), async (tx, group) => {
      const ownerId = group.ownerId === id && (await successorIn(ctx, tx, group.memberIds));
      if (ownerId) tx.update(conversations(ctx).doc(group.id), { ownerId });
    });
  }
}

export async function eraseFromChat(ctx: Context, userId: string, aliasId: string): Promise<number> {
  const { messages, chatReads } = recordsOf(ctx, userId);
  // Messages go first: a late trigger copies its sender into the conversation's preview.
  const anonymised = await updatePages(messages, { senderId: aliasId });
  if (anonymised > 0) return anonymised;

  const left = await changeEach(
    conversations(ctx).where('memberIds', 'array-contains', userId),
    (tx, chat) =>
      chat.type === 'group'
        ? dropMember(ctx, tx, chat, userId)
        : tx.update(conversations(ctx).doc(chat.id), {
            memberIds: chat.memberIds.map((memberId) => (memberId === userId ? aliasId : memberId)),
          }),
  );
  const lastWords = conversations(ctx).where('lastMessage.senderId', '==', userId);
  return (
    left +
    (await updatePage(lastWords, { 'lastMessage.senderId': aliasId })) +
    (await deletePage(chatPairs(ctx).where('memberIds', 'array-contains', userId))) +
    (await deletePage(chatReads))
  );
}
