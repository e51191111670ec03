import { closeDatabase } from '@/api-client/firebase';
import { queryClient } from '@/lib/query-client';

import { accountStorage } from './account-storage';
import { localFiles } from './local-files';

const steps: (() => unknown)[] = [];

/** For every module that holds something of the signed-in person in memory, or in a cache of its own. */
export const onTeardown = (step: () => unknown) => void steps.push(step);

/** Leaves nothing of the person on the device. It serves signing out, being disabled and being deleted alike. */
export async function tearDown(): Promise<void> {
  const all = [...steps, closeDatabase, () => queryClient.clear(), accountStorage.wipe, localFiles.clear];
  const outcomes = await Promise.allSettled(all.map(async (step) => step()));
  for (const outcome of outcomes) if (outcome.status === 'rejected') console.warn(outcome.reason);
}
