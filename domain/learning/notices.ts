import type { Notice } from '../notifications/notice';

export const learningNotices = {} satisfies Record<string, Notice>;
