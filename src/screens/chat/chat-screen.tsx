import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconMessagePlus from '@tabler/icons-react-native/IconMessagePlus';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chat/chat-row';
import { ConversationView } from '@/components/chat/conversation-view';
import { Panel } from '@/components/chat/panel';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Screen } from '@/components/templates/screen';
import { SplitView } from '@/components/templates/split-view';
import { EmptyState } from '@/components/ui/empty-state';
import { useChats } from '@/hooks/chat/use-chats';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useOpenPane } from '@/hooks/ui/use-open-pane';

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
          reorders
          renderRow={(chat) => <ChatRow chat={chat} open={chat.id === openId} />}
          empty={{ icon: IconMessageCircle, title: t('chat.empty.title'), message: t('chat.empty.message') }}
        />
      </Panel>
    </ListScreen>
  );
}

export function ChatScreen() {
  const { t } = useTranslation();
  const { openId } = useOpenPane(useOpenChat());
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
