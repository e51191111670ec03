import { matchesSearch, searchKeyOf, words } from '@domain/common/text';
import { numberKeyOf } from '@domain/tickets/search';

import { ticketsSource, type TicketFilter } from '@/api-client/tickets';

import { useTotal } from '../data/use-asked';
import { usePagedList } from '../data/use-paged-list';
import { useSifted } from '../data/use-sifted';
import { useSettled } from '../ui/use-settled';

/** The agents' queue. A number finds its ticket whatever the filters say. */
export function useQueue(chosen: TicketFilter, typed: string) {
  const search = useSettled(typed);
  const numberKey = numberKeyOf(search);
  const filter = numberKey ? { searchKey: numberKey } : { ...chosen, searchKey: searchKeyOf(search) };
  const page = usePagedList((limit) => ticketsSource(filter, limit));

  // Firestore looks for one word, and the others are checked here, so its count would be too high.
  const narrowed = words(search).length > 1;
  const query = useSifted(page, ({ subject }) => !narrowed || matchesSearch(search, subject));
  const total = useTotal(page.hasMore && !narrowed ? ticketsSource(filter, 1) : null);
  return { query, total };
}
