import { MB } from '@domain/files/scope';

import { formatNumber } from './format';

/** 340 kB, or 2.4 MB */
export const formatFileSize = (bytes: number) =>
  bytes < MB
    ? `${formatNumber(Math.ceil(bytes / 1024))} kB`
    : `${formatNumber(Math.round((bytes / MB) * 10) / 10)} MB`;

/** 3:05 */
export const formatPlayTime = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
