import type { Transaction } from 'firebase-admin/firestore';

import { changedCatalogue, RELEASED_MAX } from '@domain/manuals/catalogue';
import type { ReleaseDetails } from '@domain/manuals/commands';
import { wordingOf } from '@domain/manuals/editing';
import { manual, manualHead, versionId, type Manual, type VersionKey } from '@domain/manuals/manual';
import { compareWordings } from '@domain/markdown/compare';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { parseDocs, stamp } from '../core/documents';
import { allCategories } from './categories';
import { askForConfirmation } from './confirmation';
import { catalogueRef, manuals, readCatalogue, requireVersion, versionRef } from './records';

async function readVersions(ctx: Context, tx: Transaction, ids: string[]): Promise<Manual[]> {
  if (ids.length === 0) return [];
  return parseDocs(manual, await tx.getAll(...ids.map((id) => manuals(ctx).doc(id))));
}

/** Releases drafts and withdraws the versions before them. It reads first, so the transaction must not have written yet. */
async function releaseDrafts(
  ctx: Context,
  tx: Transaction,
  drafts: Manual[],
  { releasedBy, changeNote }: { releasedBy: string; changeNote: string },
): Promise<void> {
  const earlierIds = drafts.flatMap(({ manualId, version }) =>
    version > 1 ? versionId({ manualId, version: version - 1 }) : [],
  );
  const before = await readCatalogue(ctx, tx);
  const categories = await allCategories(ctx, tx);
  const earlier = await readVersions(ctx, tx, earlierIds);
  const now = ctx.now();

  for (const draft of drafts) {
    const { title, version } = draft;
    if (draft.body.trim() === '') throw new Refusal('manuals.refusals.emptyBody', { title });
    if (!categories.some(({ id }) => id === draft.categoryId))
      throw new Refusal('manuals.refusals.unknownCategory');
    const previous = earlier.find(({ manualId }) => manualId === draft.manualId);
    if (previous) {
      const updatedAt = stamp(previous.status === 'released' ? now : previous.updatedAt);
      tx.update(versionRef(ctx, previous), { status: 'withdrawn', replaced: true, updatedAt });
    }
    tx.update(versionRef(ctx, draft), {
      status: 'released',
      ownerId: null,
      releasedAt: stamp(now),
      updatedAt: stamp(now),
      releasedBy,
      changeNote,
      changes: previous ? compareWordings(wordingOf(previous), wordingOf(draft)) : null,
    });
    audit(ctx, tx, { action: 'releasedManual', actorId: releasedBy, detail: `${title} (v${version})` });
  }

  const released = drafts.map((draft) => manualHead.parse({ ...draft, releasedAt: now }));
  const catalogue = changedCatalogue(before, { released });
  if (Object.keys(catalogue.entries).length > RELEASED_MAX)
    throw new Refusal('manuals.refusals.tooManyManuals', { most: RELEASED_MAX });
  tx.set(catalogueRef(ctx), catalogue);
}

export function release(
  ctx: Context,
  input: VersionKey & ReleaseDetails & { saveId?: string },
  caller: User,
) {
  return ctx.db.runTransaction(async (tx) => {
    const draft = await requireVersion(ctx, tx, input);
    if (draft.status !== 'draft') throw new Refusal('manuals.refusals.notADraft');
    if (input.saveId && input.saveId !== draft.saveId) throw new Refusal('manuals.refusals.draftChanged');
    await releaseDrafts(ctx, tx, [draft], { releasedBy: caller.id, changeNote: input.changeNote });
    if (input.askToConfirm) askForConfirmation(ctx, tx, draft, input, caller);
  });
}

/** Releases all of these drafts or none. Those that are released already are passed over, so it can be repeated. */
export function releaseTogether(ctx: Context, { drafts }: { drafts: VersionKey[] }, caller: User) {
  const ids = [...new Set(drafts.map(versionId))];
  return ctx.db.runTransaction(async (tx) => {
    const found = await readVersions(ctx, tx, ids);
    if (found.length < ids.length) throw new Refusal('common.refusals.notFound');
    const waiting = found.filter(({ status }) => status === 'draft');
    await releaseDrafts(ctx, tx, waiting, { releasedBy: caller.id, changeNote: '' });
  });
}

export function withdraw(ctx: Context, key: VersionKey, caller: User): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const catalogue = await readCatalogue(ctx, tx);
    const { status, replaced, title, version } = await requireVersion(ctx, tx, key);
    if (replaced) throw new Refusal('manuals.refusals.replaced');
    if (status !== 'released') return;
    tx.update(versionRef(ctx, key), { status: 'withdrawn', replaced: false, updatedAt: stamp(ctx.now()) });
    tx.set(catalogueRef(ctx), changedCatalogue(catalogue, { gone: [key.manualId] }));
    audit(ctx, tx, { action: 'withdrewManual', actorId: caller.id, detail: `${title} (v${version})` });
  });
}
