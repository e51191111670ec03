import IconBell from '@tabler/icons-react-native/IconBell';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/inbox-row';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Button } from '@/components/ui/button';
import { useInbox } from '@/hooks/notifications/use-inbox';
import { markAllRead } from '@/services/notifications/read-marks';

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const newest = inbox.data?.find(({ read }) => !read);
  const markAll = newest && (
    <Button
      grow
      kind="secondary"
      icon={IconChecks}
      label={t('notifications.markAll')}
      onPress={() => markAllRead(newest)}
    />
  );
  return (
    <ListScreen title={t('notifications.title')} footer={markAll}>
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
