import IconUpload from '@tabler/icons-react-native/IconUpload';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import { useTranslation } from 'react-i18next';

import { MB, scopeLimits } from '@domain/files/scope';

import { useFileInfo } from '@/hooks/files/use-file';
import { useUpload } from '@/hooks/files/use-upload';
import { formatFileSize, formatPlayTime } from '@/lib/file-size';
import { pickVideo } from '@/services/files/pick-video';

import { FileRow } from '../files/file-row';
import { UploadProgress } from '../files/upload-progress';
import { Button } from '../ui/button';
import { Field, type FieldProps } from '../ui/field';
import { Row, Stack } from '../ui/stack';

function UploadedVideo({ url }: { url: string }) {
  const { t } = useTranslation();
  const { data: info } = useFileInfo(url);
  const detail = info && `${formatPlayTime(info.durationSec ?? 0)} · ${formatFileSize(info.size)}`;
  return <FileRow icon={IconVideo} name={info?.name ?? t('video.name')} detail={detail} />;
}

interface Props extends FieldProps {
  courseId: string;
  videoUrl: string | null;
  onChange: (video: { videoUrl: string; durationSec: number }) => void;
  /** Tells the form while an upload is open, which unmounting this field would end. */
  onBusyChange?: (busy: boolean) => void;
}

/** A lesson's video. An interrupted upload goes on where it stopped; one that phones could not play is refused. */
export function VideoUploadField({ courseId, videoUrl, onChange, onBusyChange, ...field }: Props) {
  const { t } = useTranslation();
  const upload = useUpload(
    { kind: 'course', id: courseId },
    ({ url, durationSec = 0 }) => onChange({ videoUrl: url, durationSec }),
    onBusyChange,
  );
  return (
    <Field hint={t('video.limits', { limit: scopeLimits.course.most / MB })} {...field}>
      <Stack gap="sm">
        {!!videoUrl && <UploadedVideo url={videoUrl} />}
        <UploadProgress upload={upload} />
        <Row>
          <Button
            kind="secondary"
            icon={IconUpload}
            label={t(videoUrl ? 'video.replace' : 'video.upload')}
            disabled={!!upload.file && !upload.failure}
            onPress={() => pickVideo().then(upload.start)}
          />
        </Row>
      </Stack>
    </Field>
  );
}
