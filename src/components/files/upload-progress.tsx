import IconUpload from '@tabler/icons-react-native/IconUpload';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';

import type { Upload } from '@/hooks/files/use-upload';
import { describeError } from '@/lib/errors';
import { formatFileSize } from '@/lib/file-size';
import { isRefusal } from '@/lib/refusals';

import { Button, IconButton } from '../ui/button';
import { Stack } from '../ui/stack';
import { FileRow } from './file-row';
import { RetryNotice } from './retry-notice';

/** The file that `useUpload` is working on: its progress, or why it failed and Retry. Nothing while it is idle. */
export function UploadProgress({ upload: { file, share, failure, retry, cancel } }: { upload: Upload }) {
  const { t } = useTranslation();
  if (!file) return null;
  const { name, size } = file;
  const detail = t('files.progress', { sent: formatFileSize(share * size), size: formatFileSize(size) });
  return (
    <Stack gap="sm">
      {!isRefusal(failure) && (
        <FileRow name={name} icon={IconUpload} detail={detail} share={share}>
          {!failure && <IconButton icon={IconX} label={t('files.cancel', { name })} onPress={cancel} />}
        </FileRow>
      )}
      {!!failure && (
        <RetryNotice message={describeError(failure)} onRetry={isRefusal(failure) ? undefined : retry}>
          <Button
            kind="secondary"
            label={t(isRefusal(failure) ? 'common.close' : 'common.cancel')}
            onPress={cancel}
          />
        </RetryNotice>
      )}
    </Stack>
  );
}
