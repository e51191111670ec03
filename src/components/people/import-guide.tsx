import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useTranslation } from 'react-i18next';

import { IMPORT_MEGABYTES_MAX, IMPORT_ROWS_MAX } from '@domain/people/import/records';

import { useMe } from '@/hooks/auth/use-me';
import { saveTemplate } from '@/services/people-files';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Section } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

const COLUMNS = ['email', 'displayName', 'roles', 'locationId', 'locale'] as const;

/** What a file of people must look like. */
export function ImportGuide() {
  const { t } = useTranslation();
  const { locale } = useMe();
  return (
    <Section title={t('people.import.guide')} icon={IconFileSpreadsheet}>
      <Text kind="small">
        {t('people.import.lead', { rows: IMPORT_ROWS_MAX, size: IMPORT_MEGABYTES_MAX })}
      </Text>
      <Stack gap="sm">
        {COLUMNS.map((column) => (
          <Row key={column} align="flex-start">
            <Text kind="strong" style={{ minWidth: 80 }}>
              {t(`people.fields.${column}`)}
            </Text>
            <Text kind="small" ink="muted" grow>
              {t(`people.import.columns.${column}`)}
            </Text>
          </Row>
        ))}
      </Stack>
      <Callout message={t('people.import.promise')} />
      <Row>
        <Button
          kind="secondary"
          icon={IconDownload}
          label={t('people.import.template')}
          onPress={() => saveTemplate(locale)}
        />
      </Row>
    </Section>
  );
}
