import { FieldPath, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { INVITE_DAYS } from '@domain/auth/credentials';
import { DAY, HOUR, id } from '@domain/common/fields';
import { peopleCsv } from '@domain/people/export';
import { conditionsOf, matchesFilter, peopleFilter, type PeopleFilter } from '@domain/people/filter';
import { user, type User } from '@domain/people/user';

import { invite, inviteMail, inviteRef, voidInvite } from '../auth/invites';
import { spend } from '../core/allowance';
import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { pagesOf, parseDocs } from '../core/documents';
import { defineJob } from '../core/jobs';
import { sendMailSoon } from '../mail/delivery';
import { allLocations } from './locations';
import { userRef } from './records';

const BULK_RESENDS = { name: 'bulkResend', most: 30, per: HOUR };
const RESEND_PAGE = 100;

const peopleQuery = (ctx: Context, filter: PeopleFilter) =>
  conditionsOf(filter).reduce<Query>(
    (query, condition) => query.where(...condition),
    ctx.db.collection('users'),
  );

export const resendJob = defineJob(
  'people.resendInvites',
  z.object({ filter: peopleFilter, askedAt: z.number(), after: id.nullable() }),
  async (ctx, state) => {
    // By id, since a job's state must hold no name. In that order only a single condition has an index.
    const query = peopleQuery(ctx, { standing: state.filter.standing })
      .orderBy(FieldPath.documentId())
      .select()
      .limit(RESEND_PAGE);
    const { docs } = await (state.after ? query.startAfter(state.after) : query).get();
    const last = docs.at(-1);

    return ctx.db.runTransaction(async (tx) => {
      if (!last) {
        sendMailSoon(ctx, tx);
        return null;
      }
      const people = parseDocs(user, await tx.getAll(...docs.map(({ ref }) => ref)));
      const links = parseDocs(invite, await tx.getAll(...docs.map((doc) => inviteRef(ctx, doc.id))));
      // Whoever has a mail on its way, or got one since the admin asked, is left alone when this step runs again.
      const served = links.filter(({ expiresAt }) => expiresAt >= state.askedAt + INVITE_DAYS * DAY);
      for (const person of people) {
        const waiting = person.status === 'invited' && person.inviteState !== 'queued';
        if (!waiting || !matchesFilter(state.filter, person) || served.some((link) => link.id === person.id))
          continue;
        tx.update(userRef(ctx, person.id), { inviteState: 'queued' });
        voidInvite(ctx, tx, person.id);
        inviteMail.queue(ctx, tx, person, {});
      }
      return { ...state, after: last.id };
    });
  },
);

export async function resendInvites(ctx: Context, filter: PeopleFilter, caller: User): Promise<void> {
  await spend(ctx, BULK_RESENDS, caller.id);
  const batch = ctx.db.batch();
  resendJob.enqueue(ctx, batch, { filter, askedAt: ctx.now(), after: null });
  await batch.commit();
}

export async function exportPeople(ctx: Context, filter: PeopleFilter, caller: User) {
  const query = peopleQuery(ctx, filter)
    .orderBy('sortName')
    .select('sortName', ...Object.keys(user.shape));
  const people: User[] = [];
  for await (const docs of pagesOf(query))
    people.push(...parseDocs(user, docs).filter((person) => matchesFilter(filter, person)));
  const csv = peopleCsv(people, await allLocations(ctx), caller.locale);
  const batch = ctx.db.batch();
  audit(ctx, batch, { action: 'exportedPeople', actorId: caller.id, detail: String(people.length) });
  await batch.commit();
  return { csv };
}
