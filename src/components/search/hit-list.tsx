import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useTranslation } from 'react-i18next';

import type { SearchKind } from '@domain/search/hit';

import { space } from '@/constants/tokens';
import { useSearch } from '@/hooks/search/use-search';

import { RecordList } from '../templates/record-list';
import { Divider } from '../ui/card';
import { Text } from '../ui/text';
import { HitRow } from './hit-row';

interface Props {
  query: string;
  /** Keep it stable: a new list searches anew. */
  kinds: readonly SearchKind[];
  named?: boolean;
  /** Whether more records are on their way to the device. */
  fetching?: boolean;
}

/** What a search finds, the best first, above a count. */
export function HitList({ query, kinds, named, fetching }: Props) {
  const { t } = useTranslation();
  const search = useSearch(query, { kinds });
  const final = !search.indexing && !fetching ? search.data : undefined;
  return (
    <>
      <RecordList
        query={{ ...search, data: search.data?.length ? search.data : final }}
        layout="rows"
        reorders
        topWith={query}
        renderRow={(hit) => <HitRow hit={hit} named={named} />}
        empty={{ icon: IconSearchOff, title: t('search.none.title'), message: t('search.none.message') }}
      />
      <Divider />
      <Text kind="overline" ink="muted" center aria-live="polite" style={{ padding: space.sm }}>
        {final ? t('search.count', { count: final.length }) : t('search.indexing')}
      </Text>
    </>
  );
}
