import { randomUUID } from 'node:crypto';

import type { Query } from 'firebase-admin/firestore';

import { DAY } from '@domain/common/fields';
import { chunked } from '@domain/common/lists';
import type { User } from '@domain/people/user';
import { applyMove, canBeAssigned, hasClosed, REOPEN_DAYS, UNRESOLVED } from '@domain/tickets/moves';
import { ticket } from '@domain/tickets/ticket';

import type { Context } from '../core/context';
import { PAGE, parseDocs, stamp, won } from '../core/documents';
import { tickets, writeMove } from './records';

/** With four statuses, this stays within a query's 30 combinations. */
const PEOPLE_A_QUERY = 7;

/** Closes those of a query's tickets whose time is up and unassigns the rest, which takes them out of the query. */
async function tidy(ctx: Context, query: Query): Promise<void> {
  const { docs } = await query.limit(PAGE / 2).get();
  const now = ctx.now();
  const batch = ctx.db.batch();
  let moved = 0;
  for (const snapshot of docs) {
    const [before] = parseDocs(ticket, [snapshot]);
    if (!before) continue;
    const move = hasClosed(before, now) ? 'close' : 'unassign';
    const after = applyMove(before, { move, parties: ['system'], now });
    if (!after) continue;
    writeMove(ctx, batch, snapshot, { move, after, eventId: randomUUID(), authorId: null, at: now });
    moved++;
  }
  if (moved === 0) return;
  await won(batch.commit());
  await tidy(ctx, query);
}

export const closeResolved = (ctx: Context) =>
  tidy(
    ctx,
    tickets(ctx)
      .where('status', '==', 'resolved')
      .where('resolvedAt', '<=', stamp(ctx.now() - REOPEN_DAYS * DAY)),
  );

/** Gives the tickets of those who are no longer active agents back to the queue. */
export async function unassignLeavers(ctx: Context, people: User[]): Promise<void> {
  const leavers = people.filter((person) => person.activatedAt !== null && !canBeAssigned(person));
  const notClosed = tickets(ctx).where('status', 'in', [...UNRESOLVED, 'resolved']);
  for (const some of chunked(leavers, PEOPLE_A_QUERY)) {
    const ids = some.map(({ id }) => id);
    await tidy(ctx, notClosed.where('assigneeId', 'in', ids));
  }
}
