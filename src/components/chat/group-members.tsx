import IconUserMinus from '@tabler/icons-react-native/IconUserMinus';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@domain/chat/conversation';

import { useMe } from '@/hooks/auth/use-me';
import { PAGE_SIZE } from '@/hooks/data/use-paged-list';
import { useLocationName } from '@/hooks/people/use-locations';
import { usePerson } from '@/hooks/people/use-person';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { PeoplePicker } from '../people/people-picker';
import { PersonAvatar } from '../people/person-avatar';
import { Badge } from '../ui/badge';
import { Button, IconButton } from '../ui/button';
import { Section } from '../ui/card';
import { ListRow } from '../ui/list-row';

function MemberRow({ group, userId }: { group: Conversation; userId: string }) {
  const { t } = useTranslation();
  const me = useMe();
  const { person, name } = usePerson(userId);
  const locationName = useLocationName();

  async function remove() {
    const agreed = await confirm({
      title: t('chat.remove.title', { name }),
      message: t('chat.remove.message'),
      action: t('chat.remove.action'),
      destructive: true,
    });
    if (agreed) await runCommand('chat.removeMember', { conversationId: group.id, userId });
  }

  return (
    <ListRow
      title={userId === me.id ? t('chat.group.you', { name }) : name}
      subtitle={locationName(person?.locationId)}
      leading={<PersonAvatar userId={userId} />}
      trailing={
        userId === group.ownerId ? (
          <Badge color="grey" label={t('chat.group.owner')} />
        ) : (
          group.ownerId === me.id && (
            <IconButton
              icon={IconUserMinus}
              ink="danger"
              label={t('chat.picker.remove', { name })}
              onPress={remove}
            />
          )
        )
      }
    />
  );
}

export function GroupMembers({ group }: { group: Conversation }) {
  const { t } = useTranslation();
  const manages = useMe().id === group.ownerId;
  const [shown, setShown] = useState(PAGE_SIZE);
  const [adding, setAdding] = useState(false);
  return (
    <Section
      flush
      icon={IconUsers}
      title={t('chat.group.members', { count: group.memberIds.length })}
      aside={
        manages && (
          <Button
            kind="quiet"
            icon={IconUserPlus}
            label={t('chat.group.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {group.memberIds.slice(0, shown).map((userId) => (
        <MemberRow key={userId} group={group} userId={userId} />
      ))}
      {shown < group.memberIds.length && (
        <Button kind="quiet" label={t('common.showMore')} onPress={() => setShown(shown * 2)} />
      )}
      {adding && (
        <PeoplePicker
          multiple
          title={t('chat.group.addTitle')}
          action={t('chat.group.add')}
          exclude={group.memberIds}
          onPick={(memberIds) => runCommand('chat.addMembers', { conversationId: group.id, memberIds })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
