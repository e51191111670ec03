import { create } from 'zustand';

import type { Waiting } from '@/services/outbox/kind';

/** Everything that waits to be sent, oldest first. */
export const useOutbox = create<{ items: Waiting[] }>(() => ({ items: [] }));
