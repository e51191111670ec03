import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';

import { ChatWidget } from '@/components/chat/chat-widget';
import { useUnreadTotal } from '@/hooks/chat/use-chats';
import { queuedMessage } from '@/services/chat/send';

import type { AppArea } from '../area';
import { lazyScreen } from '../lazy-screen';

const code = () => import('@/screens/chat');
const underChat = { tab: 'Chat', access: 'staff' } as const;

export const chat: AppArea = {
  tab: {
    name: 'Chat',
    path: 'chat',
    title: 'chat.title',
    icon: IconMessageCircle,
    access: 'staff',
    useBadge: useUnreadTotal,
    component: lazyScreen(async () => (await code()).ChatScreen),
  },
  screens: [
    {
      ...underChat,
      name: 'NewChat',
      path: 'chat/new',
      title: 'chat.new',
      component: lazyScreen(async () => (await code()).NewChatScreen),
    },
    {
      ...underChat,
      name: 'NewGroup',
      path: 'chat/new-group',
      title: 'chat.group.new',
      component: lazyScreen(async () => (await code()).NewGroupScreen),
    },
    {
      ...underChat,
      name: 'Conversation',
      path: 'chat/:id',
      title: 'chat.title',
      component: lazyScreen(async () => (await code()).ConversationScreen),
    },
    {
      ...underChat,
      name: 'ChatDetails',
      path: 'chat/:id/details',
      title: 'chat.details',
      component: lazyScreen(async () => (await code()).ChatDetailsScreen),
    },
  ],
  outbox: [queuedMessage],
  widgets: [{ access: 'staff', component: ChatWidget }],
};
