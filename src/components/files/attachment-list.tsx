import IconDownload from '@tabler/icons-react-native/IconDownload';
import { useTranslation } from 'react-i18next';

import { useFileInfo } from '@/hooks/files/use-file';
import { describeError } from '@/lib/errors';
import { formatFileSize } from '@/lib/file-size';
import { downloadFile } from '@/services/files/download';

import { IconButton } from '../ui/button';
import { Stack } from '../ui/stack';
import { FileRow, THUMBNAIL } from './file-row';
import { Photo } from './photo';

function UploadedFile({ url }: { url: string }) {
  const { t } = useTranslation();
  const { data: info, error } = useFileInfo(url);
  const name = info?.name ?? t('files.attachment');
  const missing = error ? describeError(error) : t('common.loading');
  return (
    <FileRow
      name={name}
      detail={info ? formatFileSize(info.size) : missing}
      thumbnail={info?.form === 'image' && <Photo url={url} label={name} style={THUMBNAIL} />}
    >
      <IconButton
        icon={IconDownload}
        label={t('files.download', { name })}
        onPress={() => downloadFile(url)}
      />
    </FileRow>
  );
}

/** A record's files under their original names, to download; images also open full screen. */
export function AttachmentList({ urls }: { urls: string[] }) {
  if (urls.length === 0) return null;
  return (
    <Stack gap="sm">
      {[...new Set(urls)].map((url) => (
        <UploadedFile key={url} url={url} />
      ))}
    </Stack>
  );
}
