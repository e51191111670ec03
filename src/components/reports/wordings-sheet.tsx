import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadReport } from '@domain/reports/report';

import { useRevision } from '@/hooks/news/use-post';
import { formatDateTime } from '@/lib/format';

import { LongMarkdown } from '../markdown/long-markdown';
import { MarkdownImage } from '../markdown/markdown-image';
import { Loaded } from '../templates/loaded';
import { Chips } from '../ui/chips';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Each wording of the post, exactly as readers had it before them. */
export function WordingsSheet({ report, onClose }: { report: ReadReport; onClose: () => void }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(report.wordings.at(-1)?.revision ?? 1);
  const wording = useRevision(report.postId, shown);
  const options = report.wordings.map(({ revision }) => ({
    value: revision,
    label: t('reports.version', { revision }),
  }));
  return (
    <Sheet title={t('reports.wordings.title')} onClose={onClose}>
      <Chips label={t('reports.wordings.title')} options={options} value={shown} onChange={setShown} />
      <Loaded query={wording}>
        {({ title, body, imageUrls, createdAt, asksToConfirm }) => (
          <>
            <Text kind="small" ink="muted">
              {t(asksToConfirm ? 'reports.wordings.asked' : 'reports.wordings.notAsked', {
                time: formatDateTime(createdAt),
              })}
            </Text>
            <Text kind="figure" level={3}>
              {title}
            </Text>
            <LongMarkdown body={body} />
            {imageUrls.map((url) => (
              <MarkdownImage key={url} url={url} description="" />
            ))}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
