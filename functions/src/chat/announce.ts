import { z } from 'zod';

import { chatRead, conversation, conversationPath, GROUP_MAX } from '@domain/chat/conversation';
import { message } from '@domain/chat/message';
import { DAY, id } from '@domain/common/fields';

import type { Context, Sweep } from '../core/context';
import { deletePage, parseDoc, parseDocs, stamp, won } from '../core/documents';
import { defineJob } from '../core/jobs';
import { notify } from '../notifications/notify';
import { entryId } from '../notifications/push';
import { ableToChat, conversations, messagesOf } from './records';

/** Longer than any event is delivered again. */
const MARK_KEPT = 8 * DAY;

const marks = (ctx: Context) => ctx.db.collection('chatAnnouncements');

const noticeKey = (conversationId: string) => `chat-${conversationId}`;

/** A person's one inbox entry for a conversation. */
export const noticeRef = (ctx: Context, conversationId: string, userId: string) =>
  ctx.db.collection('inbox').doc(entryId(noticeKey(conversationId), userId));

async function whoMuted(ctx: Context, conversationId: string): Promise<Set<string>> {
  const { docs } = await ctx.db
    .collection('chatReads')
    .where('conversationId', '==', conversationId)
    .where('muted', '==', true)
    .limit(GROUP_MAX)
    .get();
  return new Set(parseDocs(chatRead, docs).map(({ userId }) => userId));
}

export const tellMembers = defineJob(
  'chat.tellMembers',
  z.object({ conversationId: id, messageId: id }),
  async (ctx, { conversationId, messageId }) => {
    const [storedChat, storedMessage, muted] = await Promise.all([
      conversations(ctx).doc(conversationId).get(),
      messagesOf(ctx, conversationId).doc(messageId).get(),
      whoMuted(ctx, conversationId),
    ]);
    const chat = parseDoc(conversation, storedChat);
    const sent = parseDoc(message, storedMessage);
    if (!chat || !sent || sent.deletedAt !== null) return null;

    const others = chat.memberIds.filter((memberId) => memberId !== sent.senderId && !muted.has(memberId));
    const [actorId, ...recipients] = await ableToChat(ctx, [sent.senderId, ...others]);
    // A sender who has been disabled since may be about to be deleted.
    if (actorId !== sent.senderId) return null;

    const notification = {
      key: noticeKey(conversationId),
      kind: `chat.${chat.type}` as const,
      subject: chat.title ?? '',
      actorId,
      path: conversationPath(conversationId),
      threadEventAt: sent.createdAt,
    };
    await notify(ctx, notification, recipients);
    return null;
  },
);

/** Has the members told of a message, once. The mark is kept apart from it, or every listener would read it twice. */
export async function announce(ctx: Context, conversationId: string, messageId: string): Promise<void> {
  const batch = ctx.db.batch();
  batch.create(marks(ctx).doc(`${conversationId}_${messageId}`), { createdAt: stamp(ctx.now()) });
  tellMembers.enqueue(ctx, batch, { conversationId, messageId });
  await won(batch.commit());
}

export const dropOldMarks: Sweep = (ctx) =>
  deletePage(marks(ctx).where('createdAt', '<', stamp(ctx.now() - MARK_KEPT)));
