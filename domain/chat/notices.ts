import type { Notice } from '../notifications/notice';

export const chatNotices = {} satisfies Record<string, Notice>;
