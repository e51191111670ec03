import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { directoryEntry } from '@domain/people/user';
import { ticketSearchKeys } from '@domain/tickets/search';
import { ticket } from '@domain/tickets/ticket';

import type { Context } from '../core/context';
import { parseDoc, parseDocs, readMany, won } from '../core/documents';
import { tickets, writeChange } from './records';

const AT_ONCE = 200;
const LONGEST_PAUSE = 500;

const counter = z.object({ last: z.number() });

/** One instance handles many events at once. They take turns, so that only instances race each other. */
const lastTurn = new WeakMap<Context, Promise<void>>();

/** Resolves to whether another look is needed. */
async function numberSome(ctx: Context): Promise<boolean> {
  const { docs } = await tickets(ctx).where('pending', '==', true).orderBy('createdAt').limit(AT_ONCE).get();
  const waiting = parseDocs(ticket, docs);
  if (waiting.length === 0) return false;

  const [count, creators] = await Promise.all([
    ctx.db.doc('counters/tickets').get(),
    readMany(ctx.db, 'directory', directoryEntry, [...new Set(waiting.map(({ creatorId }) => creatorId))]),
  ]);
  const last = parseDoc(counter, count)?.last ?? 0;
  const batch = ctx.db.batch();
  const raised = { last: last + waiting.length };
  if (count.exists) batch.update(count.ref, raised, { lastUpdateTime: count.updateTime });
  else batch.create(count.ref, raised);
  for (const [index, { id, subject, creatorId, createdAt, status, assigneeId }] of waiting.entries()) {
    const number = last + index + 1;
    const locationId = creators.find((creator) => creator.id === creatorId)?.locationId ?? null;
    batch.update(
      tickets(ctx).doc(id),
      {
        pending: false,
        number,
        status,
        assigneeId,
        locationId,
        searchKeys: ticketSearchKeys(number, subject),
      },
      { lastUpdateTime: docs.find((snapshot) => snapshot.id === id)?.updateTime },
    );
    const event = { eventId: randomUUID(), authorId: creatorId, at: createdAt };
    writeChange(ctx, batch, id, { move: 'raise', assigneeId: null }, event);
  }

  if (await won(batch.commit())) return docs.length === AT_ONCE;
  await sleep(Math.random() * LONGEST_PAUSE);
  return true;
}

/**
 * Numbers every ticket that has no number yet, in one commit with the counter. A transaction for each ticket would
 * mostly abort when many arrive at once; here whoever wins does the work of all.
 */
export function numberTickets(ctx: Context): Promise<void> {
  const run = async () => {
    while (await numberSome(ctx));
  };
  const turn = lastTurn.get(ctx)?.then(run, run) ?? run();
  lastTurn.set(ctx, turn);
  return turn;
}
