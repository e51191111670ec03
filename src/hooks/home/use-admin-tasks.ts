import { stateOf } from '@domain/privacy/deletion';

import { peopleSource } from '@/api-client/people';
import { requestsSource } from '@/api-client/privacy';

import { useCan } from '../auth/use-me';
import { useLiveList } from '../data/use-live';

/** More than one, since the newest may be a deletion that is under way. */
const REQUESTS_READ = 5;

/** Whether anything of each sort waits for this person as an admin. */
export function useAdminTasks() {
  const admin = useCan('admin');
  const requests = useLiveList(admin ? requestsSource('pending', REQUESTS_READ) : null).data;
  const failed = useLiveList(admin ? peopleSource({ standing: 'failed' }) : null).data;
  return {
    deletionRequests: !!requests?.some((request) => stateOf(request) === 'pending'),
    failedInvites: !!failed?.length,
  };
}
