import type { Message } from '@domain/chat/message';

import { retractMessage } from '@/api-client/chat';

import { requireOnline } from '../connection';
import { discardItem, waitingOf } from '../outbox/outbox';
import { queuedMessage } from './send';

export async function deleteMessage(message: Message): Promise<void> {
  const unsent = waitingOf(queuedMessage).find(({ id }) => id === message.id);
  if (unsent) return discardItem(unsent);
  requireOnline();
  return retractMessage(message);
}
