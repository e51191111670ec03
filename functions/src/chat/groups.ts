import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { chatReadId, conversation, GROUP_MAX, type Conversation } from '@domain/chat/conversation';
import { id } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { deletePage, parseDoc } from '../core/documents';
import { defineJob } from '../core/jobs';
import { removeFilePage } from '../files/records';
import { noticeRef } from './announce';
import { ableToChat, conversations, emptyConversation, messagesOf, requireAbleToChat } from './records';

export function createGroup(
  ctx: Context,
  ownerId: string,
  details: { conversationId: string; title: string; memberIds: string[] },
): Promise<void> {
  const ref = conversations(ctx).doc(details.conversationId);
  const memberIds = [...new Set([ownerId, ...details.memberIds])];
  return ctx.db.runTransaction(async (tx) => {
    const existing = parseDoc(conversation, await tx.get(ref));
    if (existing?.ownerId === ownerId) return;
    if (existing) throw new Refusal('common.refusals.forbidden');
    await requireAbleToChat(ctx, tx, memberIds);
    tx.create(ref, emptyConversation(ctx, { type: 'group', title: details.title, memberIds, ownerId }));
  });
}

/** Changes a group for its owner or for any member. To everyone else it does not exist. */
export function changeGroup(
  ctx: Context,
  conversationId: string,
  caller: { id: string; as: 'owner' | 'member' },
  change: (tx: Transaction, group: Conversation) => unknown,
): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const group = parseDoc(conversation, await tx.get(conversations(ctx).doc(conversationId)));
    if (group?.type !== 'group' || !group.memberIds.includes(caller.id))
      throw new Refusal('common.refusals.notFound');
    if (caller.as === 'owner' && group.ownerId !== caller.id) throw new Refusal('chat.refusals.notOwner');
    await change(tx, group);
  });
}

export async function addMembers(ctx: Context, tx: Transaction, group: Conversation, ids: string[]) {
  const memberIds = [...new Set([...group.memberIds, ...ids])];
  if (memberIds.length > GROUP_MAX) throw new Refusal('chat.refusals.groupFull', { most: GROUP_MAX });
  await requireAbleToChat(ctx, tx, memberIds.slice(group.memberIds.length));
  tx.update(conversations(ctx).doc(group.id), { memberIds });
}

/** The member of longest standing who can still sign in. */
export async function successorIn(ctx: Context, tx: Transaction, memberIds: string[]) {
  const [successor] = await ableToChat(ctx, memberIds, tx);
  return successor;
}

/** Nobody can read a group that its last member has left. Its document goes last, which keeps its id taken. */
export const clearGroup = defineJob(
  'chat.clearGroup',
  z.object({ conversationId: id }),
  async (ctx, state) => {
    if ((await deletePage(messagesOf(ctx, state.conversationId))) > 0) return state;
    const images = ctx.db
      .collection('files')
      .where('scope.kind', '==', 'message')
      .where('scope.parentId', '==', state.conversationId);
    if ((await removeFilePage(ctx, images)) > 0) return state;
    await conversations(ctx).doc(state.conversationId).delete();
    return null;
  },
);

export async function dropMember(ctx: Context, tx: Transaction, group: Conversation, userId: string) {
  const memberIds = group.memberIds.filter((memberId) => memberId !== userId);
  const ownerId =
    group.ownerId === userId
      ? ((await successorIn(ctx, tx, memberIds)) ?? memberIds[0] ?? null)
      : group.ownerId;
  tx.update(conversations(ctx).doc(group.id), { memberIds, ownerId });
  tx.delete(ctx.db.collection('chatReads').doc(chatReadId(group.id, userId)));
  tx.delete(noticeRef(ctx, group.id, userId));
  if (memberIds.length === 0) clearGroup.enqueue(ctx, tx, { conversationId: group.id });
}
