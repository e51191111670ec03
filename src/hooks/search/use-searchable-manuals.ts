import { useEffect } from 'react';

import { readManual, useLibrary } from '@/services/manuals/library';
import { setSearchable } from '@/services/search/indexer';
import { markdownText } from '@/services/search/markdown-text';
import { useOnline } from '@/stores/connection';

/** Keeps the search index in step with the manuals on this device. */
export function useSearchableManuals(): void {
  const heads = useLibrary((library) => library.heads);
  const online = useOnline();
  useEffect(() => {
    if (!heads) return;
    setSearchable(
      'manual',
      heads.map((head) => ({
        recordId: head.manualId,
        version: head.version,
        load: () => readManual(head).then((manual) => manual && markdownText(manual)),
      })),
    );
  }, [heads, online]);
}
