import type { Area } from '../core/context';
import { noteArrivals } from './arrivals';
import { reminderRound } from './remind';
import { keepTalliesReady } from './tally';

/** It stores only numbers by place, so it has nothing of a person to erase or hand over. */
export const reportsArea: Area = {
  sweeps: [keepTalliesReady],
  jobs: [reminderRound],
  followPeople: noteArrivals,
};
