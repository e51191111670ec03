import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useTranslation } from 'react-i18next';

import { PostCard } from '@/components/news/post-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Segments } from '@/components/ui/segments';
import type { RouteProps } from '@/constants/routes';
import { usePostsInStatus } from '@/hooks/news/use-feed';

const STATUSES = ['draft', 'scheduled', 'archived'] as const;
const icons = { draft: IconPencil, scheduled: IconCalendarTime, archived: IconArchive };

/** The posts that readers do not see. */
export function ManageNewsScreen({ route, navigation }: RouteProps<'ManageNews'>) {
  const { t } = useTranslation();
  const status = STATUSES.find((known) => known === route.params?.status) ?? 'draft';
  const posts = usePostsInStatus(status);
  return (
    <ListScreen
      title={t('news.manage.title')}
      create={{ label: t('news.editor.new'), onPress: () => navigation.navigate('NewPost') }}
      toolbar={
        <Segments
          options={STATUSES.map((value) => ({ value, label: t(`news.manage.${value}.view`) }))}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      }
    >
      <RecordList
        key={status}
        query={posts}
        renderRow={(post) => <PostCard post={post} />}
        empty={{
          icon: icons[status],
          title: t(`news.manage.${status}.none`),
          message: t(`news.manage.${status}.hint`),
        }}
      />
    </ListScreen>
  );
}
