import { ticketPath } from '@domain/tickets/ticket';

import { useUnreadEntries } from '../notifications/use-inbox';

/** Taken from the bell's list, so marking what is new costs no reads. */
function useUnreadPaths(): Set<string> {
  const { data = [] } = useUnreadEntries();
  return new Set(data.filter(({ kind }) => kind.startsWith('tickets.')).map(({ path }) => path));
}

export const useTicketsBadge = () => useUnreadPaths().size;

export const useIsUnread = (ticketId: string) => useUnreadPaths().has(ticketPath(ticketId));
