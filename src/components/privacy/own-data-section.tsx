import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { useLatestRequest } from '@/hooks/privacy/use-deletion-requests';
import { useOwnDataDownload } from '@/hooks/privacy/use-own-data-download';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Divider, Section } from '../ui/card';
import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Spinner } from '../ui/spinner';
import { RequestBadge } from './request-badge';

export function OwnDataSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const request = useLatestRequest(useMe().id).data?.[0];
  const { download, phase } = useOwnDataDownload();
  return (
    <Section title={t('privacy.title')} icon={IconShieldLock} flush>
      <ListRow
        title={t('privacy.download.title')}
        subtitle={t(`privacy.download.${phase ?? 'hint'}`)}
        leading={<IconTile icon={IconDownload} />}
        trailing={!!phase && <Spinner />}
        aria-busy={!!phase}
        onPress={download}
      />
      <Divider />
      <ListRow
        title={t('privacy.request.title')}
        subtitle={request ? undefined : t('privacy.request.hint')}
        leading={<IconTile icon={IconTrash} accent="danger" />}
        onPress={() => navigation.navigate('OwnDeletion')}
      >
        {request && <RequestBadge request={request} />}
      </ListRow>
    </Section>
  );
}
