import type { Message } from '@domain/chat/message';

import { retractMessage } from '@/api-client/chat';

import { requireOnline } from '../connection';
import { discardItem, waitingOf } from '../outbox/outbox';
import { queuedMessage } from './send';

export async function deleteMessage(message: Message): Promise<void> {
  const unsent = waitingOf(queuedMessage).find(({ id }) => id === message.id);
  if (!unsent) {
    requireOnline();
    return retractMessage(message);
  }
  await discardItem(unsent);
  // Firestore cannot call back a write that it already has, but it sends this one after it. Otherwise it is refused.
  retractMessage(message).catch(() => undefined);
}
