import { useMemo, useState } from 'react';

import type { Conversation } from '@domain/chat/conversation';
import { timeline, type TimelineRow } from '@domain/chat/timeline';

import { MESSAGES_PAGE, messagesSource } from '@/api-client/chat';
import { asMessage, queuedMessage, threadOf } from '@/services/chat/send';
import type { Waiting } from '@/services/outbox/kind';
import { recallsOf } from '@/services/outbox/recall';

import { useMe } from '../auth/use-me';
import { usePagedList, type Paged } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';
import { useReadUpTo } from './use-conversation';

/** A row, with its item of the outbox while it waits. */
export type MessageRow = TimelineRow & { item?: Waiting };

export function useTimeline(chat: Conversation): Paged<MessageRow> {
  const readerId = useMe().id;
  const waiting = useWaiting(queuedMessage, threadOf(chat.id));
  const recalled = useWaiting(recallsOf(queuedMessage));
  const page = usePagedList((limit) => messagesSource(chat.id, limit), {
    mirrored: true,
    pageSize: MESSAGES_PAGE,
  });

  // The line above the new messages stays where it was when the conversation was opened.
  const lastReadAt = useReadUpTo(chat.id);
  const [since, setSince] = useState<number | null>();
  if (since === undefined && lastReadAt !== undefined) {
    setSince(chat.lastMessage && lastReadAt < chat.lastMessageAt ? lastReadAt : null);
  }

  const data = useMemo(() => {
    if (!page.data && waiting.length === 0) return undefined;
    const unread = typeof since === 'number' ? { since, readerId } : undefined;
    const stored = page.data?.filter(({ id }) => !recalled.some((item) => item.id === id)) ?? [];
    return timeline(stored, waiting.map(asMessage), { unread, hasEarlier: page.hasMore }).map((row) =>
      row.waiting ? { ...row, item: waiting.find(({ id }) => id === row.message.id) } : row,
    );
  }, [page.data, page.hasMore, waiting, recalled, since, readerId]);

  return { ...page, data, hasMore: page.hasMore || !page.data };
}
