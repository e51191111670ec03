import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import type { CommandInput } from '@domain/commands';
import type { LearnerCursor } from '@domain/learning/commands';
import { REPORT_REFRESH, type LocationRow } from '@domain/learning/report';
import { COURSE_STATES } from '@domain/learning/standing';

import { callCommand } from '@/api-client/commands';
import { useAskedPages } from '@/hooks/data/use-asked-pages';
import { useLocationName } from '@/hooks/people/use-locations';
import { formatDate, formatNumber } from '@/lib/format';

import { RecordTable } from '../../templates/record-table';
import { Text } from '../../ui/text';
import { StateBadge } from '../state-badge';
import { Finished } from './report-overview';

export function LocationsTable({
  onOpen,
  ...filter
}: CommandInput<'learning.byLocation'> & { onOpen: (locationId: string) => void }) {
  const { t } = useTranslation();
  const rows = useAskedPages(
    ['learning.byLocation', filter],
    (after?: number) => callCommand('learning.byLocation', { ...filter, after }),
    { every: REPORT_REFRESH },
  );
  return (
    <RecordTable
      query={rows}
      onOpen={({ id }) => onOpen(id)}
      empty={{ icon: IconMapPin, title: t('common.noMatches') }}
      columns={[
        {
          title: t('learning.report.columns.location'),
          flex: 2,
          cell: ({ name }) => <Text kind="strong">{name || t('learning.report.noLocation')}</Text>,
        },
        ...COURSE_STATES.map((state) => ({
          title: t(`learning.states.${state}`),
          roomy: true,
          cell: ({ counts }: LocationRow) => formatNumber(counts[state]),
        })),
        {
          title: t('learning.report.columns.progress'),
          flex: 2,
          cell: ({ counts }) => <Finished counts={counts} />,
        },
      ]}
    />
  );
}

export function PeopleTable(filter: CommandInput<'learning.byPerson'>) {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const rows = useAskedPages(
    ['learning.byPerson', filter],
    (after?: LearnerCursor) => callCommand('learning.byPerson', { ...filter, after }),
    { every: REPORT_REFRESH },
  );
  return (
    <RecordTable
      query={rows}
      empty={{ icon: IconUsers, title: t('common.noMatches') }}
      columns={[
        {
          title: t('learning.report.columns.name'),
          flex: 2,
          cell: ({ name, locationId }) => (
            <>
              <Text kind="strong">{name}</Text>
              <Text kind="caption" ink="muted">
                {locationName(locationId) || t('learning.report.noLocation')}
              </Text>
            </>
          ),
        },
        {
          title: t('learning.report.columns.state'),
          width: 120,
          cell: ({ state }) => <StateBadge state={state} />,
        },
        {
          title: t('learning.lessons'),
          roomy: true,
          cell: ({ lessonsDone, lessons }) => t('common.shownOf', { shown: lessonsDone, total: lessons }),
        },
        {
          title: t('learning.bestScore'),
          roomy: true,
          cell: ({ bestScore }) => (bestScore === null ? '–' : t('learning.percent', { value: bestScore })),
        },
        {
          title: t('learning.lastAttempt'),
          roomy: true,
          cell: ({ lastAttemptAt }) => (lastAttemptAt ? formatDate(lastAttemptAt) : '–'),
        },
      ]}
    />
  );
}
