import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useTranslation } from 'react-i18next';

import { canChat, conversationPath, type Conversation } from '@domain/chat/conversation';

import { useChatDraft } from '@/hooks/chat/use-chat-draft';
import { useChatName, useChatRead, useConversation } from '@/hooks/chat/use-conversation';
import { useTimeline } from '@/hooks/chat/use-timeline';
import { useShowing } from '@/hooks/notifications/use-showing';
import { useLocationName } from '@/hooks/people/use-locations';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Loaded, Pending } from '../templates/loaded';
import { Page } from '../templates/page';
import { Screen } from '../templates/screen';
import { IconButton } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Fact } from '../ui/field';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { ChatAvatar } from './chat-avatar';
import { ChatComposer } from './chat-composer';
import { MessageList } from './message-list';

function Messages({ chat }: { chat: Conversation }) {
  const { t } = useTranslation();
  const { data: rows, hasMore, loadMore, ...query } = useTimeline(chat);
  if (!rows) return <Pending query={query} />;
  if (rows.length === 0) {
    return (
      <Page contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState icon={IconMessageCircle} title={t('chat.noMessages')} message={t('chat.private')} />
      </Page>
    );
  }
  return <MessageList chat={chat} rows={rows} hasMore={hasMore} loadMore={loadMore} />;
}

/** Takes the composer's place where nothing can be sent. What was typed stays there to be copied. */
function Closed({ conversationId, reason }: { conversationId: string; reason: string }) {
  const { t } = useTranslation();
  const { text } = useChatDraft(conversationId);
  return (
    <Stack gap="sm" grow>
      {!!text && (
        <Fact label={t('chat.draft')}>
          <Text kind="small" selectable numberOfLines={6}>
            {text}
          </Text>
        </Fact>
      )}
      <Text kind="small" ink="muted" center>
        {reason}
      </Text>
    </Stack>
  );
}

/** A whole screen, on its own or as the right pane. Give it the conversation's id as its key. */
export function ConversationView({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locationName = useLocationName();
  const query = useConversation(id);
  const chat = query.data;
  const { name, partner } = useChatName(chat);
  const muted = useChatRead(id).data?.muted;
  useShowing(conversationPath(id));

  const about =
    chat?.type === 'group'
      ? t('chat.group.members', { count: chat.memberIds.length })
      : locationName(partner?.locationId);

  function footer() {
    if (chat === null) return <Closed conversationId={id} reason={t('chat.notAMember')} />;
    if (partner === null || (partner && !canChat(partner)))
      return <Closed conversationId={id} reason={t('chat.partnerGone')} />;
    return chat && <ChatComposer conversationId={id} />;
  }

  return (
    <Screen
      title={name || t('chat.title')}
      subtitle={[about, muted && t('chat.muted')].filter(Boolean).join(' · ')}
      leading={chat && <ChatAvatar chat={chat} size={36} />}
      actions={
        chat && (
          <IconButton
            icon={IconInfoCircle}
            label={t('chat.details')}
            onPress={() => navigation.navigate('ChatDetails', { id })}
          />
        )
      }
      footer={footer()}
    >
      <Loaded query={query}>{(loaded) => <Messages chat={loaded} />}</Loaded>
    </Screen>
  );
}
