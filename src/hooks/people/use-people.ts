import type { AuditFilter } from '@domain/people/audit';
import { matchesFilter, type PeopleFilter } from '@domain/people/filter';

import { auditSource, peopleSource } from '@/api-client/people';
import { userSource } from '@/api-client/profile';

import { useTotal } from '../data/use-asked';
import { useLiveDoc } from '../data/use-live';
import { usePagedList } from '../data/use-paged-list';
import { useSifted } from '../data/use-sifted';

/** A person's whole record, which only admins may read. */
export const useAccount = (userId: string) => useLiveDoc(userSource(userId));

/** The people who match, by name, and their number once it is known. */
export function usePeople(filter: PeopleFilter) {
  const page = usePagedList((limit) => peopleSource(filter, limit));
  const list = useSifted(page, (person) => matchesFilter(filter, person));
  // The server's count would include people whom the rest of a search rules out.
  const counted = useTotal(page.hasMore && !filter.search ? peopleSource(filter) : null);
  return { ...list, total: page.hasMore ? counted : list.data?.length };
}

export const useAuditLog = (filter: AuditFilter) => usePagedList((limit) => auditSource(filter, limit));
