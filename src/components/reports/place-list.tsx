import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch } from '@domain/common/text';
import { outstandingOf, percentOf, type PlaceProgress, type RegionProgress } from '@domain/reports/progress';
import { placesOf, type ReadReport } from '@domain/reports/report';

import { space } from '@/constants/tokens';
import { askReportAgain, usePlaceName } from '@/hooks/reports/use-report';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { RecordList } from '../templates/record-list';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ListCount } from './list-count';
import { ShareBar } from './share-bar';

function RegionRow({ region: { name, confirmed, asked } }: { region: RegionProgress }) {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().region}>
      <Text kind="overline" ink="muted" level={2} grow>
        {name || t('reports.noRegion')}
      </Text>
      <Text kind="tag" ink="muted">
        {t('reports.percentConfirmed', { percent: percentOf(confirmed, asked) })}
      </Text>
    </Row>
  );
}

function PlaceRow({ place, report }: { place: PlaceProgress; report: ReadReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { tablet, scale } = useLayout();
  const { id: placeId, name, confirmed, asked } = place;
  const open = outstandingOf(place);
  const state = open === 0 ? 'complete' : report.overdue ? 'overdue' : confirmed === 0 ? 'silent' : 'open';
  const inks = { complete: 'brand', overdue: 'danger', silent: 'warning', open: 'muted' } as const;
  return (
    <ListRow
      title={name}
      aria-label={t('reports.place.spoken', { name, confirmed, asked })}
      style={styles.place}
      onPress={() =>
        navigation.navigate('PlaceReaders', {
          postId: report.postId,
          placeId,
          ...(report.asOf !== null && { asOf: String(report.asOf) }),
        })
      }
      trailing={
        <Row>
          <View style={{ width: (tablet ? 168 : 96) * scale }}>
            <ShareBar done={confirmed} all={asked} label={name} />
          </View>
          <Icon icon={IconChevronRight} ink="muted" />
        </Row>
      }
    >
      <Text kind="small" ink={inks[state]}>
        {t(`reports.place.${state}`, { open })}
      </Text>
    </ListRow>
  );
}

/** Locations under their regions, worst first. */
export function PlaceList({
  report,
  search,
  header,
}: {
  report: ReadReport;
  search: string;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const placeName = usePlaceName();
  const rows = report.regions.flatMap((region) => {
    const places = region.places
      .map((place) => ({ ...place, name: placeName(place) }))
      .filter(({ name }) => matchesSearch(search, name, region.name));
    return places.length > 0 ? [{ ...region, id: `region ${region.name}` }, ...places] : [];
  });
  return (
    <>
      <RecordList
        layout="rows"
        topWith={search}
        header={header}
        query={{ data: rows, error: null, refetch: askReportAgain }}
        empty={{ icon: IconMapPin, title: t(search ? 'common.noMatches' : 'reports.empty.places') }}
        renderRow={(row) =>
          'places' in row ? <RegionRow region={row} /> : <PlaceRow place={row} report={report} />
        }
      />
      <ListCount shown={rows.filter((row) => 'region' in row).length} total={placesOf(report).length} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  region: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.surface },
  place: { backgroundColor: colors.card },
}));
