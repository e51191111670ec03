import { useDeferredValue, useEffect, useRef } from 'react';

import { partnerOf, type Conversation } from '@domain/chat/conversation';
import { messagesPath } from '@domain/chat/message';

import { chatReadSource, conversationSource, saveMuted } from '@/api-client/chat';
import { laterMark, markReadUpTo } from '@/services/chat/unread';
import { requireOnline } from '@/services/connection';
import { mirror } from '@/services/mirror';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { useLiveDoc } from '../data/use-live';
import { usePerson } from '../people/use-person';
import { useUnsentReadTimes } from './use-unsent-times';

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
  useLiveDoc(chatReadSource(conversationId, useMe().id), { mirrored: true });

export function useMuting(conversationId: string) {
  const me = useMe();
  const online = useOnline();
  const { data: read, confirmed } = useChatRead(conversationId);
  return {
    muted: read?.muted ?? false,
    // Until the SDK holds the document, it echoes a change as if that were all of it: without the read mark.
    loading: online && !confirmed,
    setMuted(muted: boolean) {
      requireOnline();
      return saveMuted(conversationId, me.id, muted);
    },
  };
}

export const useReadUpTo = (conversationId: string) =>
  laterMark(useChatRead(conversationId).data, useUnsentReadTimes()[conversationId]);

/** Moves the person's mark up to the message that they are looking at. */
export function useMarkRead(conversationId: string, newestInView: number | undefined): void {
  const { id: userId } = useMe();
  const lastReadAt = useReadUpTo(conversationId) ?? 0;
  // The message is drawn first, and the list and badges that its mark changes after it.
  const shownUpTo = useDeferredValue(newestInView, 0);
  const tried = useRef(0);
  useEffect(() => {
    // A refused mark is dropped, which must not start it again.
    if (!shownUpTo || shownUpTo <= lastReadAt || shownUpTo === tried.current) return;
    tried.current = shownUpTo;
    markReadUpTo(conversationId, userId, shownUpTo).catch(console.warn);
  }, [conversationId, userId, shownUpTo, lastReadAt]);
}
