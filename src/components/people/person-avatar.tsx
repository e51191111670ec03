import { usePerson } from '@/hooks/people/use-person';

import { Avatar } from '../ui/avatar';

export function PersonAvatar({ userId, size }: { userId: string; size?: number }) {
  const { person } = usePerson(userId);
  return <Avatar name={person?.displayName ?? ''} size={size} />;
}
