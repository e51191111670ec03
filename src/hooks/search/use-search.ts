import { useMemo } from 'react';

import type { Hit, SearchOptions } from '@domain/search/hit';

import { resumeIndexing, useIndexing } from '@/services/search/indexer';

import type { Loading } from '../data/use-live';

/** The hits among what has been made searchable. While `indexing`, more may follow. */
export function useSearch(
  query: string,
  { kinds, loose }: SearchOptions,
): Loading<Hit[]> & { indexing: boolean } {
  const { current, waiting, error } = useIndexing();
  const hits = useMemo(() => current?.index.search(query, { kinds, loose }), [current, query, kinds, loose]);
  return { data: hits, error, refetch: resumeIndexing, indexing: waiting > 0 };
}
