import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '@domain/common/fields';
import { EXPORT_FORMATS, type ExportOrder } from '@domain/reports/commands';
import type { ReadReport } from '@domain/reports/report';

import { useLayout } from '@/hooks/ui/use-layout';
import { formatDateTime } from '@/lib/format';
import { usePreferences } from '@/lib/preferences';
import { runCommand } from '@/services/commands';
import { saveFile } from '@/services/save-file';

import { Button, IconButton } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

const TIME_LIMIT = 3 * MINUTE;
const icons = { csv: IconFileSpreadsheet, page: IconPrinter };

export function ExportButton({ report: { postId, asOf, at } }: { report: ReadReport }) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const locale = usePreferences((preferences) => preferences.locale);
  const [open, setOpen] = useState(false);
  const opener = { icon: IconDownload, label: t('reports.export.title'), onPress: () => setOpen(true) };

  async function save(format: ExportOrder['format']) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await saveFile(
      await runCommand('reports.export', { postId, asOf, format, locale, timeZone }, TIME_LIMIT),
    );
    setOpen(false);
  }

  return (
    <>
      {tablet ? <Button kind="secondary" {...opener} /> : <IconButton {...opener} />}
      {open && (
        <Sheet title={opener.label} onClose={() => setOpen(false)}>
          <Text kind="small">{t('reports.export.message', { time: formatDateTime(at) })}</Text>
          {EXPORT_FORMATS.map((format) => (
            <Stack key={format} gap="xs">
              <Button
                kind="secondary"
                icon={icons[format]}
                label={t(`reports.export.${format}`)}
                onPress={() => save(format)}
              />
              <Text kind="caption" ink="muted" center>
                {t(`reports.export.${format}Hint`)}
              </Text>
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}
