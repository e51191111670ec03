import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/news/post';

import type { PostControl } from '@/hooks/news/use-post-form';
import { formatDateTime } from '@/lib/format';

import { Card, Section } from '../../ui/card';
import { FormChoice } from '../../ui/form-fields';
import { Article } from '../article';
import { DeliverySummary, SummaryLine } from '../delivery-summary';
import { WordingChanges } from '../wording-changes';
import { HeadCount } from './head-count';

/** `published` is the post that is being corrected. */
export function PreviewStep({ control, published }: { control: PostControl; published: Post | null }) {
  const { t } = useTranslation();
  const values = useWatch({ control, compute: (all) => all });
  const { askAgain, publishAt } = values;
  return (
    <>
      {published && (
        <Section title={t('news.changes.title')} icon={IconHistory}>
          {published.requiresReceipt && (
            <FormChoice
              control={control}
              name="askAgain"
              required
              label={t('news.correct.kind')}
              hint={
                askAgain === null
                  ? undefined
                  : t(askAgain ? 'news.correct.askAgainHint' : 'news.correct.smallFixHint')
              }
              options={[
                { value: false, label: t('news.correct.smallFix') },
                { value: true, label: t('news.correct.askAgain') },
              ]}
            />
          )}
          <WordingChanges before={published} after={values} />
        </Section>
      )}
      <Card>
        <DeliverySummary content={values}>
          {publishAt !== null && (
            <SummaryLine
              icon={IconCalendarTime}
              text={t('news.goesOutAt', { time: formatDateTime(publishAt) })}
            />
          )}
        </DeliverySummary>
        <HeadCount audience={values.audience} />
      </Card>
      <Article wording={values} />
    </>
  );
}
