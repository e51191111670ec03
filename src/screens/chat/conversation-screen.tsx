import { ConversationView } from '@/components/chat/conversation-view';
import { OwnScreenOrPane } from '@/components/templates/split-view';
import type { RouteProps } from '@/constants/routes';

export function ConversationScreen({ route }: RouteProps<'Conversation'>) {
  const { id } = route.params;
  return (
    <OwnScreenOrPane tab="Chat" id={id}>
      <ConversationView key={id} id={id} />
    </OwnScreenOrPane>
  );
}
