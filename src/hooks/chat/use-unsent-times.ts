import { useShallow } from 'zustand/react/shallow';

import { queuedMessage } from '@/services/chat/send';
import { queuedRead } from '@/services/chat/unread';
import type { OutboxKind, Waiting } from '@/services/outbox/kind';
import { waitingOf } from '@/services/outbox/outbox';
import { useOutbox } from '@/stores/outbox';

/** By conversation. Only the times are selected, so saving an item or uploading its photo renders no list again. */
function useUnsentTimes<Payload extends { conversationId: string }>(
  kind: OutboxKind<Payload>,
  timeOf: (item: Waiting<Payload>) => number,
): Record<string, number> {
  const entryOf = (item: Waiting<Payload>) => [item.payload.conversationId, timeOf(item)] as const;
  return useOutbox(
    useShallow(({ items }) => Object.fromEntries(waitingOf(kind, undefined, items).map(entryOf))),
  );
}

export const useUnsentMessageTimes = () => useUnsentTimes(queuedMessage, ({ createdAt }) => createdAt);

export const useUnsentReadTimes = () => useUnsentTimes(queuedRead, ({ payload }) => payload.lastReadAt);
