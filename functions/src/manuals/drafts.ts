import { randomUUID } from 'node:crypto';

import { manual, type Manual, type ManualContent, type VersionKey } from '@domain/manuals/manual';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDocs, stamp, type Writer } from '../core/documents';
import { manuals, requireVersion, versionRef, versionsOf } from './records';

/** A stable id for a manual that does not exist yet, so that its images can be stored first. */
export const newManualId = (ctx: Context) => manuals(ctx).doc().id;

/** Writes a draft: a new manual's first, unless a version is given. It replaces whatever has that id. */
export function writeDraft(
  ctx: Context,
  writer: Writer,
  draft: ManualContent & { manualId: string; ownerId: string } & Partial<Pick<Manual, 'version' | 'chapter'>>,
): VersionKey {
  const { manualId, version = 1, chapter = null, title, categoryId, body, ownerId } = draft;
  const key = { manualId, version };
  writer.set(versionRef(ctx, key), {
    ...key,
    title,
    categoryId,
    chapter,
    body,
    ownerId,
    status: 'draft',
    saveId: randomUUID(),
    updatedAt: stamp(ctx.now()),
  });
  return key;
}

export function newVersion(ctx: Context, { manualId }: { manualId: string }, caller: User) {
  return ctx.db.runTransaction(async (tx) => {
    const [latest] = parseDocs(manual, (await tx.get(versionsOf(ctx, manualId).limit(1))).docs);
    if (!latest) throw new Refusal('common.refusals.notFound');
    if (latest.status === 'draft') return { version: latest.version, ownerId: latest.ownerId };
    const next = { version: latest.version + 1, ownerId: caller.id };
    writeDraft(ctx, tx, { ...latest, ...next });
    return next;
  });
}

export function takeOver(ctx: Context, key: VersionKey, caller: User): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const { status } = await requireVersion(ctx, tx, key);
    if (status !== 'draft') throw new Refusal('manuals.refusals.notADraft');
    tx.update(versionRef(ctx, key), { ownerId: caller.id });
  });
}
