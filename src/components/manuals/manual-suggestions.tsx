import IconBulb from '@tabler/icons-react-native/IconBulb';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ONLY_MANUALS } from '@domain/search/hit';

import { useSearch } from '@/hooks/search/use-search';
import { useSearchableManuals } from '@/hooks/search/use-searchable-manuals';
import { useSettled } from '@/hooks/ui/use-settled';

import { HitRow } from '../search/hit-row';
import { Divider, Section } from '../ui/card';

const SHOWN = 3;

function Suggestions({ subject }: { subject: string }) {
  const { t } = useTranslation();
  useSearchableManuals();
  const hits = useSearch(subject, { kinds: ONLY_MANUALS, loose: true }).data?.slice(0, SHOWN);
  if (!hits?.length) return null;
  return (
    <Section title={t('manuals.suggestions.title')} icon={IconBulb} flush>
      {hits.map((hit, index) => (
        <Fragment key={hit.id}>
          {index > 0 && <Divider />}
          <HitRow hit={hit} />
        </Fragment>
      ))}
    </Section>
  );
}

/** The manuals that may answer a ticket with this subject; nothing if there are none. */
export function ManualSuggestions({ subject }: { subject: string }) {
  // Waiting for a pause keeps the form from jumping with each letter.
  const settled = useSettled(subject.trim());
  return settled ? <Suggestions subject={settled} /> : null;
}
