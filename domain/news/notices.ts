import type { Notice } from '../notifications/notice';

const titled = (english: string, german: string): Notice => ({
  toggle: 'news',
  en: ({ subject }) => ({ title: english, body: subject }),
  de: ({ subject }) => ({ title: german, body: subject }),
});

export const newsNotices = {
  'news.published': titled('News', 'Neuer Beitrag'),
  'news.required': titled('Please read and confirm', 'Bitte lesen und bestätigen'),
  'news.corrected': titled('Updated: please confirm', 'Aktualisiert: bitte bestätigen'),
  'news.reminder': titled('Reminder: please confirm', 'Erinnerung: bitte bestätigen'),
} satisfies Record<string, Notice>;
