import { chatNotices } from '../chat/notices';
import { learningNotices } from '../learning/notices';
import { newsNotices } from '../news/notices';
import { privacyNotices } from '../privacy/notices';
import { ticketsNotices } from '../tickets/notices';
import type { Notice } from './notice';

const serverNotices = {
  'server.stuck': {
    toggle: null,
    en: ({ subject }) => ({
      title: 'A background task keeps failing',
      body: `Ask your IT team to look for “${subject}” in the server log.`,
    }),
    de: ({ subject }) => ({
      title: 'Eine Hintergrundaufgabe schlägt fehl',
      body: `Bitten Sie Ihre IT, im Serverprotokoll nach „${subject}“ zu suchen.`,
    }),
  },
} satisfies Record<string, Notice>;

const all = {
  ...serverNotices,
  ...chatNotices,
  ...learningNotices,
  ...newsNotices,
  ...privacyNotices,
  ...ticketsNotices,
};

export type NoticeKind = keyof typeof all;

export const notices: Record<NoticeKind, Notice> = all;
