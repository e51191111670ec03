import IconNews from '@tabler/icons-react-native/IconNews';
import { useTranslation } from 'react-i18next';

import { useCan } from '@/hooks/auth/use-me';
import { useFeed } from '@/hooks/news/use-feed';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { formatAgo } from '@/lib/format';

import { Widget } from '../home/widget';
import { ListRow } from '../ui/list-row';
import { RequiredReadsWidget } from './required-reads-widget';

function LatestNewsWidget() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Widget
      title={t('news.latest')}
      icon={IconNews}
      accent="info"
      query={useFeed()}
      renderRow={({ id, title, publishedAt }) => (
        <ListRow
          title={title}
          subtitle={publishedAt ? formatAgo(publishedAt) : undefined}
          onPress={() => navigation.navigate('Post', { postId: id })}
        />
      )}
      empty={t('news.empty.forReaders')}
      onViewAll={() => navigation.navigate('Tabs', { screen: 'News' })}
    />
  );
}

/** Guests are seldom asked to confirm anything, so their Home would be bare without the latest posts. */
export function NewsWidgets() {
  const staff = useCan('staff');
  return (
    <>
      <RequiredReadsWidget />
      {!staff && <LatestNewsWidget />}
    </>
  );
}
