import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OVERVIEW_MEASURES, type OverviewRow } from '@domain/reports/overview';

import { BacklogSheet } from '@/components/reports/backlog-sheet';
import { useOverviewColumns } from '@/components/reports/overview-columns';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordTable } from '@/components/templates/record-table';
import { Segments } from '@/components/ui/segments';
import { Row } from '@/components/ui/stack';
import { SearchBox } from '@/components/ui/text-box';
import { useOverview, type OverviewOrder } from '@/hooks/reports/use-overview';
import { usePlaceName } from '@/hooks/reports/use-report';

const ORDERS = ['name', ...OVERVIEW_MEASURES] as const;

/** Side by side where there is room. */
const half = { flexGrow: 1, flexShrink: 1, flexBasis: 360 };

export function OverviewScreen() {
  const { t } = useTranslation();
  const placeName = usePlaceName();
  const columns = useOverviewColumns();
  const [order, setOrder] = useState<OverviewOrder>('name');
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<OverviewRow | null>(null);
  const overview = useOverview(order, search.trim());
  const orders = ORDERS.map((value) => ({ value, label: t(`reports.overview.order.${value}`) }));
  const empty = search
    ? { title: t('common.noMatches') }
    : { title: t('reports.overview.empty'), message: t('reports.overview.emptyHint') };

  return (
    <ListScreen
      title={t('reports.overview.title')}
      width="table"
      refreshes={overview}
      toolbar={
        <Row wrap>
          <View style={half}>
            <SearchBox label={t('reports.findLocation')} value={search} onChangeText={setSearch} />
          </View>
          <View style={half}>
            <Segments options={orders} value={order} onChange={setOrder} />
          </View>
        </Row>
      }
    >
      <RecordTable
        key={order}
        query={overview}
        total={overview.total}
        columns={columns}
        empty={{ icon: IconMapPin, ...empty }}
        onOpen={setOpen}
      />
      {open && <BacklogSheet placeId={open.id} name={placeName(open)} onClose={() => setOpen(null)} />}
    </ListScreen>
  );
}
