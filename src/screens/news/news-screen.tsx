import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconNews from '@tabler/icons-react-native/IconNews';
import { useTranslation } from 'react-i18next';

import { PostCard, PostCardById } from '@/components/news/post-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import type { TabProps } from '@/constants/routes';
import { useCan } from '@/hooks/auth/use-me';
import { useFeed, useOwedReads } from '@/hooks/news/use-feed';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

export function NewsScreen({ route, navigation }: TabProps<'News'>) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isEditor = useCan('editor');
  const [feed, owed] = [useFeed(), useOwedReads()];
  const owedOnly = route.params?.show === 'owed';

  const views = (
    <Segments
      options={[
        { value: 'all', label: t('news.all') },
        { value: 'owed', label: t('news.owed.view', { number: owed.count }) },
      ]}
      value={owedOnly ? 'owed' : 'all'}
      onChange={(view) => navigation.setParams({ show: view === 'owed' ? view : undefined })}
    />
  );
  return (
    <ListScreen
      title={t('news.title')}
      toolbar={(owedOnly || !!owed.count) && views}
      refreshes={owedOnly ? owed : feed}
      create={isEditor && { label: t('news.editor.new'), onPress: () => navigate('NewPost') }}
      actions={
        isEditor && (
          <IconButton
            icon={IconFolder}
            label={t('news.manage.title')}
            onPress={() => navigate('ManageNews')}
          />
        )
      }
    >
      {owedOnly ? (
        <RecordList
          key="owed"
          query={owed}
          renderRow={({ postId }) => <PostCardById postId={postId} />}
          empty={{ icon: IconChecks, title: t('news.owed.done'), message: t('news.owed.none') }}
        />
      ) : (
        <RecordList
          query={feed}
          renderRow={(post) => <PostCard post={post} />}
          empty={{
            icon: IconNews,
            title: t('news.empty.title'),
            message: t(isEditor ? 'news.empty.forEditors' : 'news.empty.forReaders'),
          }}
        />
      )}
    </ListScreen>
  );
}
