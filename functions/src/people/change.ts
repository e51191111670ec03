import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { sameSet } from '@domain/common/lists';
import { user, type User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { readMany } from '../core/documents';
import { defineJob, runEach } from '../core/jobs';
import { undecidedRequest } from '../privacy/records';
import { syncLogin } from './login';
import { requireUser, writePerson } from './records';

/** Carries a change of status, roles or location to the people's logins and to every area. */
export const followUp = defineJob(
  'people.followUp',
  z.object({ userIds: z.array(id) }),
  async (ctx, { userIds }) => {
    await runEach(userIds, (userId) => syncLogin(ctx, userId));
    const people = await readMany(ctx.db, 'users', user, userIds);
    await runEach(ctx.areas, async (area) => area.followPeople?.(ctx, people));

    // Another follow-up may have overtaken this one, whose older view would then have the last word.
    const latest = await readMany(ctx.db, 'users', user, userIds);
    const moved = latest.filter((now) =>
      people.some((then) => then.id === now.id && standingDiffers(then, now)),
    );
    return moved.length > 0 ? { userIds: moved.map((person) => person.id) } : null;
  },
);

export const standingDiffers = (a: User, b: User) =>
  a.status !== b.status || a.locationId !== b.locationId || !sameSet(a.roles, b.roles);

/** Far more changes than can be waiting for their follow-up. */
const STANDINGS_KEPT = 50;

/** The changed person, with the standing that they leave behind. */
export function dated(ctx: Context, before: User, after: User): User {
  if (!standingDiffers(before, after)) return after;
  const { status, roles, locationId, formerStandings } = before;
  const left = { status, roles, locationId, until: ctx.now() };
  return { ...after, formerStandings: [...formerStandings, left].slice(-STANDINGS_KEPT) };
}

export const isActiveAdmin = ({ status, roles }: User) => status === 'active' && roles.includes('admin');

export const activeAdmins = (ctx: Context) =>
  ctx.db.collection('users').where('roles', 'array-contains', 'admin').where('status', '==', 'active');

/**
 * The one way to change a person. `decide` returns the fields to change, and may refuse; `alongside` adds writes
 * to the same commit.
 */
export async function changePerson(
  ctx: Context,
  userId: string,
  decide: (person: User, tx: Transaction) => Partial<User> | Promise<Partial<User>>,
  alongside?: (tx: Transaction, before: User, after: User) => void,
): Promise<void> {
  const needsFollowUp = await ctx.db.runTransaction(async (tx) => {
    const before = await requireUser(ctx, tx, userId);
    // Refuses for someone whose deletion has begun: they must not come back half erased.
    if (before.status === 'disabled') await undecidedRequest(ctx, tx, userId);
    const after = { ...before, ...(await decide(before, tx)) };
    if (
      isActiveAdmin(before) &&
      !isActiveAdmin(after) &&
      (await tx.get(activeAdmins(ctx).limit(2))).size < 2
    ) {
      throw new Refusal('people.refusals.lastAdmin');
    }
    writePerson(ctx, tx, dated(ctx, before, after));
    alongside?.(tx, before, after);
    if (!standingDiffers(before, after)) return false;
    followUp.enqueue(ctx, tx, { userIds: [userId] });
    return true;
  });
  // The job does this too, but the change should hold by the time the command answers.
  if (needsFollowUp) await syncLogin(ctx, userId);
}
