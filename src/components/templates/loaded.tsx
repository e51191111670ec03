import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from '@/constants/tokens';
import type { Loading } from '@/hooks/data/use-live';
import { useSettled } from '@/hooks/ui/use-settled';
import { describeError } from '@/lib/errors';
import { useOnline } from '@/stores/connection';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Skeleton, type SkeletonShape } from './skeleton';

const SLOW_AFTER = 8000;

export function Failed({ error, retry }: { error: unknown; retry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IconAlertTriangle}
      accent="danger"
      title={t('common.failed')}
      message={describeError(error)}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}

interface Shaped {
  /** What the data will look like. Without it, a spinner turns. */
  shape?: SkeletonShape;
}

/** Offers a retry once it has waited for long. */
function Waiting({ retry, shape }: Shaped & { retry: () => unknown }) {
  const { t } = useTranslation();
  const slow = useSettled(true, SLOW_AFTER, false);
  if (shape && !slow) return <Skeleton shape={shape} />;
  return (
    <Stack align="center" justify="center" style={{ flexGrow: 1, padding: space.lg }}>
      <Spinner large />
      {slow && (
        <>
          <Text kind="small" ink="muted" center>
            {t('common.slow')}
          </Text>
          <Button kind="secondary" label={t('common.retry')} onPress={() => void retry()} />
        </>
      )}
    </Stack>
  );
}

export function Unavailable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IconEyeOff}
      accent="warning"
      title={t('common.unavailable.title')}
      message={t('common.unavailable.message')}
    />
  );
}

/** What stands in for data that is not there yet: offline, failed or loading. */
export function Pending({ query, shape }: Shaped & { query: Omit<Loading<unknown>, 'data'> }) {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <EmptyState
        icon={IconCloudOff}
        accent="warning"
        title={t('common.notOffline.title')}
        message={t('common.notOffline.message')}
      />
    );
  }
  return query.error ? (
    <Failed error={query.error} retry={query.refetch} />
  ) : (
    <Waiting retry={query.refetch} shape={shape} />
  );
}

/** Shows a request's data once there is any. Null means that the record is gone, or not this person's to see. */
export function Loaded<T>({
  query,
  shape,
  children,
}: Shaped & {
  query: Loading<T | null>;
  children: (data: T) => ReactNode;
}) {
  if (query.data === undefined) return <Pending query={query} shape={shape} />;
  return query.data === null ? <Unavailable /> : children(query.data);
}
