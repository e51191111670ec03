import type { Manual } from '@domain/manuals/manual';

import { historySource } from '@/api-client/manuals';

import { useCan } from '../auth/use-me';
import { useLiveList, type Loading } from '../data/use-live';

/** A manual's latest version, whatever its status. Only editors may ask, so for others this is null. */
export function useLatestVersion(manualId: string): Loading<Manual | null> | null {
  const editor = useCan('editor');
  const live = useLiveList(editor ? historySource(manualId, 1) : null);
  return editor ? { ...live, data: live.data && (live.data[0] ?? null) } : null;
}
