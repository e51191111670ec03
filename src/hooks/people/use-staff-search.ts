import { useEffect, useEffectEvent } from 'react';

import { matchesSearch, searchKeyOf } from '@domain/common/text';
import type { DirectoryEntry } from '@domain/people/user';

import { staffSource, type StaffFilter } from '@/api-client/directory';

import { usePagedList, type Paged } from '../data/use-paged-list';
import { useSettled } from '../ui/use-settled';

/** Further pages load by themselves until this many people match, or `SIFTED_MAX` have been looked at. */
const SCREENFUL = 8;
const SIFTED_MAX = 400;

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
  const data = page.data?.filter(
    ({ id, displayName }) => !exclude.includes(id) && matchesSearch(typed, displayName),
  );

  const sifted = page.data?.length ?? 0;
  const current = filter?.holds === filterFor(typed, role)?.holds;
  const sifting = current && page.hasMore && (data?.length ?? 0) < SCREENFUL && sifted < SIFTED_MAX;
  const loadMore = useEffectEvent(page.loadMore);
  useEffect(() => {
    if (sifting) loadMore();
  }, [sifting, sifted]);

  // "Nobody" is said only once the answer for this very search is in.
  return { ...page, data: data?.length === 0 && (sifting || !current) ? undefined : data };
}
