import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReaderQuery } from '@domain/reports/commands';
import { READER_GROUPS } from '@domain/reports/reader';
import { isLive, placesOf, type ReadReport } from '@domain/reports/report';

import { callCommand } from '@/api-client/commands';

import { useAskedPages } from '../data/use-asked-pages';

/** For what the figures do not show, such as a reminder. */
const REFRESH_EVERY = 30_000;

/** One list of a report's people. It is read again as soon as the figures above it have moved. */
export function useReaders(report: ReadReport, list: Pick<ReaderQuery, 'group' | 'placeId' | 'search'>) {
  const input = { postId: report.postId, asOf: report.asOf, ...list };
  const readers = useAskedPages(
    ['reports.readers', input],
    (after?: ReaderQuery['after']) => callCommand('reports.readers', { ...input, after }),
    { every: isLive(report) ? REFRESH_EVERY : undefined },
  );

  const places = placesOf(report);
  const figures = JSON.stringify([report.invited, places.filter(({ id }) => id === (list.placeId ?? id))]);
  const follow = useEffectEvent(() => void (readers.data && readers.refetch()));
  useEffect(() => follow(), [figures]);
  return readers;
}

/** The lists that a report offers. */
export function useReaderGroups({ invited }: ReadReport) {
  const { t } = useTranslation();
  const groups = READER_GROUPS.filter((group) => group !== 'invited' || invited > 0);
  return groups.map((value) => ({ value, label: t(`reports.states.${value}`) }));
}
