import { useMemo } from 'react';

import type { InboxEntry } from '@domain/notifications/inbox';

import { inboxSource } from '@/api-client/notifications';
import { covers, queuedInboxRead } from '@/services/notifications/read-marks';

import { useMe } from '../auth/use-me';
import { usePagedList, type Paged } from '../data/use-paged-list';
import { useWaiting } from '../outbox/use-waiting';

/** The bell counts up to here, which caps what it costs to start the app. */
const INBOX_PAGE = 20;

function useEntries(read: boolean) {
  const me = useMe();
  return usePagedList((limit) => inboxSource(me.id, read, limit), { mirrored: true, pageSize: INBOX_PAGE });
}

/** The unread entries, and apart from them those whose mark is still in the outbox. */
export function useUnreadEntries() {
  const { data: stored, hasMore, ...list } = useEntries(false);
  const marks = useWaiting(queuedInboxRead);
  const parted = useMemo(() => {
    const marked = stored?.filter((entry) => marks.some(({ payload }) => covers(payload, entry))) ?? [];
    return { marked, data: stored?.filter((entry) => !marked.includes(entry)) };
  }, [stored, marks]);
  return { ...list, ...parted, hasMore: hasMore && marks.every(({ payload }) => payload.entryId !== null) };
}

/** Unread entries, then read ones. */
export function useInbox(): Paged<InboxEntry> {
  const { data: fresh, marked, ...unread } = useUnreadEntries();
  const read = useEntries(true);
  const older = unread.hasMore ? undefined : read.data;
  const data = useMemo(() => {
    if (!fresh) return undefined;
    // For a moment, an entry that changes sides is in both lists.
    const listed = new Set([...fresh, ...marked].map(({ id }) => id));
    const seen = [
      ...marked.map((entry) => ({ ...entry, read: true })),
      ...(older ?? []).filter(({ id }) => !listed.has(id)),
    ];
    return [...fresh, ...seen.sort((a, b) => b.createdAt - a.createdAt)];
  }, [fresh, marked, older]);
  return { ...(unread.hasMore || !fresh ? unread : read), data };
}
