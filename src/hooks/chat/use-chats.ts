import { useQueries } from '@tanstack/react-query';

import { conversationAt, type Conversation } from '@domain/chat/conversation';

import { chatReadSource, conversationSource, conversationsSource } from '@/api-client/chat';
import { laterMark, unreadQuery } from '@/services/chat/unread';

import { useMe } from '../auth/use-me';
import { useLiveList, type Loading } from '../data/use-live';
import { useLiveDocs } from '../data/use-live-docs';
import { usePagedList, type Paged } from '../data/use-paged-list';
import { useUnreadEntries } from '../notifications/use-inbox';
import { useFollowDeletions, useForgetUnlisted } from './use-message-mirror';
import { useUnsentMessageTimes, useUnsentReadTimes } from './use-unsent-times';

/** How many conversations are followed from the start of the app, at two reads each. */
const FOLLOWED = 10;

/** A conversation as it stands for the signed-in person. */
export type Chat = Conversation & { unread: number; counted: boolean; muted: boolean };

function useStanding(conversations: Conversation[] | undefined): Chat[] | undefined {
  const me = useMe();
  const all = conversations ?? [];
  useFollowDeletions(conversations);
  const reads = useLiveDocs(all.map(({ id }) => chatReadSource(id, me.id)));
  const unsent = useUnsentReadTimes();
  const counts = useQueries({
    queries: all.map((chat, index) => unreadQuery(chat, me.id, laterMark(reads[index], unsent[chat.id]))),
    combine: (results) => results.map(({ data }) => data),
  });
  return conversations?.map((chat, index) => ({
    ...chat,
    unread: counts[index] ?? 0,
    counted: counts[index] !== undefined,
    muted: reads[index]?.muted ?? false,
  }));
}

const useFollowed = () => useLiveList(conversationsSource(useMe().id, FOLLOWED), { mirrored: true });

/** The person's conversations, the latest first. */
export function useConversations(): Paged<Conversation> {
  const me = useMe();
  const followed = useFollowed();
  const page = usePagedList((limit) => conversationsSource(me.id, limit), { mirrored: true });
  // The followed ones were mirrored more lately than the whole page, and are here before it.
  const rest = page.data?.filter(({ id }) => !followed.data?.some((chat) => chat.id === id)) ?? [];
  return page.confirmed || !followed.data ? page : { ...page, data: [...followed.data, ...rest] };
}

/** The list of chats. A direct chat in which nobody has written is in it only while it is open. */
export function useChats(openId: string | undefined): Paged<Chat> {
  const page = useConversations();
  const unsentAt = useUnsentMessageTimes();
  useForgetUnlisted(page.data);
  const data = useStanding(page.data)
    ?.map((chat) => ({ ...chat, lastMessageAt: Math.max(chat.lastMessageAt, unsentAt[chat.id] ?? 0) }))
    .filter(({ id, lastMessageAt }) => lastMessageAt > 0 || id === openId)
    .sort((a, b) => b.lastMessageAt - a.lastMessageAt);
  return { ...page, data };
}

/** The chats that wait to be read and are not muted. The inbox knows of those too old to be followed. */
export function useUnreadChats(): Loading<Chat[]> & { total: number } {
  const { data: followed, error, refetch } = useFollowed();
  const announced = new Set(useUnreadEntries().data?.flatMap(({ path }) => conversationAt(path) ?? []));
  const olderIds = [...announced].filter((id) => followed?.every((chat) => chat.id !== id));
  const older = useLiveDocs(olderIds.map(conversationSource)).flatMap((chat) => chat ?? []);
  const heard = useStanding(followed && [...followed, ...older])?.filter(({ muted }) => !muted);
  const waiting = heard?.filter(({ unread }) => unread);
  // That nothing is unread is known only once everything is counted.
  const data = waiting?.length || heard?.every(({ counted }) => counted) ? waiting : undefined;
  return { data, error, refetch, total: data?.reduce((sum, { unread }) => sum + unread, 0) ?? 0 };
}

export const useUnreadTotal = () => useUnreadChats().total;
