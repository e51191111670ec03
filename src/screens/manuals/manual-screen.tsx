import { useTranslation } from 'react-i18next';

import type { Manual } from '@domain/manuals/manual';

import { versionSource } from '@/api-client/manuals';
import { ManualReader } from '@/components/manuals/manual-reader';
import { Pending, Unavailable } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';
import type { RouteProps } from '@/constants/routes';
import { useLiveDoc, type Loading } from '@/hooks/data/use-live';
import { useLatestVersion } from '@/hooks/manuals/use-latest-version';
import { useReleasedManual } from '@/hooks/manuals/use-released-manual';

function Reading({ query, ...place }: { query: Loading<Manual | null>; section?: string; find?: string }) {
  const { t } = useTranslation();
  if (query.data)
    return <ManualReader key={`${query.data.id} ${place.section}`} manual={query.data} {...place} />;
  return (
    <Screen title={t('manuals.manual')}>
      {query.data === null ? <Unavailable /> : <Pending query={query} shape="record" />}
    </Screen>
  );
}

/** The released version. Where there is none, an editor gets the draft or the withdrawn one. */
export function ManualScreen({ route }: RouteProps<'Manual'>) {
  const { manualId, section, find } = route.params;
  const released = useReleasedManual(manualId);
  const latest = useLatestVersion(manualId);
  return <Reading query={(released.data === null && latest) || released} section={section} find={find} />;
}

export function VersionScreen({ route }: RouteProps<'ManualVersion'>) {
  const { manualId, version } = route.params;
  return <Reading query={useLiveDoc(versionSource({ manualId, version: Number(version) }))} />;
}
