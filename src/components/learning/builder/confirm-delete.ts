import { t } from 'i18next';

import { confirm } from '@/stores/confirm';

/** Asks before a part of a course goes, such as "Lesson 2". */
export const confirmDelete = (name: string) =>
  confirm({
    title: t('learning.builder.deletePart', { name }),
    action: t('common.delete'),
    destructive: true,
  });
