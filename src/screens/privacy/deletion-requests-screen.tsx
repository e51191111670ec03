import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deletionRequest, type DeletionRequest } from '@domain/privacy/deletion';

import { RequestCard } from '@/components/privacy/request-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Segments } from '@/components/ui/segments';
import { useShowing } from '@/hooks/notifications/use-showing';
import { useRequests } from '@/hooks/privacy/use-deletion-requests';

export function DeletionRequestsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequest['status']>('pending');
  useShowing('/deletion-requests');
  const options = deletionRequest.shape.status.options.map((value) => ({
    value,
    label: t(`privacy.states.${value}`),
  }));
  return (
    <ListScreen
      title={t('privacy.admin.title')}
      toolbar={<Segments options={options} value={status} onChange={setStatus} />}
    >
      <RecordList
        query={useRequests(status)}
        // The key keeps an open sheet from passing to another person's request when rows are recycled.
        renderRow={(request) => <RequestCard key={request.id} request={request} />}
        empty={{
          icon: IconShieldCheck,
          title: t(`privacy.admin.empty.${status}`),
          message: t('privacy.admin.empty.message'),
        }}
      />
    </ListScreen>
  );
}
