import type { Transaction } from 'firebase-admin/firestore';

import { EMPTY_CATALOGUE, manualCatalogue, type ManualCatalogue } from '@domain/manuals/catalogue';
import { manual, versionId, type Manual, type VersionKey } from '@domain/manuals/manual';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';

export const manuals = (ctx: Context) => ctx.db.collection('manuals');
export const versionRef = (ctx: Context, key: VersionKey) => manuals(ctx).doc(versionId(key));
export const catalogueRef = (ctx: Context) => ctx.db.collection('catalogue').doc('manuals');

/** A manual's versions, the latest first. */
export const versionsOf = (ctx: Context, manualId: string) =>
  manuals(ctx).where('manualId', '==', manualId).orderBy('version', 'desc');

export async function readCatalogue(ctx: Context, tx: Transaction): Promise<ManualCatalogue> {
  return parseDoc(manualCatalogue, await tx.get(catalogueRef(ctx))) ?? EMPTY_CATALOGUE;
}

export async function requireVersion(ctx: Context, tx: Transaction, key: VersionKey): Promise<Manual> {
  const found = parseDoc(manual, await tx.get(versionRef(ctx, key)));
  if (!found) throw new Refusal('common.refusals.notFound');
  return found;
}
