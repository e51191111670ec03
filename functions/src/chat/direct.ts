import { z } from 'zod';

import { id } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';
import { conversations, emptyConversation, requireAbleToChat } from './records';

/** `chatPairs/{a:b}` finds a pair's conversation, whose own id is random so that it can outlive either of them. */
const pair = z.object({ conversationId: id });

export const chatPairs = (ctx: Context) => ctx.db.collection('chatPairs');

/** The one conversation of these two people, made if there is none. */
export async function openDirect(ctx: Context, callerId: string, otherId: string) {
  if (callerId === otherId) throw new Refusal('chat.refusals.cannotChat');
  const memberIds = [callerId, otherId].sort();
  const pairRef = chatPairs(ctx).doc(memberIds.join(':'));

  return ctx.db.runTransaction(async (tx) => {
    const known = parseDoc(pair, await tx.get(pairRef));
    if (known) return known;
    await requireAbleToChat(ctx, tx, memberIds);
    const ref = conversations(ctx).doc();
    tx.create(ref, emptyConversation(ctx, { type: 'direct', title: null, memberIds, ownerId: null }));
    tx.create(pairRef, { conversationId: ref.id, memberIds });
    return { conversationId: ref.id };
  });
}
