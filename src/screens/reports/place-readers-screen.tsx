import { outstandingOf } from '@domain/reports/progress';
import { isLive, progressAt } from '@domain/reports/report';

import { PlaceBody } from '@/components/reports/place-body';
import { RemindButton } from '@/components/reports/remind-button';
import { Loaded } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';
import type { RouteProps } from '@/constants/routes';
import { usePlaceName, useReport } from '@/hooks/reports/use-report';

export function PlaceReadersScreen({ route: { params } }: RouteProps<'PlaceReaders'>) {
  const { postId, placeId } = params;
  const placeName = usePlaceName();
  const query = useReport(params);
  const report = query.data;
  const remindable = report && isLive(report) ? outstandingOf(progressAt(report, placeId)) : 0;
  return (
    <Screen
      title={placeName({ id: placeId })}
      subtitle={report?.title}
      footer={remindable > 0 && <RemindButton postId={postId} placeId={placeId} count={remindable} />}
    >
      <Loaded query={query}>
        {(loaded) => <PlaceBody report={loaded} placeId={placeId} stale={query.isError} />}
      </Loaded>
    </Screen>
  );
}
