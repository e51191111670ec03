import { skipToken, useQuery } from '@tanstack/react-query';

import type { Manual } from '@domain/manuals/manual';

import { readManual, useLibrary } from '@/services/manuals/library';

import type { Loading } from '../data/use-live';
import { useManualCatalogue } from './use-catalogue';

/** The version of a manual that is released now; null if there is none. */
export function useReleasedManual(manualId: string): Loading<Manual | null> {
  const catalogue = useManualCatalogue();
  const heldVersion = useLibrary(({ heads }) => heads?.find((head) => head.manualId === manualId)?.version);
  const entries = catalogue.data?.entries ?? {};
  const listed = Object.hasOwn(entries, manualId) ? entries[manualId] : undefined;
  const version = catalogue.confirmed ? listed : (heldVersion ?? listed);
  const query = useQuery({
    queryKey: ['manual', manualId, version],
    queryFn: version ? () => readManual({ manualId, version }) : skipToken,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  });
  return version ? query : { ...catalogue, data: catalogue.confirmed ? null : undefined };
}
