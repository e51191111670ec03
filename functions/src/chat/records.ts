import type { Transaction } from 'firebase-admin/firestore';

import { canChat, type Conversation } from '@domain/chat/conversation';
import { messagesPath } from '@domain/chat/message';
import { directoryEntry } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDocs, stamp } from '../core/documents';

export const conversations = (ctx: Context) => ctx.db.collection('conversations');

export const messagesOf = (ctx: Context, conversationId: string) =>
  ctx.db.collection(messagesPath(conversationId));

/** Those of these people who are active staff, in the same order. */
export async function ableToChat(
  ctx: Context,
  ids: string[],
  reader: Pick<Transaction, 'getAll'> | Context['db'] = ctx.db,
): Promise<string[]> {
  if (ids.length === 0) return [];
  const snapshots = await reader.getAll(...ids.map((id) => ctx.db.collection('directory').doc(id)));
  return parseDocs(directoryEntry, snapshots)
    .filter(canChat)
    .map(({ id }) => id);
}

export async function requireAbleToChat(ctx: Context, tx: Transaction, ids: string[]): Promise<void> {
  if ((await ableToChat(ctx, ids, tx)).length < ids.length) throw new Refusal('chat.refusals.cannotChat');
}

/** The document of a conversation in which nobody has written yet. */
export const emptyConversation = (
  ctx: Context,
  fields: Pick<Conversation, 'type' | 'title' | 'memberIds' | 'ownerId'>,
) => ({
  ...fields,
  lastMessage: null,
  lastMessageAt: stamp(fields.type === 'group' ? ctx.now() : 0),
  lastDeletedAt: null,
});
