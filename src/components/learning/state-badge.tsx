import { useTranslation } from 'react-i18next';

import type { CourseState } from '@domain/learning/standing';

import { Badge } from '../ui/badge';

const colors = { notStarted: 'grey', underWay: 'blue', complete: 'green', passed: 'green' } as const;

export function StateBadge({ state }: { state: CourseState }) {
  const { t } = useTranslation();
  return <Badge label={t(`learning.states.${state}`)} color={colors[state]} />;
}
