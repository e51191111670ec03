import { useShallow } from 'zustand/react/shallow';

import type { NamedKind, Waiting } from '@/services/outbox/kind';
import { waitingOf } from '@/services/outbox/outbox';
import { useOutbox } from '@/stores/outbox';

/**
 * A kind's unsent items, oldest first; with a thread, only those in it. A listener can show a record a moment before
 * its item leaves the outbox, so where both have the same id, show only one.
 */
export const useWaiting = <Payload>(kind: NamedKind<Payload>, thread?: string): Waiting<Payload>[] =>
  useOutbox(useShallow(({ items }) => waitingOf(kind, thread, items)));
