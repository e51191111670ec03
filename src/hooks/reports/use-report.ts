import { useTranslation } from 'react-i18next';

import { millis } from '@domain/common/fields';
import { NO_PLACE } from '@domain/reports/progress';

import { queryClient } from '@/lib/query-client';

import { useAsked } from '../data/use-asked';
import { useLocations } from '../people/use-locations';

const REFRESH_EVERY = 5000;

export const useReadProgress = (postId: string) => useAsked('reports.progress', { postId }, REFRESH_EVERY);

/** The report that a screen's address names. The past does not change, so only the live one is asked again. */
export function useReport(address: { postId: string; asOf?: string }) {
  const asOf = millis.safeParse(Number(address.asOf || NaN)).data ?? null;
  const { postId } = address;
  const past = useAsked('reports.read', asOf === null ? null : { postId, asOf });
  // The server's clock decides whether a moment has passed.
  const live = asOf === null || past.data?.asOf === null;
  const now = useAsked(
    'reports.read',
    live ? { postId, asOf: null } : null,
    live ? REFRESH_EVERY : undefined,
  );
  return live ? now : past;
}

export const askReportAgain = () => queryClient.invalidateQueries({ queryKey: ['asked', 'reports.read'] });

/** Names a place, from the name that came with it or else from the list of locations. */
export function usePlaceName(): (place: { id: string; name?: string }) => string {
  const { t } = useTranslation();
  const locations = useLocations().data;
  return ({ id, name = locations && (locations.find((known) => known.id === id)?.name ?? '') }) => {
    if (id === NO_PLACE) return t('reports.noLocation');
    return name === '' ? t('reports.formerLocation') : (name ?? '');
  };
}
