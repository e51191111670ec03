import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { refreshToken } from '@/api-client/auth';
import { writesAnswered } from '@/api-client/firebase';
import { backoff } from '@/lib/backoff';
import { describeError, Problem } from '@/lib/errors';
import { showError } from '@/lib/feedback';
import { isOnline, onReconnect } from '@/stores/connection';
import { useOutbox } from '@/stores/outbox';

import { accountStorage } from '../account-storage';
import { discardAttachments, uploadAttachment } from '../files/attachments';
import { onTeardown } from '../teardown';
import { createOutbox, type Outbox } from './engine';
import type { NamedKind, NewItem, OutboxKind, Waiting } from './kind';
import { isInUse, watchSurroundings } from './surroundings';

let open: { outbox: Outbox; stops: (() => void)[] } | undefined;

const storage = {
  ...accountStorage,
  set: (key: string, text: string) =>
    accountStorage.set(key, text).catch(() => Promise.reject(new Problem(t('outbox.deviceFull')))),
};

/** Starts sending what this person has waiting. It runs until the teardown. */
export function openOutbox(userId: string, kinds: readonly OutboxKind[]): void {
  if (open) return;
  const outbox = createOutbox({
    userId,
    kinds,
    storage,
    now: Date.now,
    newId: randomUUID,
    after(millis, run) {
      const timer = setTimeout(run, millis);
      return () => clearTimeout(timer);
    },
    backoff,
    isOnline,
    isInUse,
    refreshToken,
    writesAnswered,
    upload: uploadAttachment,
    release: ({ attachments }) => discardAttachments(attachments),
    onChange: (items) => useOutbox.setState({ items }),
    onDamaged: () => showError(new Problem(t('outbox.damaged'))),
    onTooLate: () => showError(new Problem(t('outbox.tooLate'))),
    onRefused: (error, rescued) =>
      showError(
        new Problem(t(rescued ? 'outbox.rescued' : 'outbox.refused', { reason: describeError(error) })),
      ),
  });
  open = { outbox, stops: [outbox.stop, onReconnect(outbox.wake), watchSurroundings(outbox)] };
}

/**
 * Queues a write. `useWaiting` shows it in the same frame, and the promise resolves once it is safe on the device.
 * It rejects if the device is full: the caller then keeps, or puts back, what was typed.
 */
export async function enqueue<Payload>(kind: OutboxKind<Payload>, item: NewItem<Payload>): Promise<void> {
  if (!open) throw new Error('The outbox needs someone signed in');
  await open.outbox.enqueue(kind, item);
}

/** A kind's waiting items, oldest first; with a thread, only those in it. Screens use `useWaiting`. */
export function waitingOf<Payload>(
  kind: NamedKind<Payload>,
  thread?: string,
  items = useOutbox.getState().items,
): Waiting<Payload>[] {
  return items.filter(
    (item): item is Waiting<Payload> => item.kind === kind.name && (!thread || item.thread === thread),
  );
}

export const retryItem = ({ key }: Waiting) => open?.outbox.retry(key);

export const canDiscard = (item: Waiting) => open?.outbox.canDiscard(item) ?? false;

export const discardItem = async (item: Waiting) => open?.outbox.discard(item);

onTeardown(() => {
  open?.stops.forEach((stop) => stop());
  open = undefined;
  useOutbox.setState({ items: [] });
});
