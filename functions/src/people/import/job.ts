import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { merge, outcomeOf } from '@domain/people/import/merge';
import { importProgress } from '@domain/people/import/records';
import type { User } from '@domain/people/user';
import { deletionRequest } from '@domain/privacy/deletion';

import { inviteMail } from '../../auth/invites';
import type { Context } from '../../core/context';
import { parseDoc, parseDocs, stamp } from '../../core/documents';
import { defineJob } from '../../core/jobs';
import { sendMailSoon } from '../../mail/delivery';
import { requests } from '../../privacy/records';
import { auditChanges, auditInvite } from '../audit';
import { activeAdmins, dated, followUp, isActiveAdmin, standingDiffers } from '../change';
import { allLocations } from '../locations';
import { findByEmail, newPerson, writePerson } from '../records';
import { importPage, importRef, pageRef } from './pages';

/** The ids of those whose deletion has begun. Writing them would put back what it has erased. */
async function beingDeleted(ctx: Context, tx: Transaction, people: User[]): Promise<string[]> {
  const refs = people
    .filter(({ status }) => status === 'disabled')
    .map((person) => requests(ctx).doc(person.id));
  const filed = refs.length > 0 ? parseDocs(deletionRequest, await tx.getAll(...refs)) : [];
  return filed.filter(({ startedAt }) => startedAt !== null).map(({ userId }) => userId);
}

/** Applies rows to the people as they are now, who may have changed since the preview. */
async function applyPage(ctx: Context, tx: Transaction, page: z.infer<typeof importPage>, actorId: string) {
  const [known, locations] = await Promise.all([
    findByEmail(
      ctx,
      page.rows.map(({ email }) => email),
      tx,
    ),
    allLocations(ctx, tx),
  ]);
  const locationNames = new Map<string | null, string>(locations.map((place) => [place.id, place.name]));
  const listedAdmins = [...known.values()].filter(isActiveAdmin).length;
  let admins = listedAdmins && (await tx.get(activeAdmins(ctx).limit(listedAdmins + 1))).size;
  const leaving = await beingDeleted(ctx, tx, [...known.values()]);

  const counts = { added: 0, changed: 0 };
  const moved: string[] = [];
  for (const row of page.rows) {
    const before = known.get(row.email) ?? null;
    // Someone who was deleted or readdressed meanwhile must not come back as a new person.
    if (row.userId && row.userId !== before?.id) continue;
    const locationId = locationNames.has(row.locationId) ? row.locationId : null;
    const fields = merge(before, { ...row, locationId }, page.usualLocale);

    if (!before) {
      const person = newPerson(ctx, { ...fields, email: row.email });
      writePerson(ctx, tx, person);
      inviteMail.queue(ctx, tx, person, {});
      auditInvite(ctx, tx, actorId, person);
      counts.added += 1;
    } else if (outcomeOf(before, fields) === 'changed' && !leaving.includes(before.id)) {
      const after = { ...before, ...fields };
      if (isActiveAdmin(before) && !isActiveAdmin(after) && --admins < 1) continue;
      writePerson(ctx, tx, dated(ctx, before, after));
      auditChanges(ctx, tx, actorId, { before, after, locationName: locationNames.get(after.locationId) });
      if (standingDiffers(before, after)) moved.push(after.id);
      counts.changed += 1;
    }
  }
  if (moved.length > 0) followUp.enqueue(ctx, tx, { userIds: moved });
  return counts;
}

export const importJob = defineJob(
  'people.import',
  z.object({ importId: id, runId: id, page: z.number(), pages: z.number() }),
  (ctx, state) =>
    ctx.db.runTransaction(async (tx) => {
      const [ref, waiting] = [importRef(ctx, state.importId), pageRef(ctx, state.runId, state.page)];
      const [progress, page] = await Promise.all([
        tx.get(ref).then((snapshot) => parseDoc(importProgress, snapshot)),
        tx.get(waiting).then((snapshot) => parseDoc(importPage, snapshot)),
      ]);
      if (!progress || progress.finishedAt !== null) return null;

      if (state.page === state.pages) {
        tx.update(ref, {
          skipped: progress.total - progress.added - progress.changed,
          finishedAt: stamp(ctx.now()),
        });
        if (progress.added > 0) sendMailSoon(ctx, tx);
        return null;
      }
      if (page) {
        const { added, changed } = await applyPage(ctx, tx, page, progress.actorId);
        tx.delete(waiting);
        tx.update(ref, {
          added: progress.added + added,
          changed: progress.changed + changed,
          skipped: progress.skipped + page.rows.length - added - changed,
        });
      }
      return { ...state, page: state.page + 1 };
    }),
);
