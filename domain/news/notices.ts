import type { Notice } from '../notifications/notice';

export const newsNotices = {
  'news.published': {
    toggle: 'news',
    en: ({ subject }) => ({ title: 'News', body: subject }),
    de: ({ subject }) => ({ title: 'Neuigkeit', body: subject }),
  },
} satisfies Record<string, Notice>;
