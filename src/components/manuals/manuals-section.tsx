import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ONLY_MANUALS } from '@domain/search/hit';

import { useCan } from '@/hooks/auth/use-me';
import { useSearchableManuals } from '@/hooks/search/use-searchable-manuals';

import { HitList } from '../search/hit-list';
import { SearchFrame } from '../search/search-frame';
import { DownloadProgress } from './download-progress';
import { EditorLinks } from './editor-links';
import { ManualTree } from './manual-tree';

export function ManualsSection() {
  const { t } = useTranslation();
  const editor = useCan('editor');
  const [query, setQuery] = useState('');
  useSearchableManuals();
  return (
    <SearchFrame
      label={t('manuals.search')}
      value={query}
      onChangeText={setQuery}
      between={<DownloadProgress />}
    >
      {query.trim() ? (
        <HitList query={query} kinds={ONLY_MANUALS} />
      ) : (
        <ManualTree header={editor && <EditorLinks />} />
      )}
    </SearchFrame>
  );
}
