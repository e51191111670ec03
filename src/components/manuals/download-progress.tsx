import IconCloudDownload from '@tabler/icons-react-native/IconCloudDownload';
import { useTranslation } from 'react-i18next';

import { useManualCatalogue } from '@/hooks/manuals/use-catalogue';
import { useLibrary } from '@/services/manuals/library';
import { useOnline } from '@/stores/connection';

import { Callout } from '../ui/callout';
import { ProgressBar } from '../ui/progress-bar';

/** Says so while this device lacks some of the released manuals. */
export function DownloadProgress() {
  const { t } = useTranslation();
  const online = useOnline();
  const { heads, full } = useLibrary();
  const total = Object.keys(useManualCatalogue().data?.entries ?? {}).length;
  const held = heads?.length ?? total;
  if (held >= total) return full && <Callout accent="warning" message={t('manuals.download.full')} />;
  return (
    <Callout
      icon={IconCloudDownload}
      message={t(online ? 'manuals.download.running' : 'manuals.download.paused', { held, total })}
    >
      <ProgressBar accent="info" share={held / total} label={t('manuals.download.label')} />
    </Callout>
  );
}
