import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DirectoryEntry } from '@domain/people/user';

import { personSource } from '@/api-client/directory';
import { forgetFormerPeople } from '@/services/former-people';
import { mirror } from '@/services/mirror';

import { useCan, useMe } from '../auth/use-me';

async function fetchPerson(userId: string, signal: AbortSignal): Promise<DirectoryEntry | null> {
  const person = await personSource(userId).read();
  if (!signal.aborted) mirror.writeDoc(personSource(userId), person).catch(console.warn);
  if (!signal.aborted && !person) forgetFormerPeople(userId).catch(console.warn);
  return person;
}

/**
 * A colleague, by id. Records hold no names, so a deleted person becomes "Former user" everywhere at once.
 * `person` is undefined while unknown, and null for someone who was deleted.
 */
export function usePerson(userId: string | null | undefined): {
  person: DirectoryEntry | null | undefined;
  name: string;
} {
  const { t } = useTranslation();
  const me = useMe();
  const otherId = useCan('staff') && userId !== me.id ? userId : null;
  const { data } = useQuery({
    queryKey: ['person', otherId],
    queryFn: otherId ? ({ signal }) => fetchPerson(otherId, signal) : skipToken,
    initialData: () => (otherId ? mirror.peekDoc(personSource(otherId)) : undefined),
    initialDataUpdatedAt: 0,
  });
  const person = userId === me.id ? me : data;
  return { person, name: person === null ? t('common.formerUser') : (person?.displayName ?? '') };
}
