import { StyleSheet } from 'react-native';

import { usePerson } from '@/hooks/people/use-person';

import { FileImage } from '../files/file-image';
import { Avatar } from '../ui/avatar';

/** For a person whose record is at hand, as in a list of people. */
export function PortraitAvatar({
  person,
  size,
}: {
  person?: { displayName: string; photoUrl?: string | null } | null;
  size?: number;
}) {
  return (
    <Avatar name={person?.displayName ?? ''} size={size}>
      {!!person?.photoUrl && <FileImage url={person.photoUrl} bare style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}

export function PersonAvatar({ userId, size }: { userId: string; size?: number }) {
  return <PortraitAvatar person={usePerson(userId).person} size={size} />;
}
