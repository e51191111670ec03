import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Wording } from '@domain/news/content';

import { useLayout } from '@/hooks/ui/use-layout';

import { Photo } from '../files/photo';
import { LongMarkdown } from '../markdown/long-markdown';
import { Card, Divider } from '../ui/card';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

interface Props {
  wording: Wording;
  badges?: ReactNode;
  byline?: ReactNode;
  /** Stands between the heading and the text. */
  notice?: ReactNode;
  /** Follows the text and images. */
  children?: ReactNode;
}

/** A post as its readers see it, on its own screen and in the editor's preview. */
export function Article({ wording: { title, body, imageUrls }, badges, byline, notice, children }: Props) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  return (
    <Card>
      <Stack gap="sm">
        {badges}
        <Text kind="display" level={2} selectable>
          {title}
        </Text>
        {byline}
      </Stack>
      {notice}
      <Divider />
      <LongMarkdown body={body} />
      {imageUrls.map((url, index) => (
        <Photo
          key={url}
          url={url}
          among={imageUrls}
          rendition={tablet ? 'full' : 'small'}
          label={t('files.imageNumber', { number: index + 1 })}
        />
      ))}
      {children}
    </Card>
  );
}
