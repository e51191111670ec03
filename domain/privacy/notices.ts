import type { Notice } from '../notifications/notice';

export const privacyNotices = {} satisfies Record<string, Notice>;
