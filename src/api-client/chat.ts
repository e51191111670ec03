import { doc, orderBy, serverTimestamp, setDoc, Timestamp, where, writeBatch } from 'firebase/firestore';

import { chatRead, chatReadId, conversation, type ChatRead } from '@domain/chat/conversation';
import { message, messagesPath, type Message } from '@domain/chat/message';

import { db } from './firebase';
import { docSource, listSource } from './sources';

/** A badge reads "99+" from here on. */
const UNREAD_COUNTED = 100;

export const conversationSource = (id: string) => docSource('conversations', id, conversation);

export const conversationsSource = (userId: string, limit: number) =>
  listSource({
    path: 'conversations',
    key: ['mine', userId],
    schema: conversation,
    constraints: [where('memberIds', 'array-contains', userId), orderBy('lastMessageAt', 'desc')],
    limit,
  });

export const messageSource = (conversationId: string, id: string) =>
  docSource(messagesPath(conversationId), id, message);

export const MESSAGES_PAGE = 30;

/** Newest first. */
export const messagesSource = (conversationId: string, limit: number) =>
  listSource({
    path: messagesPath(conversationId),
    key: ['newest'],
    schema: message,
    constraints: [orderBy('createdAt', 'desc')],
    limit,
  });

export const countUnread = ({ conversationId, userId, lastReadAt }: Omit<ChatRead, 'muted'>) =>
  listSource({
    path: messagesPath(conversationId),
    key: ['unread', userId, lastReadAt],
    schema: message,
    constraints: [
      where('deletedAt', '==', null),
      // The app's times are whole milliseconds; Firestore's may be finer.
      where('createdAt', '>=', Timestamp.fromMillis(lastReadAt + 1)),
      where('senderId', '!=', userId),
    ],
    limit: UNREAD_COUNTED,
  }).count(UNREAD_COUNTED);

export const createMessage = ({ id, ...fields }: Message) =>
  setDoc(doc(db(), messagesPath(fields.conversationId), id), { ...fields, createdAt: serverTimestamp() });

export function retractMessage({ id, conversationId }: Message): Promise<void> {
  const marker = { text: '', attachmentUrl: null, deletedAt: serverTimestamp() };
  return writeBatch(db())
    .update(doc(db(), messagesPath(conversationId), id), marker)
    .set(doc(db(), 'conversations', conversationId, 'retractions', id), {})
    .commit();
}

export const chatReadSource = (conversationId: string, userId: string) =>
  docSource('chatReads', chatReadId(conversationId, userId), chatRead);

const saveChatRead = (conversationId: string, userId: string, fields: object) =>
  setDoc(
    doc(db(), 'chatReads', chatReadId(conversationId, userId)),
    { conversationId, userId, ...fields },
    { merge: true },
  );

export const saveReadUpTo = (conversationId: string, userId: string, time: number) =>
  saveChatRead(conversationId, userId, { lastReadAt: Timestamp.fromMillis(time) });

export const saveMuted = (conversationId: string, userId: string, muted: boolean) =>
  saveChatRead(conversationId, userId, { muted });
