import { useMemo } from 'react';

import type { InboxEntry } from '@domain/notifications/inbox';

import { inboxSource, markEntriesRead } from '@/api-client/notifications';
import { requireOnline } from '@/services/connection';

import { useMe } from '../auth/use-me';
import { usePagedList, type Paged } from '../data/use-paged-list';

/** The bell counts up to here, which caps what it costs to start the app. */
const INBOX_PAGE = 20;
const MARKED_AT_ONCE = 200;

export function useUnreadEntries() {
  const me = useMe();
  return usePagedList((limit) => inboxSource(me.id, false, limit), { mirrored: true, pageSize: INBOX_PAGE });
}

/** Unread entries, then read ones. */
export function useInbox(): Paged<InboxEntry> {
  const me = useMe();
  const unread = useUnreadEntries();
  const read = usePagedList((limit) => inboxSource(me.id, true, limit), {
    mirrored: true,
    pageSize: INBOX_PAGE,
  });
  const data = useMemo(() => {
    const fresh = unread.data;
    return (
      fresh && [...fresh, ...(read.data ?? []).filter(({ id }) => !fresh.some((entry) => entry.id === id))]
    );
  }, [unread.data, read.data]);
  return unread.hasMore || !unread.data ? unread : { ...read, data };
}

/** A mark that is lost only leaves the entry unread, so nothing waits for it. */
export const markRead = (entries: InboxEntry[]) =>
  void markEntriesRead(entries.map(({ id }) => id)).catch(console.warn);

export async function markAllRead(userId: string): Promise<void> {
  requireOnline();
  const unread = await inboxSource(userId, false, MARKED_AT_ONCE).read();
  await markEntriesRead(unread.map(({ id }) => id));
  if (unread.length === MARKED_AT_ONCE) await markAllRead(userId);
}
