import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reader, ReaderGroup } from '@domain/reports/reader';
import { groupSize, placesOf, type ReadReport } from '@domain/reports/report';

import { space } from '@/constants/tokens';
import { useReaders } from '@/hooks/reports/use-readers';
import { usePlaceName } from '@/hooks/reports/use-report';
import { useSettled } from '@/hooks/ui/use-settled';
import { formatDateTime } from '@/lib/format';
import { useTheme } from '@/lib/theme';

import { RecordList } from '../templates/record-list';
import { Avatar } from '../ui/avatar';
import { Badge } from '../ui/badge';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { ListCount } from './list-count';

const TYPING_PAUSE = 300;

const stateColors = {
  outstanding: 'amber',
  overdue: 'red',
  confirmed: 'green',
  released: 'grey',
  invited: 'blue',
} as const;

function ReaderRow({ reader, place, overdue }: { reader: Reader; place?: string; overdue: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, history, request, remindedAt } = reader;
  const open = reader.state === 'outstanding';
  const state = open && overdue ? 'overdue' : reader.state;
  const notes = [
    ...history.map(({ revision, at }) =>
      t('reports.reader.confirmed', { revision, time: formatDateTime(at) }),
    ),
    open &&
      request &&
      t('reports.reader.asked', { revision: request.revision, time: formatDateTime(request.from) }),
    open && remindedAt && t('reports.reader.reminded', { time: formatDateTime(remindedAt) }),
    request?.to && t('reports.reader.released', { time: formatDateTime(request.to) }),
  ].filter(Boolean);
  return (
    <Row
      testID="reader"
      tabIndex={0}
      gap="snug"
      align="flex-start"
      style={{ paddingHorizontal: space.md, paddingVertical: space.snug, backgroundColor: colors.card }}
    >
      <Avatar name={name ?? ''} size={36} />
      <Stack gap="xxs" grow>
        <Row align="flex-start">
          <Stack gap="none" grow>
            <Text kind="strong">{name ?? t('common.formerUser')}</Text>
            {!!place && (
              <Text kind="small" ink="muted">
                {place}
              </Text>
            )}
          </Stack>
          <Badge color={stateColors[state]} label={t(`reports.states.${state}`)} />
        </Row>
        {notes.length > 0 && (
          <Text kind="caption" ink="muted">
            {notes.join('\n')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

interface Props {
  report: ReadReport;
  group: ReaderGroup;
  /** Without one, the people of every place. */
  placeId?: string;
  search?: string;
  header: ReactNode;
}

export function ReaderList({ report, group, placeId, search = '', header }: Props) {
  const { t } = useTranslation();
  const placeName = usePlaceName();
  const sought = useSettled(search.trim(), TYPING_PAUSE);
  const readers = useReaders(report, { group, placeId, search: sought });
  const places = new Map(placesOf(report).map((place) => [place.id, place]));
  const shown = readers.data?.length ?? 0;
  return (
    <>
      <RecordList
        layout="rows"
        topWith={sought}
        header={header}
        query={readers}
        empty={{ icon: IconUsers, title: t(sought ? 'common.noMatches' : `reports.empty.${group}`) }}
        renderRow={(reader) => (
          <ReaderRow
            reader={reader}
            overdue={report.overdue}
            place={placeId ? undefined : placeName(places.get(reader.placeId) ?? { id: reader.placeId })}
          />
        )}
      />
      <ListCount
        shown={shown}
        total={!readers.hasMore ? shown : sought ? undefined : groupSize(report, group, placeId)}
      />
    </>
  );
}
