import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useTranslation } from 'react-i18next';

import { isLive, type ReadReport } from '@domain/reports/report';

import { formatDate, formatDateTime } from '@/lib/format';
import { useOnline } from '@/stores/connection';

import { Badge } from '../ui/badge';
import { Row } from '../ui/stack';

/** Which moment the figures show. `stale`: the last refresh failed, so they must not pass for live. */
export function ReportBadges({ report, stale }: { report: ReadReport; stale: boolean }) {
  const { t } = useTranslation();
  const current = useOnline() && !stale;
  const { asOf, at, archived, confirmBy, overdue } = report;
  return (
    <Row wrap gap="xs">
      {isLive(report) && current && <Badge color="green" label={t('reports.live')} />}
      {(asOf !== null || !current) && (
        <Badge
          color="blue"
          icon={IconHistory}
          label={t('reports.asOf.shown', { time: formatDateTime(at) })}
        />
      )}
      {archived && <Badge color="grey" label={t('reports.archived')} />}
      {confirmBy !== null && (
        <Badge
          color={overdue ? 'red' : confirmBy > at && !archived ? 'amber' : 'grey'}
          label={t(overdue ? 'reports.wasDue' : 'reports.confirmBy', { date: formatDate(confirmBy) })}
        />
      )}
    </Row>
  );
}
