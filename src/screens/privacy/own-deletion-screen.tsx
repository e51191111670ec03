import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { DeletionEffects } from '@/components/privacy/deletion-effects';
import { DetailScreen } from '@/components/templates/detail-screen';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/auth/use-me';
import { requestOwnDeletion, useLatestRequest } from '@/hooks/privacy/use-deletion-requests';
import { formatDate } from '@/lib/format';
import { runCommand } from '@/services/commands';

export function OwnDeletionScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const query = useLatestRequest(me.id);
  const pending = query.data?.find(({ status }) => status === 'pending');
  const footer = pending ? (
    <Button
      grow
      kind="secondary"
      label={t('privacy.request.withdraw')}
      onPress={() => runCommand('privacy.withdraw', {})}
    />
  ) : (
    <Button
      grow
      kind="danger"
      icon={IconTrash}
      label={t('privacy.request.action')}
      onPress={() => requestOwnDeletion(me.id)}
    />
  );
  return (
    <DetailScreen
      title={t('privacy.request.title')}
      query={query}
      footer={query.data && !pending?.filedByAdmin && footer}
    >
      {([request]) => (
        <>
          {!request && <Callout message={t('privacy.request.intro')} />}
          {request?.status === 'pending' && (
            <Callout
              accent="warning"
              message={t(request.filedByAdmin ? 'privacy.request.filed' : 'privacy.request.pending', {
                date: formatDate(request.createdAt),
              })}
            />
          )}
          {request?.status === 'rejected' && (
            <Callout
              accent="danger"
              message={t('privacy.request.rejected', { date: formatDate(request.createdAt) })}
            >
              <Text kind="strong">{request.reason}</Text>
            </Callout>
          )}
          <DeletionEffects />
        </>
      )}
    </DetailScreen>
  );
}
