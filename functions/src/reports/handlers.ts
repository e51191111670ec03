import type { reportsCommands } from '@domain/reports/commands';

import type { Handlers } from '../core/context';
import { backlog, overview } from './overview';
import { listReaders } from './readers';
import { atOneInstant, countProgress, readsOf } from './records';
import { remind } from './remind';
import { readReport } from './report';

export const reportsHandlers: Handlers<typeof reportsCommands> = {
  'reports.progress': (ctx, { postId }) => atOneInstant(ctx, (tx) => countProgress(readsOf(ctx, postId), tx)),
  'reports.read': readReport,
  'reports.readers': listReaders,
  'reports.remind': remind,
  'reports.export': async (ctx, order, caller) => (await import('./export')).exportReport(ctx, order, caller),
  'reports.overview': overview,
  'reports.backlog': backlog,
};
