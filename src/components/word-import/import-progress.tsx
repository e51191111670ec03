import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { useTranslation } from 'react-i18next';

import type { ManualImport } from '@domain/word-import/import';

import { LeadCard } from '../templates/detail-screen';
import { Page } from '../templates/page';
import { Screen } from '../templates/screen';
import { IconTile } from '../ui/icon';
import { ProgressBar } from '../ui/progress-bar';
import { Spinner } from '../ui/spinner';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { DiscardButton } from './discard-button';

export function ImportProgress({ record }: { record: ManualImport }) {
  const { t } = useTranslation();
  const doing =
    record.status === 'reading'
      ? t('wordImport.reading')
      : t('wordImport.writing', { number: record.written + 1, total: record.drafts.length });
  return (
    <Screen title={t('wordImport.title')}>
      <Page>
        <LeadCard
          leading={<IconTile icon={IconFileImport} size={48} accent="info" />}
          title={record.choices.name}
          subtitle={record.fileName}
        >
          <ProgressBar share={record.progress} label={doing} />
          <Row>
            <Spinner />
            <Text kind="label" grow>
              {doing}
            </Text>
          </Row>
          <Text kind="small" ink="muted">
            {t('wordImport.mayLeave')}
          </Text>
        </LeadCard>
        <DiscardButton record={record} />
      </Page>
    </Screen>
  );
}
