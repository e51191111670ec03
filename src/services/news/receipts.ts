import { z } from 'zod';
import { create } from 'zustand';

import { id } from '@domain/common/fields';
import type { Post } from '@domain/news/post';
import { revisionId } from '@domain/news/revision';
import { Refusal } from '@domain/refusal';

import { receiptSource, writeReceipt } from '@/api-client/news';
import { isRefusal } from '@/lib/refusals';

import { mirror } from '../mirror';
import type { OutboxKind } from '../outbox/kind';
import { enqueue } from '../outbox/outbox';
import { onTeardown } from '../teardown';

const confirmedWording = z.object({ postId: id, revision: z.int().min(1) });
type ConfirmedWording = z.infer<typeof confirmedWording>;

/** What this device has delivered. The server takes a moment to mark the required read, and badges should not wait for it. */
export const useSentReceipts = create<{ sent: ConfirmedWording[] }>(() => ({ sent: [] }));
onTeardown(() => useSentReceipts.setState({ sent: [] }));

export const receiptKind: OutboxKind<ConfirmedWording> = {
  name: 'receipt',
  payload: confirmedWording,
  async send({ userId, payload }) {
    try {
      await writeReceipt(payload.postId, userId, payload.revision);
    } catch (error) {
      throw isRefusal(error) ? new Refusal('news.refusals.noLongerAsked') : error;
    }
    useSentReceipts.setState(({ sent }) => ({ sent: [...sent, payload] }));
    // No screen may be showing this post, and after a restart offline it must not seem owed again.
    const source = receiptSource(payload.postId, userId);
    source
      .read()
      .then((stored) => mirror.writeDoc(source, stored))
      .catch(console.warn);
  },
  async arrived({ userId, payload }) {
    const stored = await receiptSource(payload.postId, userId).read();
    return stored?.confirmations[payload.revision] !== undefined;
  },
};

export const receiptThread = (postId: string) => `receipt/${postId}`;

/** Confirms the wording that is on screen, however much later the server hears of it. */
export const confirmRead = ({ id: postId, revision }: Post) =>
  enqueue(receiptKind, {
    id: revisionId(postId, revision),
    thread: receiptThread(postId),
    payload: { postId, revision },
  });
