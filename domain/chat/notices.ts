import type { Notice } from '../notifications/notice';

export const chatNotices = {
  'chat.direct': {
    toggle: 'chat',
    en: ({ actor }) => ({ title: actor, body: 'Sent you a message' }),
    de: ({ actor }) => ({ title: actor, body: 'Hat Ihnen geschrieben' }),
  },
  'chat.group': {
    toggle: 'chat',
    en: ({ subject, actor }) => ({ title: subject, body: `${actor} wrote in this group` }),
    de: ({ subject, actor }) => ({ title: subject, body: `${actor} hat in dieser Gruppe geschrieben` }),
  },
} satisfies Record<string, Notice>;
