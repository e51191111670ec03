import type { Transaction } from 'firebase-admin/firestore';

import { emptyCurve, extendCurve } from '@domain/reports/curve';
import type { Figures } from '@domain/reports/figures';
import { sumByPlace } from '@domain/reports/progress';

import type { Context } from '../core/context';
import { stamp } from '../core/documents';
import { count, countProgress, newestConfirmed, readersIn, readsOf } from './records';

async function countCurve(ctx: Context, tx: Transaction, postId: string, askedAt: number) {
  const all = newestConfirmed(readsOf(ctx, postId));
  const latest = readersIn((await tx.get(all.limit(1))).docs, null)[0]?.confirmation?.at;
  const {
    from,
    step,
    counts: steps,
  } = extendCurve(emptyCurve(askedAt), latest === undefined ? [] : [latest]);
  const counts = await Promise.all(
    steps.map((_, index) => {
      const [start, end] = [index > 0 ? from + index * step : 0, from + (index + 1) * step];
      return count(all.where('confirmedAt', '>=', stamp(start)).where('confirmedAt', '<', stamp(end)), tx);
    }),
  );
  return { curve: { from, step, counts }, latest: latest ?? 0 };
}

/** The figures with these places, and the curve, counted afresh. */
export async function recount(
  ctx: Context,
  tx: Transaction,
  postId: string,
  before: Figures,
  placeIds: string[],
): Promise<Figures> {
  const countPlace = async (id: string) => [id, await countProgress(readsOf(ctx, postId, id), tx)] as const;
  const [overTime, counted] = await Promise.all([
    countCurve(ctx, tx, postId, before.curve.from),
    Promise.all(placeIds.map(countPlace)),
  ]);
  return {
    ...overTime,
    places: sumByPlace(Object.entries({ ...before.places, ...Object.fromEntries(counted) })),
  };
}
