import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { User } from '@domain/people/user';
import { placeIdOf } from '@domain/reports/progress';

import type { Context } from '../core/context';

/** For each place, a number that rises whenever someone arrives there or changes status or roles there. */
export const arrivals = z.record(z.string(), z.number());

const arrivalsRef = (ctx: Context) => ctx.db.collection('counters').doc('arrivals');

/** A move changes no post's totals, so this is how a stored tally learns of it. It must run after the news area. */
export async function noteArrivals(ctx: Context, people: User[]): Promise<void> {
  const raised = people
    .filter(({ status }) => status !== 'invited')
    .map(({ locationId }) => [placeIdOf(locationId), FieldValue.increment(1)]);
  if (raised.length > 0) await arrivalsRef(ctx).set({ places: Object.fromEntries(raised) }, { merge: true });
}

export const readArrivals = async (ctx: Context, tx: Transaction) =>
  arrivals.parse((await tx.get(arrivalsRef(ctx))).get('places') ?? {});
