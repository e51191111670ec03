// Imported first, so that tests never touch a running `npm run dev`.
import { availableParallelism } from 'node:os';

const first = Number(process.env.BRANCHLINE_PORT_OFFSET ?? 10_000);

export const MANY_CORES = availableParallelism() >= 4;

/** A browser test empties its project, so each of Playwright's workers needs servers of its own. */
export const WORKER_OFFSETS = MANY_CORES ? [first, first + 4000] : [first];

process.env.BRANCHLINE_PORT_OFFSET = String(WORKER_OFFSETS[process.env.TEST_PARALLEL_INDEX ?? 0]);
