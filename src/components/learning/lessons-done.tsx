import { useTranslation } from 'react-i18next';

import { Tally } from './tally';

export function LessonsDone({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  return <Tally share={done / total} label={t('learning.lessonsDone', { done, count: total })} />;
}
