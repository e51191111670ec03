import { useTranslation } from 'react-i18next';

import type { CourseStanding } from '@domain/learning/standing';

import { formatDate } from '@/lib/format';

import { Figures } from '../ui/figures';

/** Best score and last attempt; nothing before the first attempt. */
export function TestFigures({ standing }: { standing: CourseStanding | undefined }) {
  const { t } = useTranslation();
  if (!standing?.lastAttemptAt) return null;
  return (
    <Figures
      items={[
        { label: t('learning.bestScore'), value: t('learning.percent', { value: standing.bestScore }) },
        { label: t('learning.lastAttempt'), value: formatDate(standing.lastAttemptAt) },
      ]}
    />
  );
}
