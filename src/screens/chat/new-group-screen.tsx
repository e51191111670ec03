import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTitleSheet } from '@/components/chat/group-title-sheet';
import { Panel } from '@/components/chat/panel';
import { PeopleSearch } from '@/components/people/people-search';
import { Screen } from '@/components/templates/screen';
import { Button } from '@/components/ui/button';
import { useMe } from '@/hooks/auth/use-me';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useLeaveGuard } from '@/hooks/ui/use-leave-guard';
import { runCommand } from '@/services/commands';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const openChat = useOpenChat();
  const [conversationId] = useState(randomUUID);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [naming, setNaming] = useState(false);
  const count = memberIds.length;
  const unguarded = useLeaveGuard(count > 0);

  const create = (title: string) =>
    unguarded(async () => {
      await runCommand('chat.createGroup', { conversationId, title, memberIds });
      openChat(conversationId);
    });

  return (
    <Screen
      title={t('chat.group.new')}
      subtitle={count > 0 ? t('chat.group.chosen', { count }) : t('chat.group.choose')}
      footer={<Button grow label={t('common.next')} disabled={count === 0} onPress={() => setNaming(true)} />}
    >
      <Panel>
        <PeopleSearch multiple exclude={[me.id]} value={memberIds} onChange={setMemberIds} />
      </Panel>
      {naming && <GroupTitleSheet onSubmit={create} onClose={() => setNaming(false)} />}
    </Screen>
  );
}
