import { DAY } from '@domain/common/fields';

import { connectBackend } from '../backend';
import { PROJECT_ID } from '../ports';
import { addChat } from './chat';
import { addLearning } from './learning';
import { addManuals } from './manuals';
import { addNews } from './news';
import { addPeople, type Franchise } from './people';
import { addTickets } from './tickets';

const allParts: ((franchise: Franchise) => Promise<void>)[] = [
  addNews,
  addChat,
  addTickets,
  addManuals,
  addLearning,
];

/** Fills an empty project with the sample franchise. */
export async function addSampleFranchise(parts = allParts): Promise<Franchise> {
  let back = 90 * DAY;
  const backend = connectBackend(PROJECT_ID, { now: () => Date.now() - back });
  const franchise = {
    ...(await addPeople(backend)),
    backend,
    daysAgo: (days: number) => void (back = Math.round(days * DAY)),
  };
  for (const add of parts) {
    franchise.daysAgo(0);
    await add(franchise);
    await backend.runJobs();
  }
  franchise.daysAgo(0);
  return franchise;
}
