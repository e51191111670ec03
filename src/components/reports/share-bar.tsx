import { useTranslation } from 'react-i18next';

import type { Share } from '@domain/reports/overview';
import { percentOf } from '@domain/reports/progress';

import { ProgressBar } from '../ui/progress-bar';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** "3/8" and its percentage over a bar. */
export function ShareBar({ done, all, label, large }: Share & { label: string; large?: boolean }) {
  const { t } = useTranslation();
  const percent = percentOf(done, all);
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Text kind={large ? 'display' : 'strong'}>{t('reports.score', { done, all })}</Text>
        <Text kind={large ? 'heading' : 'caption'} ink={percent === 100 ? 'brand' : 'muted'}>
          {t(large ? 'reports.percentConfirmed' : 'reports.percent', { percent })}
        </Text>
      </Row>
      <ProgressBar share={percent / 100} label={label} />
    </Stack>
  );
}
