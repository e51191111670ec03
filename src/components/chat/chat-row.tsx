import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { previewOf } from '@domain/chat/message';

import { solid } from '@/constants/palette';
import { useMe } from '@/hooks/auth/use-me';
import { useChatDraft } from '@/hooks/chat/use-chat-draft';
import type { Chat } from '@/hooks/chat/use-chats';
import { useChatName } from '@/hooks/chat/use-conversation';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useWaiting } from '@/hooks/outbox/use-waiting';
import { usePerson } from '@/hooks/people/use-person';
import { formatDay, formatTime } from '@/lib/format';
import { useTheme } from '@/lib/theme';
import { asMessage, queuedMessage, threadOf } from '@/services/chat/send';
import { isBlank } from '@/services/composer-drafts';

import { CountBubble } from '../ui/badge';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { ChatAvatar } from './chat-avatar';

function LastMessage({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const me = useMe();
  const unsent = useWaiting(queuedMessage, threadOf(chat.id)).at(-1);
  const last = unsent ? previewOf(asMessage(unsent)) : chat.lastMessage;
  const { person, name } = usePerson(chat.type === 'group' ? last?.senderId : null);
  const sender = last?.senderId === me.id ? t('chat.you') : person ? name.split(' ')[0] : name;

  function line() {
    if (!last) return t('chat.noMessages');
    if (last.kind === 'deleted') return t('chat.deleted');
    return [sender, last.text || t('chat.photo')].filter(Boolean).join(': ');
  }
  return (
    <Row gap="xs">
      {unsent && <Icon icon={IconClock} size={14} ink="muted" label={t('outbox.waiting')} />}
      {last?.kind === 'image' && <Icon icon={IconPhoto} size={16} ink="muted" />}
      <Text
        kind={chat.unread ? 'label' : 'small'}
        ink={chat.unread ? 'text' : 'muted'}
        numberOfLines={1}
        grow
      >
        {line()}
      </Text>
    </Row>
  );
}

/** `open` marks the one that is shown in the other pane. */
function Summary({ chat, open }: { chat: Chat; open?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openChat = useOpenChat();
  const { name } = useChatName(chat);
  const draft = useChatDraft(chat.id);
  const { unread, muted, lastMessageAt } = chat;

  const standing = (
    <Stack gap="xs" align="flex-end">
      <Text kind={unread ? 'tag' : 'caption'} ink={unread && !muted ? 'brand' : 'muted'}>
        {lastMessageAt > 0 && (isToday(lastMessageAt) ? formatTime : formatDay)(lastMessageAt)}
      </Text>
      <Row gap="xs" style={styles.marks}>
        {muted && <Icon icon={IconBellOff} size={16} ink="muted" label={t('chat.muted')} />}
        {unread > 0 && (
          <Row accessible role="img" aria-label={t('chat.unread', { count: unread })}>
            <CountBubble count={unread} style={{ backgroundColor: muted ? solid.grey : solid.green }} />
          </Row>
        )}
      </Row>
    </Stack>
  );
  return (
    <ListRow
      title={name || t('common.loading')}
      leading={<ChatAvatar chat={chat} size={48} />}
      trailing={standing}
      // Not the usual green, in which an avatar would vanish.
      style={open && { backgroundColor: colors.fill }}
      onPress={() => openChat(chat.id)}
    >
      {open || unread || isBlank(draft) ? (
        <LastMessage chat={chat} />
      ) : (
        <Text kind="small" ink="muted" numberOfLines={1}>
          <Text kind="label" ink="warning">{`${t('chat.draft')}: `}</Text>
          {draft.text.trim() || t('chat.photo')}
        </Text>
      )}
    </ListRow>
  );
}

/** A list builds its chats anew whenever one of them changes, so they are compared by their fields. */
export const ChatRow = memo(Summary, (a, b) => a.open === b.open && shallow(a.chat, b.chat));

const styles = StyleSheet.create({ marks: { minHeight: 18 } });
