import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OVERVIEW_MEASURES, type OverviewRow } from '@domain/reports/overview';

import { space } from '@/constants/tokens';
import { usePlaceName } from '@/hooks/reports/use-report';
import { useLayout } from '@/hooks/ui/use-layout';
import { formatNumber } from '@/lib/format';

import type { Column } from '../templates/record-table';
import { Text } from '../ui/text';
import { ShareBar } from './share-bar';

export function useOverviewColumns(): Column<OverviewRow>[] {
  const { t } = useTranslation();
  const { tablet, wide } = useLayout();
  const placeName = usePlaceName();
  return [
    {
      title: t('reports.overview.location'),
      flex: 1.6,
      cell: (row) => (
        <>
          <Text kind="strong">{placeName(row)}</Text>
          {!tablet && (
            <Text kind="caption" ink="muted">
              {t('reports.overview.active', { people: row.people })}
            </Text>
          )}
        </>
      ),
    },
    { title: t('reports.overview.region'), roomy: true, flex: 0.8, cell: ({ region }) => region },
    {
      title: t('reports.overview.people'),
      roomy: true,
      flex: 0.7,
      cell: ({ people }) => formatNumber(people),
    },
    ...OVERVIEW_MEASURES.map((measure) => {
      const title = t(`reports.overview.${wide ? 'measures' : 'shortMeasures'}.${measure}`);
      return {
        title,
        cell: (row: OverviewRow) =>
          row[measure].all > 0 ? (
            <View style={tablet && { marginRight: space.lg }}>
              <ShareBar {...row[measure]} label={title} />
            </View>
          ) : (
            '–'
          ),
      };
    }),
  ];
}
