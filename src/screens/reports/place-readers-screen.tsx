import { outstandingOf } from '@domain/reports/progress';
import { isLive, placesOf, progressAt } from '@domain/reports/report';

import { PlaceBody } from '@/components/reports/place-body';
import { RemindButton } from '@/components/reports/remind-button';
import { ReportScreen } from '@/components/reports/report-screen';
import { Loaded } from '@/components/templates/loaded';
import type { RouteProps } from '@/constants/routes';
import { usePlaceName, useReport } from '@/hooks/reports/use-report';

export function PlaceReadersScreen({ route: { params } }: RouteProps<'PlaceReaders'>) {
  const { postId, placeId } = params;
  const placeName = usePlaceName();
  const query = useReport(params);
  const report = query.data;
  const remindable = report && isLive(report) ? outstandingOf(progressAt(report, placeId)) : 0;
  return (
    <ReportScreen
      title={placeName((report && placesOf(report).find(({ id }) => id === placeId)) ?? { id: placeId })}
      subtitle={report?.title}
      main={remindable > 0 && <RemindButton postId={postId} placeId={placeId} count={remindable} />}
    >
      <Loaded query={query} shape="record">
        {(loaded) => <PlaceBody report={loaded} placeId={placeId} stale={query.isError} />}
      </Loaded>
    </ReportScreen>
  );
}
