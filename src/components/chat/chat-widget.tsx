import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import { useTranslation } from 'react-i18next';

import { useUnreadChats } from '@/hooks/chat/use-chats';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Widget } from '../home/widget';
import { ChatRow } from './chat-row';

export function ChatWidget() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chats = useUnreadChats();
  return (
    <Widget
      title={t('chat.widget.title')}
      icon={IconMessageCircle}
      accent="info"
      count={chats.total}
      query={chats}
      renderRow={(chat) => <ChatRow chat={chat} />}
      empty={t('chat.widget.empty')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'Chat' })}
    />
  );
}
