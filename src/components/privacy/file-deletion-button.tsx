import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import type { User } from '@domain/people/user';

import { useLatestRequest } from '@/hooks/privacy/use-deletion-requests';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';

/** For admins: files a deletion request for a leaver, or leads to the one that is pending. */
export function FileDeletionButton({ person }: { person: Pick<User, 'id' | 'displayName'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pending = useLatestRequest(person.id).data?.[0]?.status === 'pending';
  const openRequests = () => navigation.navigate('DeletionRequests');

  async function file() {
    const agreed = await confirm({
      title: t('privacy.admin.fileQuestion', { name: person.displayName }),
      message: t('privacy.admin.fileConsequence'),
      action: t('privacy.admin.fileAction'),
    });
    if (agreed) await runCommand('privacy.file', { userId: person.id }).then(openRequests);
  }

  return (
    <Button
      kind="danger"
      icon={IconTrash}
      label={t(pending ? 'privacy.admin.openRequest' : 'privacy.admin.file')}
      onPress={pending ? openRequests : file}
    />
  );
}
