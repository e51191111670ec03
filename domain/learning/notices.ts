import type { Notice } from '../notifications/notice';

export const learningNotices = {
  'learning.published': {
    toggle: 'learning',
    en: ({ subject }) => ({ title: 'New course', body: subject }),
    de: ({ subject }) => ({ title: 'Neuer Kurs', body: subject }),
  },
  'learning.updated': {
    toggle: 'learning',
    en: ({ subject }) => ({ title: 'Course updated', body: subject }),
    de: ({ subject }) => ({ title: 'Kurs aktualisiert', body: subject }),
  },
} satisfies Record<string, Notice>;
