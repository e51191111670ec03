import type { Notice } from '../notifications/notice';

export const ticketsNotices = {} satisfies Record<string, Notice>;
