import type { Notice } from '../notifications/notice';

export const privacyNotices = {
  // It names nobody: the entry outlives the person, and must not tell who the new "Former user" was.
  'privacy.requested': {
    toggle: null,
    en: () => ({ title: 'Deletion request', body: 'A request is waiting for your decision.' }),
    de: () => ({ title: 'Löschantrag', body: 'Ein Antrag wartet auf Ihre Entscheidung.' }),
  },
} satisfies Record<string, Notice>;
