import { peopleSource } from '@/api-client/people';

import { useCan } from '../auth/use-me';
import { useLiveList } from '../data/use-live';
import { useLocations } from '../people/use-locations';

/** Which steps of setting up are done, for an admin whose franchise cannot work yet; otherwise null. */
export function useFirstSteps() {
  const admin = useCan('admin');
  const locations = useLocations().data;
  const people = useLiveList(admin ? peopleSource({}, 2) : null).data;
  const editors = useLiveList(admin ? peopleSource({ role: 'editor' }) : null).data;
  const agents = useLiveList(admin ? peopleSource({ role: 'agent' }) : null).data;
  if (!locations || !people || !editors || !agents) return null;
  const done = {
    locations: locations.length > 0,
    people: people.length > 1,
    roles: editors.length > 0 && agents.length > 0,
  };
  return done.people && done.roles ? null : done;
}
