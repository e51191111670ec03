import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { sameSet } from '@domain/common/lists';
import { compareWordings } from '@domain/markdown/compare';
import type { Wording } from '@domain/news/content';

import { DifferenceView } from '../markdown/difference-view';
import { Text } from '../ui/text';

const asText = ({ title, body }: Wording) => `# ${title}\n\n${body}`;

export function WordingChanges({ before, after }: { before: Wording; after: Wording }) {
  const { t } = useTranslation();
  const [old, current] = [asText(before), asText(after)];
  const difference = useMemo(() => compareWordings(old, current), [old, current]);
  return (
    <>
      <DifferenceView difference={difference} />
      {!sameSet(before.imageUrls, after.imageUrls) && <Text kind="strong">{t('news.changes.images')}</Text>}
    </>
  );
}
