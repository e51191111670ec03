import { z } from 'zod';

import { DAY, id } from '@domain/common/fields';
import { readId } from '@domain/news/receipt';
import { REMINDERS_PER_DAY } from '@domain/reports/commands';
import { Refusal } from '@domain/refusal';

import { spend } from '../core/allowance';
import type { Context } from '../core/context';
import { PAGE } from '../core/documents';
import { defineJob } from '../core/jobs';
import { remindReaders } from '../news/remind';
import { count, outstanding, readsOf, reportedPost, scan } from './records';

const REMINDERS = { name: 'remindReaders', most: REMINDERS_PER_DAY, per: DAY };

const round = z.object({ postId: id, placeId: id.nullable(), at: z.number(), afterUserId: id.nullable() });

export const reminderRound = defineJob('reports.remind', round, async (ctx, state) => {
  const { postId, placeId, at, afterUserId } = state;
  const userIds = await scan(
    outstanding(readsOf(ctx, postId, placeId ?? undefined)).select('userId'),
    (docs) => docs.map((read) => id.parse(read.get('userId'))),
    { after: afterUserId ? readId(postId, afterUserId) : undefined, enough: PAGE },
  );
  await remindReaders(ctx, postId, userIds, at);
  const last = userIds[PAGE - 1];
  return last ? { ...state, afterUserId: last } : null;
});

export async function remind(ctx: Context, { postId, placeId }: { postId: string; placeId?: string }) {
  if ((await reportedPost(ctx, postId)).status === 'archived') throw new Refusal('reports.refusals.archived');
  const people = await count(outstanding(readsOf(ctx, postId, placeId)));
  if (people === 0) throw new Refusal('reports.refusals.nobodyOutstanding');
  await spend(ctx, REMINDERS, placeId ? `${postId}_${placeId}` : postId);

  const batch = ctx.db.batch();
  reminderRound.enqueue(ctx, batch, { postId, placeId: placeId ?? null, at: ctx.now(), afterUserId: null });
  await batch.commit();
  return { people };
}
