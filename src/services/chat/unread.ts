import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ChatRead, Conversation } from '@domain/chat/conversation';

import { countUnread } from '@/api-client/chat';

import { createShelf } from '../shelf';

/** The last count of each conversation, to show offline and to spare the next start from counting again. */
const counts = createShelf('unread', 50_000);

const counted = z.object({ lastReadAt: z.number(), state: z.string(), count: z.number() });

/** The query for how many messages a person has yet to read. `read` is undefined until their mark is known. */
export function unreadQuery(chat: Conversation, userId: string, read: ChatRead | null | undefined) {
  const lastReadAt = read?.lastReadAt ?? 0;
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
    enabled: read !== undefined,
    staleTime: Infinity,
    initialData: allRead ? 0 : earlier?.state === state ? earlier.count : undefined,
    placeholderData: earlier?.count,
  });
}
