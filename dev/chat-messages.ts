import { randomUUID } from 'node:crypto';

import { messagesOf } from '@server/chat/records';
import { stamp } from '@server/core/documents';

import type { Backend } from './backend';

export interface Written {
  senderId: string;
  text: string;
  at: number;
  attachmentUrl?: string;
}

/** Stores messages as their senders' apps would, but with times of our choosing. Returns their ids. */
export async function storeMessages({ ctx }: Pick<Backend, 'ctx'>, conversationId: string, all: Written[]) {
  const ids: string[] = [];
  for (let start = 0; start < all.length; start += 500) {
    const batch = ctx.db.batch();
    for (const { at, ...fields } of all.slice(start, start + 500)) {
      const clientId = randomUUID();
      ids.push(clientId);
      batch.create(messagesOf(ctx, conversationId).doc(clientId), {
        attachmentUrl: null,
        ...fields,
        clientId,
        conversationId,
        createdAt: stamp(at),
        deletedAt: null,
      });
    }
    await batch.commit();
  }
  return ids;
}
