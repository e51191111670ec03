import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';

import { ChatWidget } from '@/components/chat/chat-widget';
import { useUnreadTotal } from '@/hooks/chat/use-chats';
import { queuedMessage } from '@/services/chat/send';
import { queuedRead } from '@/services/chat/unread';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

const underChat = { tab: 'Chat', access: 'staff' } as const;

export const chat: AppArea = {
  tab: {
    name: 'Chat',
    path: 'chat',
    title: 'chat.title',
    icon: IconMessageCircle,
    access: 'staff',
    useBadge: useUnreadTotal,
    component: lazyScreen('ChatScreen'),
  },
  screens: [
    {
      ...underChat,
      name: 'NewChat',
      path: 'chat/new',
      title: 'chat.new',
      component: lazyScreen('NewChatScreen'),
    },
    {
      ...underChat,
      name: 'NewGroup',
      path: 'chat/new-group',
      title: 'chat.group.new',
      component: lazyScreen('NewGroupScreen'),
    },
    {
      ...underChat,
      name: 'Conversation',
      path: 'chat/:id',
      title: 'chat.title',
      component: lazyScreen('ConversationScreen'),
    },
    {
      ...underChat,
      name: 'ChatDetails',
      path: 'chat/:id/details',
      title: 'chat.details',
      component: lazyScreen('ChatDetailsScreen'),
    },
  ],
  outbox: [queuedMessage, queuedRead],
  widgets: [{ access: 'staff', component: ChatWidget }],
};
