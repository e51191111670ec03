import { preloadMessages } from '@/services/chat/preload';

import { useAppNavigation } from '../ui/use-app-navigation';
import { useLayout } from '../ui/use-layout';

/** Shows a conversation: beside the list on a wide screen, and otherwise directly over the tabs. */
export function useOpenChat(): (id: string) => void {
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  return (id) => {
    // The screen itself would ask only once it has loaded the conversation.
    preloadMessages(id);
    if (wide) return navigation.popTo('Tabs', { screen: 'Chat', params: { open: id } });
    if (navigation.getState().type === 'stack') navigation.popToTop();
    navigation.navigate('Conversation', { id });
  };
}
