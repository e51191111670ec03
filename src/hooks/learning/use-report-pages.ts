import { useEffect, useEffectEvent } from 'react';

import type { ReportPage, StateCounts } from '@domain/learning/report';

import type { Paged } from '../data/use-paged-list';
import { useAskedPages } from '../data/use-asked-pages';

export const REPORT_REFRESH = 30_000;

/** One list of a course's report. It is read again when the course's counts move. */
export function useReportPages<Row extends { id: string }, Cursor>(
  key: unknown[],
  counts: StateCounts,
  fetchPage: (after: Cursor | undefined) => Promise<ReportPage<Row, Cursor>>,
): Paged<Row> {
  const pages = useAskedPages<Cursor, ReportPage<Row, Cursor>>(key, fetchPage);

  const follow = useEffectEvent(() => void (pages.data && pages.refetch({ cancelRefetch: false })));
  useEffect(() => follow(), [counts]);

  // A filter can leave the first pages empty, and an empty list has no end to scroll to.
  const blank = pages.data?.length === 0 && pages.hasMore && !pages.error;
  const loadMore = useEffectEvent(() => void pages.loadMore());
  useEffect(() => {
    if (blank) loadMore();
  }, [blank, pages.data]);

  return pages;
}
