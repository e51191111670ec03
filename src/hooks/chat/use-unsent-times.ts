import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { queuedMessage } from '@/services/chat/send';
import { queuedRead } from '@/services/chat/unread';
import { waitingOf } from '@/services/outbox/outbox';
import { useOutbox } from '@/stores/outbox';

type ByConversation = Record<string, number>;

const messageTimes = (): ByConversation =>
  Object.fromEntries(waitingOf(queuedMessage).map((item) => [item.payload.conversationId, item.createdAt]));

const readTimes = (): ByConversation =>
  Object.fromEntries(
    waitingOf(queuedRead).map(({ payload }) => [payload.conversationId, payload.lastReadAt]),
  );

/**
 * It follows the outbox a frame late, so that a new message is drawn before the list of chats is sorted anew.
 * A transition would not do: FlashList changes its layouts while it renders, and must not be interrupted.
 */
export function useUnsentMessageTimes(): ByConversation {
  const [times, setTimes] = useState(messageTimes);
  useEffect(() => {
    function follow() {
      const now = messageTimes();
      setTimes((before) => (shallow(before, now) ? before : now));
    }
    follow();
    return useOutbox.subscribe(() => requestAnimationFrame(follow));
  }, []);
  return times;
}

export const useUnsentReadTimes = () => useOutbox(useShallow(readTimes));
