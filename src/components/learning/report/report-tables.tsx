import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import type { CommandInput } from '@domain/commands';
import type { LearnerCursor } from '@domain/learning/commands';
import { REPORT_REFRESH, type LocationRow } from '@domain/learning/report';
import type { CourseState } from '@domain/learning/standing';

import { callCommand } from '@/api-client/commands';
import { useAskedPages } from '@/hooks/data/use-asked-pages';
import { useLocationName } from '@/hooks/people/use-locations';
import { useLayout } from '@/hooks/ui/use-layout';
import { formatDate, formatNumber } from '@/lib/format';

import { RecordTable } from '../../templates/record-table';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { StateBadge } from '../state-badge';
import { Finished } from './report-overview';

/** Room for the longest word of each heading, in either language. */
const STATE_WIDTHS: Record<CourseState, number> = { notStarted: 88, underWay: 80, complete: 116, passed: 84 };

type LocationsProps = CommandInput<'learning.byLocation'> & {
  states: CourseState[];
  onOpen: (locationId: string) => void;
};

export function LocationsTable({ states, onOpen, ...filter }: LocationsProps) {
  const { t } = useTranslation();
  const { wide } = useLayout();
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
          cell: ({ name, counts }) => (
            <>
              <Text kind="strong">{name || t('learning.report.noLocation')}</Text>
              {!wide && counts.notStarted > 0 && (
                <Text kind="caption" ink="muted">
                  {t('learning.report.unstarted', { people: counts.notStarted })}
                </Text>
              )}
            </>
          ),
        },
        ...(wide ? states : []).map((state) => ({
          title: t(`learning.states.${state}`),
          width: STATE_WIDTHS[state],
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
  const { tablet } = useLayout();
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
          cell: ({ state, lessonsDone, lessons, bestScore }) => (
            <Stack gap="xxs">
              <StateBadge state={state} />
              {!tablet && state !== 'notStarted' && (
                <Text kind="caption" ink="muted">
                  {bestScore === null
                    ? t('learning.report.lessonsOf', { done: lessonsDone, count: lessons })
                    : t('learning.report.scored', { value: bestScore })}
                </Text>
              )}
            </Stack>
          ),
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
