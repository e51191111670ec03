import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconVersions from '@tabler/icons-react-native/IconVersions';
import { useTranslation } from 'react-i18next';

import { outstandingOf } from '@domain/reports/progress';
import { placesOf, type ReadReport } from '@domain/reports/report';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Figures } from '../ui/figures';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ProgressCard } from './progress-card';

const SILENT_NAMED = 5;

export type ReportSheet = 'moment' | 'wordings';

interface Props {
  report: ReadReport;
  stale: boolean;
  onOpen: (sheet: ReportSheet) => void;
}

export function SummaryCard({ report, stale, onOpen }: Props) {
  const { t } = useTranslation();
  const { confirmed, invited, overdue, wordings } = report;
  const locations = placesOf(report).filter(({ name }) => name);
  const complete = locations.filter((place) => outstandingOf(place) === 0);
  const silent = locations.filter((place) => place.confirmed === 0).map(({ name }) => name);

  return (
    <ProgressCard report={report} progress={report} stale={stale}>
      <Figures
        items={[
          {
            label: t(overdue ? 'reports.states.overdue' : 'reports.states.outstanding'),
            value: outstandingOf(report),
            ink: overdue ? 'danger' : 'text',
          },
          locations.length === 0
            ? { label: t('reports.states.confirmed'), value: confirmed }
            : {
                label: t('reports.locationsComplete'),
                value: t('reports.someOf', { done: complete.length, all: locations.length }),
              },
        ]}
      />
      {wordings.length === 0 && <Callout message={t('reports.notYetPublished')} />}
      {confirmed > 0 && silent.length > 0 && (
        <Callout
          accent="warning"
          message={t(silent.length > SILENT_NAMED ? 'reports.silentAndMore' : 'reports.silent', {
            names: silent.slice(0, SILENT_NAMED).join(', '),
            more: silent.length - SILENT_NAMED,
          })}
        />
      )}
      {invited > 0 && (
        <Text kind="small" ink="muted">
          {t('reports.invited', { count: invited })}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon={IconCalendarTime}
          label={t('reports.asOf.open')}
          onPress={() => onOpen('moment')}
        />
        {wordings.length > 0 && (
          <Button
            grow
            kind="secondary"
            icon={IconVersions}
            label={t('reports.wordings.title')}
            onPress={() => onOpen('wordings')}
          />
        )}
      </Row>
    </ProgressCard>
  );
}
