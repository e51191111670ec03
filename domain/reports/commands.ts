import { z } from 'zod';

import { command } from '../common/command';
import { id, line, locale, millis } from '../common/fields';
import { NAME_MAX } from '../people/user';
import type { OverviewRow } from './overview';
import type { Progress } from './progress';
import { READER_GROUPS, type Reader } from './reader';
import type { ReadReport } from './report';

/** For one post: to everyone, and again to each place. */
export const REMINDERS_PER_DAY = 3;

function isTimeZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
}

const onePost = z.object({ postId: id });

/** A moment that has not passed yet means now. */
const moment = onePost.extend({ asOf: millis.nullable().default(null) });
export type Moment = z.infer<typeof moment>;

/** The last row of a page. */
const cursor = z.object({ id, placeId: id, confirmedAt: millis });

const readerQuery = moment.extend({
  group: z.enum(READER_GROUPS),
  placeId: id.optional(),
  /** Finds people by name in every group. */
  search: line(0, NAME_MAX).default(''),
  after: cursor.nullable().default(null),
});
export type ReaderQuery = z.infer<typeof readerQuery>;

export interface ReaderPage {
  rows: Reader[];
  next: ReaderQuery['after'];
}

export const EXPORT_FORMATS = ['csv', 'page'] as const;

const exportOrder = moment.extend({
  format: z.enum(EXPORT_FORMATS),
  locale,
  timeZone: z.string().max(64).refine(isTimeZone),
});
export type ExportOrder = z.infer<typeof exportOrder>;

export const reportsCommands = {
  'reports.progress': command('editor', onePost).returns<Progress>(),
  'reports.read': command('editor', moment).returns<ReadReport>(),
  'reports.readers': command('editor', readerQuery).returns<ReaderPage>(),
  'reports.remind': command('editor', onePost.extend({ placeId: id.optional() })).returns<{
    people: number;
  }>(),
  'reports.export': command('editor', exportOrder).returns<{ name: string; type: string; content: string }>(),
  'reports.overview': command('editor', z.object({ offset: z.int().min(0).default(0) })).returns<{
    rows: OverviewRow[];
    total: number;
    next: number | null;
  }>(),
  /** The posts that people at one place have yet to confirm. */
  'reports.backlog': command('editor', z.object({ placeId: id })).returns<
    { postId: string; title: string; outstanding: number }[]
  >(),
};

export type ReportsRefusal = 'noReport' | 'archived' | 'nobodyOutstanding' | 'tooLarge';
