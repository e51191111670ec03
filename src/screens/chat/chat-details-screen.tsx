import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatAvatar } from '@/components/chat/chat-avatar';
import { GroupMembers } from '@/components/chat/group-members';
import { GroupTitleSheet } from '@/components/chat/group-title-sheet';
import { RoleBadges } from '@/components/people/role-badges';
import { DetailScreen, LeadCard } from '@/components/templates/detail-screen';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { RouteProps } from '@/constants/routes';
import { useMe } from '@/hooks/auth/use-me';
import { useChatName, useConversation, useMuting } from '@/hooks/chat/use-conversation';
import { useLocationName } from '@/hooks/people/use-locations';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

export function ChatDetailsScreen({ route, navigation }: RouteProps<'ChatDetails'>) {
  const { t } = useTranslation();
  const conversationId = route.params.id;
  const query = useConversation(conversationId);
  const { name, partner } = useChatName(query.data);
  const { muted, loading, setMuted } = useMuting(conversationId);
  const locationName = useLocationName();
  const manages = useMe().id === query.data?.ownerId;
  const [renaming, setRenaming] = useState(false);

  async function leave() {
    const consequence = query.data?.memberIds.length === 1 ? 'asLast' : manages ? 'asOwner' : 'asMember';
    const agreed = await confirm({
      title: t('chat.leave.title', { name }),
      message: t(`chat.leave.${consequence}`),
      action: t('chat.leave.action'),
      destructive: true,
    });
    if (!agreed) return;
    await runCommand('chat.leaveGroup', { conversationId });
    navigation.popTo('Tabs', { screen: 'Chat', params: { open: undefined } });
  }

  return (
    <DetailScreen
      title={t('chat.details')}
      query={query}
      actions={
        manages && (
          <IconButton icon={IconPencil} label={t('chat.group.rename')} onPress={() => setRenaming(true)} />
        )
      }
    >
      {(chat) => (
        <>
          <LeadCard
            leading={<ChatAvatar chat={chat} size={64} />}
            title={name || t('common.loading')}
            subtitle={locationName(partner?.locationId)}
            badges={partner && <RoleBadges roles={partner.roles} />}
          />
          <Card>
            <SwitchRow
              label={t('chat.mute')}
              hint={t('chat.muteHint')}
              value={muted}
              onChange={setMuted}
              disabled={loading}
            />
          </Card>
          {chat.type === 'group' && (
            <>
              <GroupMembers group={chat} />
              <Button kind="danger" icon={IconLogout} label={t('chat.leave.action')} onPress={leave} />
            </>
          )}
          {renaming && (
            <GroupTitleSheet
              current={chat.title}
              onSubmit={(title) => runCommand('chat.renameGroup', { conversationId, title })}
              onClose={() => setRenaming(false)}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
