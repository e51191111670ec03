import IconUsers from '@tabler/icons-react-native/IconUsers';

import { partnerOf, type Conversation } from '@domain/chat/conversation';

import { useMe } from '@/hooks/auth/use-me';

import { PersonAvatar } from '../people/person-avatar';
import { IconTile } from '../ui/icon';

export function ChatAvatar({ chat, size }: { chat: Conversation; size: number }) {
  const partnerId = partnerOf(chat, useMe().id);
  return partnerId ? (
    <PersonAvatar userId={partnerId} size={size} />
  ) : (
    <IconTile icon={IconUsers} size={size} accent="info" round />
  );
}
