import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { sameSet } from '@domain/common/lists';
import { compareWordings } from '@domain/markdown/compare';
import { imagesOf, type Wording } from '@domain/news/content';

import { DifferenceView } from '../markdown/difference-view';
import { Text } from '../ui/text';

export function WordingChanges({ before, after }: { before: Wording; after: Wording }) {
  const { t } = useTranslation();
  const asText = ({ title, body }: Wording) =>
    before.title === after.title ? body : `# ${title}\n\n${body}`;
  const [old, current] = [asText(before), asText(after)];
  const difference = useMemo(() => compareWordings(old, current), [old, current]);
  return (
    <>
      <DifferenceView difference={difference} />
      {!sameSet(imagesOf(before), imagesOf(after)) && <Text kind="strong">{t('news.changes.images')}</Text>}
    </>
  );
}
