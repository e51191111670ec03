import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconMessagePlus from '@tabler/icons-react-native/IconMessagePlus';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chat/chat-row';
import { ConversationView } from '@/components/chat/conversation-view';
import { Panel } from '@/components/chat/panel';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Screen } from '@/components/templates/screen';
import { SplitView } from '@/components/templates/split-view';
import { EmptyState } from '@/components/ui/empty-state';
import type { TabProps } from '@/constants/routes';
import { useChats } from '@/hooks/chat/use-chats';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';

function ChatList({ openId }: { openId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chats = useChats(openId);
  return (
    <ListScreen
      title={t('chat.title')}
      create={{ label: t('chat.new'), icon: IconMessagePlus, onPress: () => navigation.navigate('NewChat') }}
    >
      <Panel>
        <RecordList
          query={chats}
          layout="rows"
          renderRow={(chat) => <ChatRow chat={chat} open={chat.id === openId} />}
          empty={{ icon: IconMessageCircle, title: t('chat.empty.title'), message: t('chat.empty.message') }}
        />
      </Panel>
    </ListScreen>
  );
}

export function ChatScreen({ route, navigation }: TabProps<'Chat'>) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const openChat = useEffectEvent(useOpenChat());
  const openId = route.params?.open;

  // Turning a tablet upright takes the right pane away, so its conversation gets a screen of its own.
  useEffect(() => {
    if (wide || !openId) return;
    navigation.setParams({ open: undefined });
    if (navigation.isFocused()) openChat(openId);
  }, [wide, openId, navigation]);

  const detail = openId ? (
    <ConversationView key={openId} id={openId} />
  ) : (
    <Screen title={t('chat.messages')}>
      <EmptyState
        icon={IconMessageCircle}
        title={t('chat.noneOpen.title')}
        message={t('chat.noneOpen.message')}
      />
    </Screen>
  );
  return <SplitView list={<ChatList openId={openId} />} detail={detail} />;
}
