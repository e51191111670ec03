import IconBell from '@tabler/icons-react-native/IconBell';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/inbox-row';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Button } from '@/components/ui/button';
import { useMe } from '@/hooks/auth/use-me';
import { markAllRead, useInbox } from '@/hooks/notifications/use-inbox';

export function InboxScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const inbox = useInbox();
  const markAll = (
    <Button
      grow
      kind="secondary"
      icon={IconChecks}
      label={t('notifications.markAll')}
      onPress={() => markAllRead(me.id)}
    />
  );
  return (
    <ListScreen title={t('notifications.title')} footer={inbox.data?.some(({ read }) => !read) && markAll}>
      <RecordList
        query={inbox}
        renderRow={(entry) => <InboxRow entry={entry} />}
        empty={{
          icon: IconBell,
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
      />
    </ListScreen>
  );
}
