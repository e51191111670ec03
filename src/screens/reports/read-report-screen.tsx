import { useTranslation } from 'react-i18next';

import { outstandingOf } from '@domain/reports/progress';
import { isLive } from '@domain/reports/report';

import { ExportButton } from '@/components/reports/export-button';
import { RemindButton } from '@/components/reports/remind-button';
import { ReportBody } from '@/components/reports/report-body';
import { ReportScreen } from '@/components/reports/report-screen';
import { Loaded } from '@/components/templates/loaded';
import { Button } from '@/components/ui/button';
import type { RouteProps } from '@/constants/routes';
import { useReport } from '@/hooks/reports/use-report';

export function ReadReportScreen({ route: { params }, navigation }: RouteProps<'ReadReport'>) {
  const { t } = useTranslation();
  const query = useReport(params);
  const report = query.data;
  const showMoment = (asOf: number | null) => navigation.setParams({ asOf: asOf?.toString() });
  const past = report ? report.asOf !== null : !!params.asOf;
  const remindable = report && isLive(report) ? outstandingOf(report) : 0;

  return (
    <ReportScreen
      title={t('reports.title')}
      subtitle={report?.title}
      actions={report && <ExportButton report={report} />}
      main={
        past ? (
          <Button grow label={t('reports.asOf.leave')} onPress={() => showMoment(null)} />
        ) : (
          remindable > 0 && <RemindButton postId={params.postId} count={remindable} />
        )
      }
    >
      <Loaded query={query} shape="record">
        {(loaded) => (
          <ReportBody key={loaded.asOf} report={loaded} stale={query.isError} onMoment={showMoment} />
        )}
      </Loaded>
    </ReportScreen>
  );
}
