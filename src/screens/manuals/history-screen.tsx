import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import { useTranslation } from 'react-i18next';

import { historySource } from '@/api-client/manuals';
import { VersionCard } from '@/components/manuals/version-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import type { RouteProps } from '@/constants/routes';
import { usePagedList } from '@/hooks/data/use-paged-list';

export function HistoryScreen({ route }: RouteProps<'ManualHistory'>) {
  const { t } = useTranslation();
  // Each row brings its whole text.
  const query = usePagedList((limit) => historySource(route.params.manualId, limit), { pageSize: 10 });
  return (
    <ListScreen title={t('manuals.history.title')}>
      <RecordList
        query={query}
        renderRow={(manual) => <VersionCard manual={manual} detail={manual.changeNote} />}
        empty={{
          icon: IconEyeOff,
          title: t('common.unavailable.title'),
          message: t('common.unavailable.message'),
        }}
      />
    </ListScreen>
  );
}
