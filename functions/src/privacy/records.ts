import type { Transaction } from 'firebase-admin/firestore';

import { deletionRequest, type DeletionRequest } from '@domain/privacy/deletion';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';

export const requests = (ctx: Context) => ctx.db.collection('deletionRequests');

/** The person's pending request, if any. Refuses once their deletion has begun. */
export async function undecidedRequest(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<DeletionRequest | null> {
  const request = parseDoc(deletionRequest, await tx.get(requests(ctx).doc(userId)));
  if (request && request.startedAt !== null) throw new Refusal('privacy.refusals.beingDeleted');
  return request;
}

export async function requireRequest(ctx: Context, tx: Transaction, userId: string) {
  const request = await undecidedRequest(ctx, tx, userId);
  if (!request) throw new Refusal('privacy.refusals.noRequest');
  return request;
}
