import { MESSAGES_PAGE, messagesSource } from '@/api-client/chat';

import { listFeed, watch } from '../live';

/** Brings a conversation's newest messages into the cache and the mirror: a listener lingers after it is let go. */
export function preloadMessages(conversationId: string): void {
  const letGo = watch(listFeed(messagesSource(conversationId, MESSAGES_PAGE), true));
  letGo();
}
