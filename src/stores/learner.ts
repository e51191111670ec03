import { create } from 'zustand';

import type { LearnerPath, LearnerRows } from '@/api-client/learning';

/** The signed-in person's learning records by id, sent or not. A collection is missing until it has been loaded. */
export type LearnerRecords = { [Path in LearnerPath]?: Record<string, LearnerRows[Path]> };

interface Learner {
  records: LearnerRecords;
  /** The collections that this device has had in full at some time. */
  synced: LearnerPath[];
  error: unknown;
}

export const useLearner = create<Learner>(() => ({ records: {}, synced: [], error: null }));
