import { sameSet } from '@domain/common/lists';
import type { User } from '@domain/people/user';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import type { Writer } from '../core/documents';

export const auditInvite = (ctx: Context, writer: Writer, actorId: string | null, person: User) =>
  audit(ctx, writer, { action: 'invited', actorId, subjectId: person.id, detail: person.roles.join() });

/** Records a change of roles and a move, where there is one. */
export function auditChanges(
  ctx: Context,
  writer: Writer,
  actorId: string,
  { before, after, locationName = '' }: { before: User; after: User; locationName?: string },
): void {
  const who = { actorId, subjectId: after.id };
  if (!sameSet(before.roles, after.roles))
    audit(ctx, writer, { ...who, action: 'changedRoles', detail: after.roles.join() });
  if (before.locationId !== after.locationId)
    audit(ctx, writer, { ...who, action: 'changedLocation', detail: locationName });
}
