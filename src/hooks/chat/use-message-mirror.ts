import { useEffect, useRef } from 'react';

import type { Conversation } from '@domain/chat/conversation';
import { messagesPath } from '@domain/chat/message';

import { preloadMessages } from '@/services/chat/preload';
import { mirror } from '@/services/mirror';

/** Calls back with each conversation as it was in the list before, and as it is now if it is still there. */
function useChanges(
  conversations: Conversation[] | undefined,
  compare: (before: Conversation, now: Conversation | undefined) => void,
): void {
  const earlier = useRef<Conversation[]>([]);
  useEffect(() => {
    if (!conversations) return;
    const byId = new Map(conversations.map((chat) => [chat.id, chat]));
    for (const before of earlier.current) compare(before, byId.get(before.id));
    earlier.current = conversations;
  }, [conversations, compare]);
}

function forgetIfUnlisted({ id }: Conversation, now: Conversation | undefined) {
  if (!now) mirror.forget(messagesPath(id)).catch(console.warn);
}

function refreshIfDeletedFrom({ id, lastDeletedAt }: Conversation, now: Conversation | undefined) {
  if (!now || now.lastDeletedAt === lastDeletedAt || mirror.heldIds(messagesPath(id)).length === 0) return;
  preloadMessages(id);
}

/** The device keeps the messages of the listed conversations, and of no others. */
export const useForgetUnlisted = (listed: Conversation[] | undefined) => useChanges(listed, forgetIfUnlisted);

/** A deleted message leaves the device without its conversation being opened. */
export const useFollowDeletions = (conversations: Conversation[] | undefined) =>
  useChanges(conversations, refreshIfDeletedFrom);
