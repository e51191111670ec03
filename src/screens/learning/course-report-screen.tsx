import IconDownload from '@tabler/icons-react-native/IconDownload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_REFRESH, statesOf } from '@domain/learning/report';
import type { CourseState } from '@domain/learning/standing';
import { NO_PLACE } from '@domain/reports/progress';

import { ReportOverview } from '@/components/learning/report/report-overview';
import { LocationsTable, PeopleTable } from '@/components/learning/report/report-tables';
import { FilterBar } from '@/components/templates/filter-bar';
import { ListScreen } from '@/components/templates/list-screen';
import { Loaded } from '@/components/templates/loaded';
import { IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { SearchBox } from '@/components/ui/text-box';
import type { RouteProps } from '@/constants/routes';
import { useAsked } from '@/hooks/data/use-asked';
import { useLocationName, useLocations } from '@/hooks/people/use-locations';
import { useSettled } from '@/hooks/ui/use-settled';
import { queryClient } from '@/lib/query-client';
import { exportReport } from '@/services/learning/export-report';

const VIEWS = ['overview', 'locations', 'people'] as const;

export function CourseReportScreen({ route }: RouteProps<'CourseReport'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const summary = useAsked('learning.summary', { courseId }, REPORT_REFRESH);
  const locations = [...(useLocations().data ?? []), { id: NO_PLACE, name: t('learning.report.noLocation') }];
  const locationName = useLocationName();
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const [filters, setFilters] = useState<{ state?: CourseState; locationId?: string }>({});
  const [typed, setTyped] = useState({ locations: '', people: '' });
  const search = useSettled(typed);
  const title = summary.data?.title;
  const states = summary.data ? statesOf(summary.data) : [];

  const searchBox = (of: keyof typeof typed) => ({
    label: t(`learning.report.search.${of}`),
    value: typed[of],
    onChangeText: (text: string) => setTyped({ ...typed, [of]: text }),
  });
  const toolbar = (
    <>
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`learning.report.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'locations' && <SearchBox {...searchBox('locations')} />}
      {view === 'people' && (
        <FilterBar
          search={searchBox('people')}
          values={filters}
          onChange={setFilters}
          filters={{
            state: {
              label: t('learning.report.columns.state'),
              options: states.map((value) => ({ value, label: t(`learning.states.${value}`) })),
            },
            locationId: {
              label: t('learning.report.columns.location'),
              options: locations.map(({ id, name }) => ({ value: id, label: name })),
            },
          }}
        />
      )}
    </>
  );

  function showPeople(which: typeof filters) {
    setFilters(which);
    setTyped({ ...typed, people: '' });
    setView('people');
  }

  return (
    <ListScreen
      title={t('learning.report.title')}
      subtitle={title}
      width="table"
      toolbar={toolbar}
      refreshes={{ refetch: () => queryClient.invalidateQueries({ queryKey: ['asked'] }) }}
      actions={
        title !== undefined && (
          <IconButton
            icon={IconDownload}
            label={t('learning.report.export')}
            onPress={() => exportReport(courseId, title, locationName)}
          />
        )
      }
    >
      <Loaded query={summary} shape="record">
        {(data) => (
          <>
            {view === 'overview' && (
              <ReportOverview
                courseId={courseId}
                summary={data}
                onUnstarted={() => showPeople({ state: 'notStarted' })}
              />
            )}
            {view === 'locations' && (
              <LocationsTable
                courseId={courseId}
                search={search.locations}
                states={states}
                onOpen={(locationId) => showPeople({ locationId })}
              />
            )}
            {view === 'people' && <PeopleTable courseId={courseId} search={search.people} {...filters} />}
          </>
        )}
      </Loaded>
    </ListScreen>
  );
}
