import IconBook2 from '@tabler/icons-react-native/IconBook2';
import { useTranslation } from 'react-i18next';

import { useManualCatalogue } from '@/hooks/manuals/use-catalogue';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Widget } from '../home/widget';
import { ManualRow } from './manual-row';

export function RecentManuals() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalogue = useManualCatalogue();
  return (
    <Widget
      title={t('manuals.recent.title')}
      icon={IconBook2}
      query={{ ...catalogue, data: catalogue.data?.recent.map((head) => ({ ...head, id: head.manualId })) }}
      renderRow={(manual) => <ManualRow manual={manual} />}
      empty={t('manuals.recent.empty')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'Knowledge', params: { section: 'manuals' } })}
    />
  );
}
