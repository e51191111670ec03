import type { Post } from '@domain/news/post';
import { countingConfirmation } from '@domain/news/receipt';
import { asks } from '@domain/news/settle';

import { receiptSource } from '@/api-client/news';
import { receiptKind, receiptThread } from '@/services/news/receipts';
import type { Waiting } from '@/services/outbox/kind';

import { useMe } from '../auth/use-me';
import { useLiveDoc } from '../data/use-live';
import { useWaiting } from '../outbox/use-waiting';
import { useOwedReads } from './use-feed';

export type Reading =
  | { is: 'notAsked' }
  /** The device has not heard yet whether there is a receipt. */
  | { is: 'unknown' }
  /** `earlier` is the wording that the person confirmed last, or else may have read, if they are being asked again. */
  | { is: 'required'; earlier: { revision: number; confirmed: boolean } | null }
  | { is: 'waiting'; item: Waiting }
  | { is: 'confirmed'; at: number };

/** Where the signed-in person stands with a post. */
export function useReading(post: Post): Reading {
  const me = useMe();
  const asked = asks(post, me);
  const { data: receipt } = useLiveDoc(asked ? receiptSource(post.id, me.id) : null, { mirrored: true });
  const queued = useWaiting(receiptKind, receiptThread(post.id));
  const owed = useOwedReads().data?.find(({ postId }) => postId === post.id);

  if (!asked) return { is: 'notAsked' };
  const item = queued.find(({ payload }) => payload.revision >= post.askedRevision);
  if (item) return { is: 'waiting', item };
  if (receipt === undefined && !owed) return { is: 'unknown' };
  if (!receipt) {
    const askedBefore = owed?.periods.some(({ revision }) => revision < post.askedRevision);
    return {
      is: 'required',
      earlier: askedBefore ? { revision: post.askedRevision - 1, confirmed: false } : null,
    };
  }
  const confirmation = countingConfirmation(receipt.confirmations, post.askedRevision);
  if (confirmation) return { is: 'confirmed', at: confirmation.at };
  const revision = Math.max(...Object.keys(receipt.confirmations).map(Number));
  return { is: 'required', earlier: { revision, confirmed: true } };
}
