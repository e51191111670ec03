import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import { useReadProgress } from '@/hooks/reports/use-report';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';

/** "Readers 3/8" on a published post that asks for confirmation. For editors only. */
export function ReadersLink({ postId, archived }: { postId: string; archived: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useReadProgress(postId);
  const title = data ? t('reports.link', { done: data.confirmed, all: data.asked }) : t('reports.title');
  return (
    <Card flush>
      <ListRow
        title={title}
        aria-label={title}
        subtitle={t(archived ? 'reports.archivedLinkHint' : 'reports.linkHint')}
        leading={<IconTile icon={IconUsers} />}
        onPress={() => navigation.navigate('ReadReport', { postId })}
      />
    </Card>
  );
}
