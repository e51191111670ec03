import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { chatRead, type ChatRead, type Conversation } from '@domain/chat/conversation';

import { countUnread, saveReadUpTo } from '@/api-client/chat';

import type { OutboxKind } from '../outbox/kind';
import { enqueue } from '../outbox/outbox';
import { createShelf } from '../shelf';

export const queuedRead: OutboxKind<Pick<ChatRead, 'conversationId' | 'lastReadAt'>> = {
  name: 'chatRead',
  payload: chatRead.pick({ conversationId: true, lastReadAt: true }),
  send: ({ userId, payload }) => saveReadUpTo(payload.conversationId, userId, payload.lastReadAt),
  // A mark is refused when another device has read further, or the person has left. Neither is worth an error.
  arrived: () => Promise.resolve(true),
  merge: (_, later) => later,
};

/** A full device cannot queue the mark, but can still send it. */
export const markReadUpTo = (conversationId: string, userId: string, lastReadAt: number) =>
  enqueue(queuedRead, { id: conversationId, payload: { conversationId, lastReadAt } }).catch(() =>
    saveReadUpTo(conversationId, userId, lastReadAt),
  );

/** The later of the server's mark and one that is still in the outbox. Undefined while neither is known. */
export const laterMark = (read: ChatRead | null | undefined, unsent: number | undefined) =>
  read === undefined ? unsent : Math.max(read?.lastReadAt ?? 0, unsent ?? 0);

/** The last count of each conversation, to show offline and to spare the next start from counting again. */
const counts = createShelf('unread', 50_000);

const counted = z.object({ lastReadAt: z.number(), state: z.string(), count: z.number() });

/** The query for how many messages a person has yet to read. `readUpTo` is undefined until their mark is known. */
export function unreadQuery(chat: Conversation, userId: string, readUpTo: number | undefined) {
  const lastReadAt = readUpTo ?? 0;
  const state = `${chat.lastMessage?.id}/${chat.lastDeletedAt}`;
  const stored = counts.peek(chat.id, counted);
  const earlier = stored?.lastReadAt === lastReadAt ? stored : undefined;
  const allRead = !chat.lastMessage || lastReadAt >= chat.lastMessageAt;

  return queryOptions({
    queryKey: ['unread', chat.id, lastReadAt, state],
    async queryFn({ signal }) {
      const count = await countUnread({ conversationId: chat.id, userId, lastReadAt });
      if (!signal.aborted) counts.write(chat.id, { lastReadAt, state, count }).catch(console.warn);
      return count;
    },
    enabled: readUpTo !== undefined,
    staleTime: Infinity,
    initialData: allRead ? 0 : earlier?.state === state ? earlier.count : undefined,
    placeholderData: earlier?.count,
  });
}
