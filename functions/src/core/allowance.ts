import { z } from 'zod';

import { instant, MINUTE } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';

import type { Area, Context } from './context';
import { deletePage, parseDoc, stamp } from './documents';

const usage = z.object({ used: z.number(), resetsAt: instant });

/** A cap on something that costs money or attention, such as mails or uploaded bytes. */
export interface Allowance {
  name: string;
  most: number;
  per: number;
}

/** Counts `amount` against the allowance of one person or record, and refuses once it is used up. */
export function spend(ctx: Context, allowance: Allowance, subjectId: string, amount = 1): Promise<void> {
  const ref = ctx.db.collection('allowances').doc(`${allowance.name}_${subjectId}`);
  return ctx.db.runTransaction(async (tx) => {
    const stored = parseDoc(usage, await tx.get(ref));
    const now = ctx.now();
    const { used, resetsAt } =
      stored && stored.resetsAt > now ? stored : { used: 0, resetsAt: now + allowance.per };
    if (used + amount > allowance.most) {
      throw new Refusal('common.refusals.tooOften', { minutes: Math.ceil((resetsAt - now) / MINUTE) });
    }
    tx.set(ref, { subjectId, used: used + amount, resetsAt: stamp(resetsAt) });
  });
}

export const allowancesArea: Area = {
  sweeps: [(ctx) => deletePage(ctx.db.collection('allowances').where('resetsAt', '<=', stamp(ctx.now())))],
  erase: (ctx, userId) => deletePage(ctx.db.collection('allowances').where('subjectId', '==', userId)),
};
