import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import { partnerOf } from '@domain/chat/conversation';
import type { DirectoryEntry } from '@domain/people/user';

import { Panel } from '@/components/chat/panel';
import { PeopleSearch } from '@/components/people/people-search';
import { Screen } from '@/components/templates/screen';
import { Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useConversations } from '@/hooks/chat/use-chats';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { runCommand } from '@/services/commands';

export function NewChatScreen({ navigation }: RouteProps<'NewChat'>) {
  const { t } = useTranslation();
  const me = useMe();
  const openChat = useOpenChat();
  const { data: conversations } = useConversations();

  async function chatWith({ id: userId }: DirectoryEntry) {
    const known = conversations?.find((chat) => partnerOf(chat, me.id) === userId);
    openChat(known?.id ?? (await runCommand('chat.openDirect', { userId })).conversationId);
  }

  const newGroup = (
    <>
      <ListRow
        title={t('chat.group.new')}
        leading={<IconTile icon={IconUsers} size={40} accent="info" round />}
        onPress={() => navigation.navigate('NewGroup')}
      />
      <Divider />
    </>
  );
  return (
    <Screen title={t('chat.new')}>
      <Panel>
        <PeopleSearch exclude={[me.id]} header={newGroup} onPick={chatWith} />
      </Panel>
    </Screen>
  );
}
