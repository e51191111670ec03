import { useMemo } from 'react';

import { EMPTY_CATALOGUE } from '@domain/manuals/catalogue';
import { listCategories } from '@domain/manuals/category';

import { categoriesSource, manualCatalogueSource } from '@/api-client/manuals';

import { useCan } from '../auth/use-me';
import { useLiveDoc } from '../data/use-live';

export function useManualCatalogue() {
  const live = useLiveDoc(useCan('staff') ? manualCatalogueSource() : null, { mirrored: true });
  return { ...live, data: live.data === null ? EMPTY_CATALOGUE : live.data };
}

export function useCategories() {
  const live = useLiveDoc(useCan('staff') ? categoriesSource() : null, { mirrored: true });
  const data = useMemo(() => (live.data === undefined ? undefined : listCategories(live.data)), [live.data]);
  return { ...live, data };
}
