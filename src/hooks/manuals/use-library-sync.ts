import { useEffect, useState } from 'react';

import { backoff } from '@/lib/backoff';
import { openLibrary, syncLibrary } from '@/services/manuals/library';
import { useOnline } from '@/stores/connection';

import { useCan } from '../auth/use-me';
import { useManualCatalogue } from './use-catalogue';

/** Keeps every released manual on the device, and none for someone who is no longer staff. */
export function useLibrarySync(): void {
  const staff = useCan('staff');
  const online = useOnline();
  const { data: catalogue, confirmed } = useManualCatalogue();
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    const run = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function sync() {
      await openLibrary(run.signal);
      // The stored catalogue may be older than the stored manuals, so only the server's decides what goes.
      const entries = staff ? confirmed && catalogue?.entries : {};
      if (entries && !run.signal.aborted) await syncLibrary(entries, run.signal);
    }
    sync().catch(() => {
      if (online && !run.signal.aborted)
        retry = setTimeout(() => setFailures(failures + 1), backoff(failures + 1));
    });
    return () => {
      run.abort();
      clearTimeout(retry);
    };
  }, [staff, catalogue, confirmed, online, failures]);
}
