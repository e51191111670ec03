import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SEARCH_KINDS, type SearchKind } from '@domain/search/hit';

import { DownloadProgress } from '@/components/manuals/download-progress';
import { HitList } from '@/components/search/hit-list';
import { SearchFrame } from '@/components/search/search-frame';
import { Page } from '@/components/templates/page';
import { Screen } from '@/components/templates/screen';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { Segments } from '@/components/ui/segments';
import { useCan } from '@/hooks/auth/use-me';
import { useSearchableCourses } from '@/hooks/search/use-searchable-courses';
import { useSearchableManuals } from '@/hooks/search/use-searchable-manuals';
import { useSearchablePosts } from '@/hooks/search/use-searchable-posts';

export function SearchScreen() {
  const { t } = useTranslation();
  const staff = useCan('staff');
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<SearchKind | 'all'>('all');
  const shown = staff ? chosen : 'post';
  const kinds = useMemo(() => (shown === 'all' ? SEARCH_KINDS : [shown]), [shown]);
  useSearchableManuals();
  useSearchableCourses();
  const posts = useSearchablePosts();

  const filters = (['all', ...SEARCH_KINDS] as const).map((value) => ({
    value,
    label: t(`search.filters.${value}`),
  }));
  return (
    <Screen title={t('search.title')}>
      <SearchFrame
        autoFocus
        label={t(staff ? 'search.everything' : 'search.onlyNews')}
        value={query}
        onChangeText={setQuery}
        between={
          <>
            {staff && <Segments options={filters} value={chosen} onChange={setChosen} />}
            <DownloadProgress />
            {posts.failed && <Callout accent="warning" message={t('search.newsIncomplete')} />}
          </>
        }
      >
        {query.trim() ? (
          <HitList query={query} kinds={kinds} named={staff} fetching={posts.fetching} />
        ) : (
          <Page>
            <EmptyState
              icon={IconSearch}
              title={t('search.start.title')}
              message={t('search.start.message')}
            />
          </Page>
        )}
      </SearchFrame>
    </Screen>
  );
}
