import { useState } from 'react';

import { outstandingOf } from '@domain/reports/progress';
import type { ReaderGroup } from '@domain/reports/reader';
import { progressAt, type ReadReport } from '@domain/reports/report';

import { useReaderGroups } from '@/hooks/reports/use-readers';

import { Segments } from '../ui/segments';
import { ProgressCard } from './progress-card';
import { ReaderList } from './reader-list';
import { ReportLayout } from './report-layout';

export function PlaceBody({
  report,
  placeId,
  stale,
}: {
  report: ReadReport;
  placeId: string;
  stale: boolean;
}) {
  const progress = progressAt(report, placeId);
  const groups = useReaderGroups(report);
  const [group, setGroup] = useState<ReaderGroup>(outstandingOf(progress) > 0 ? 'outstanding' : 'confirmed');
  return (
    <ReportLayout
      stacked
      summary={<ProgressCard report={report} progress={progress} stale={stale} />}
      controls={<Segments options={groups} value={group} onChange={setGroup} />}
    >
      {(header) => <ReaderList key={group} report={report} group={group} placeId={placeId} header={header} />}
    </ReportLayout>
  );
}
