import { chatNotices } from '../chat/notices';
import { learningNotices } from '../learning/notices';
import { newsNotices } from '../news/notices';
import { privacyNotices } from '../privacy/notices';
import { ticketsNotices } from '../tickets/notices';
import type { Notice } from './notice';

const all = { ...chatNotices, ...learningNotices, ...newsNotices, ...privacyNotices, ...ticketsNotices };

export type NoticeKind = keyof typeof all;

export const notices: Record<NoticeKind, Notice> = all;
