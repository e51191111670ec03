import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  unread: 'Mitteilungen, {{unread}} ungelesen',
  new: 'Neu',
  markAll: 'Alle als gelesen markieren',
  empty: {
    title: 'Keine Mitteilungen',
    message: 'Was für Sie neu ist, erscheint hier.',
  },
};
