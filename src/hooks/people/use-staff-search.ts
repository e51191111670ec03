import { matchesSearch, searchKeyOf } from '@domain/common/text';
import type { DirectoryEntry } from '@domain/people/user';

import { staffSource, type StaffFilter } from '@/api-client/directory';

import { usePagedList, type Paged } from '../data/use-paged-list';
import { useSifted } from '../data/use-sifted';
import { useSettled } from '../ui/use-settled';

export interface StaffScope {
  /** Only holders of this role. They are few, so their names are matched on the device. */
  role?: 'editor' | 'agent' | 'admin';
  /** The ids of people who are not on offer. */
  exclude?: readonly string[];
}

function filterFor(search: string, role: StaffScope['role']): StaffFilter | null {
  if (role) return { field: 'roles', holds: role };
  const key = searchKeyOf(search);
  return key ? { field: 'searchKeys', holds: key } : null;
}

/** The active staff whose names match what is being typed. */
export function useStaffSearch(typed: string, { role, exclude = [] }: StaffScope): Paged<DirectoryEntry> {
  const filter = filterFor(useSettled(typed, 200), role);
  const page = usePagedList((limit) => staffSource(filter, limit));
  const current = filter?.holds === filterFor(typed, role)?.holds;
  const { data } = useSifted(
    { ...page, hasMore: current && page.hasMore },
    ({ id, displayName }) => !exclude.includes(id) && matchesSearch(typed, displayName),
  );
  // "Nobody" is said only once the answer for this very search is in.
  return { ...page, data: data?.length === 0 && !current ? undefined : data };
}
