import { useTranslation } from 'react-i18next';

import { useAdminTasks } from '@/hooks/home/use-admin-tasks';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { NoticeCard } from '../ui/notice-card';

/** What waits for an admin. */
export function AdminNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deletionRequests, failedInvites } = useAdminTasks();
  return (
    <>
      {deletionRequests && (
        <NoticeCard
          accent="warning"
          title={t('privacy.admin.waiting')}
          onPress={() => navigation.navigate('DeletionRequests')}
        />
      )}
      {failedInvites && (
        <NoticeCard
          accent="danger"
          title={t('people.list.someFailed')}
          onPress={() => navigation.navigate('People', { standing: 'failed' })}
        />
      )}
    </>
  );
}
