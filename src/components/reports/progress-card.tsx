import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { outstandingOf, type Progress } from '@domain/reports/progress';
import type { ReadReport } from '@domain/reports/report';

import { Card } from '../ui/card';
import { ReportBadges } from './report-badges';
import { ShareBar } from './share-bar';

interface Props {
  report: ReadReport;
  /** Of the whole report, or of one place in it. */
  progress: Progress;
  stale: boolean;
  children?: ReactNode;
}

export function ProgressCard({ report, progress, stale, children }: Props) {
  const { t } = useTranslation();
  const overdue = report.overdue && outstandingOf(progress) > 0;
  return (
    <Card testID="progress">
      <ReportBadges report={{ ...report, overdue }} stale={stale} />
      <ShareBar large done={progress.confirmed} all={progress.asked} label={t('reports.states.confirmed')} />
      {children}
    </Card>
  );
}
