import type { AuditEntry } from '@domain/people/audit';

import type { Context } from './context';
import { stamp, type Writer } from './documents';

type Facts = Pick<AuditEntry, 'action' | 'actorId'> & Partial<Pick<AuditEntry, 'subjectId' | 'detail'>>;

/** Records an action in the same commit as the action itself. */
export function audit(ctx: Context, writer: Writer, facts: Facts): void {
  writer.set(ctx.db.collection('auditLog').doc(), {
    subjectId: null,
    detail: '',
    ...facts,
    createdAt: stamp(ctx.now()),
  });
}
