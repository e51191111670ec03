import { closeDatabase } from '@/api-client/firebase';
import { queryClient } from '@/lib/query-client';

import { accountStorage } from './account-storage';
import { localFiles } from './local-files';

const steps: (() => unknown)[] = [];

/** For every module that holds something of the signed-in person in memory, or in a cache of its own. */
export const onTeardown = (step: () => unknown) => void steps.push(step);

/** A browser tab that slept through a change of person wakes to find the next one's unsent work on the device. */
async function emptyDevice(nextUserId: string | null): Promise<void> {
  if (!(await accountStorage.wipe(nextUserId))) await localFiles.clear();
}

/** Leaves nothing of the person on the device. It serves signing out, being disabled and being deleted alike. */
export async function tearDown(nextUserId: string | null = null): Promise<void> {
  const all = [...steps, closeDatabase, () => queryClient.clear(), () => emptyDevice(nextUserId)];
  const outcomes = await Promise.allSettled(all.map(async (step) => step()));
  for (const outcome of outcomes) if (outcome.status === 'rejected') console.warn(outcome.reason);
}
