import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import i18next, { t } from 'i18next';

import { MINUTE } from '@domain/common/fields';

const options = () => ({ locale: i18next.language === 'de' ? de : enGB });

/** 7 Jan 2027 */
export const formatDate = (time: number) => format(time, 'PP', options());

/** Thursday, 7 January 2027 */
export const formatLongDate = (time: number) => format(time, 'PPPP', options());

/** 14:05 */
export const formatTime = (time: number) => format(time, 'p', options());

/** 7 Jan 2027, 14:05 */
export const formatDateTime = (time: number) => `${formatDate(time)}, ${formatTime(time)}`;

/** Today, Yesterday, or the date. */
export function formatDay(time: number): string {
  const daysAgo = differenceInCalendarDays(Date.now(), time);
  return [t('common.today'), t('common.yesterday')][daysAgo] ?? formatDate(time);
}

/** 5 minutes ago; the date once it is more than a week. */
export function formatAgo(time: number): string {
  const now = Date.now();
  if (Math.abs(now - time) < MINUTE) return t('common.justNow');
  if (time > now || differenceInCalendarDays(now, time) > 7) return formatDate(time);
  return formatDistanceStrict(time, now, { ...options(), addSuffix: true, roundingMethod: 'floor' });
}

export const formatNumber = (value: number) => value.toLocaleString(i18next.language);
