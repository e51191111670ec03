import { useEffect, useRef } from 'react';

import { partnerOf, type Conversation } from '@domain/chat/conversation';
import { messagesPath } from '@domain/chat/message';

import { chatReadSource, conversationSource, saveMuted, saveReadUpTo } from '@/api-client/chat';
import { requireOnline } from '@/services/connection';
import { mirror } from '@/services/mirror';

import { useMe } from '../auth/use-me';
import { useLiveDoc } from '../data/use-live';
import { usePerson } from '../people/use-person';

/** Null once the person is no longer a member; its messages then leave the device too. */
export function useConversation(id: string) {
  const query = useLiveDoc(conversationSource(id), { mirrored: true });
  const gone = query.data === null;
  useEffect(() => {
    if (gone) mirror.forget(messagesPath(id)).catch(console.warn);
  }, [gone, id]);
  return query;
}

/** What a conversation is called, and in a direct chat who the other person is. */
export function useChatName(chat: Conversation | null | undefined) {
  const me = useMe();
  const { person, name } = usePerson(chat && partnerOf(chat, me.id));
  return { name: chat?.title ?? name, partner: person };
}

export const useChatRead = (conversationId: string) =>
  useLiveDoc(chatReadSource(conversationId, useMe().id), { mirrored: true }).data;

export function useMuting(conversationId: string) {
  const me = useMe();
  return {
    muted: useChatRead(conversationId)?.muted ?? false,
    setMuted(muted: boolean) {
      requireOnline();
      return saveMuted(conversationId, me.id, muted);
    },
  };
}

/** Moves the person's mark up to the message that they are looking at. A mark that is lost only leaves it unread. */
export function useMarkRead(conversationId: string, shownUpTo: number | undefined): void {
  const { id: userId } = useMe();
  const lastReadAt = useChatRead(conversationId)?.lastReadAt ?? 0;
  const tried = useRef(0);
  useEffect(() => {
    // A refused write is rolled back, which must not start it again.
    if (!shownUpTo || shownUpTo <= lastReadAt || shownUpTo === tried.current) return;
    tried.current = shownUpTo;
    saveReadUpTo(conversationId, userId, shownUpTo).catch(console.warn);
  }, [conversationId, userId, shownUpTo, lastReadAt]);
}
