import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { useStream } from '@/hooks/video/use-stream';
import { describeError } from '@/lib/errors';
import type { PlaybackEvents } from '@/services/playback';
import { useOnline } from '@/stores/connection';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';
import { StreamView } from './stream-view';

/** On a phone the stage follows a video that was filmed upright, as far as leaves room for what is beneath. */
const [WIDE, TALL] = [16 / 9, 3 / 4];

interface Props extends PlaybackEvents {
  /** A lesson's `videoUrl`. */
  url: string;
  /** What the video is called, for screen readers. */
  label: string;
  /** Where to begin, in seconds. Only its first value counts. */
  startAt?: number;
}

type AttemptProps = Omit<Props, 'startAt'> &
  Pick<ComponentProps<typeof StreamView>, 'positionRef'> & { onRetry: () => void };

/** One try at playing, with a grant of its own. */
function Attempt({ url, label, onRetry, ...playback }: AttemptProps) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const { data: stream, error } = useStream(url);
  const [broken, setBroken] = useState(false);

  if (error || broken) {
    return (
      <Card>
        <EmptyState
          icon={IconAlertCircle}
          accent="danger"
          title={t('video.failed')}
          message={describeError(error)}
        >
          <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </Card>
    );
  }
  const aspectRatio = stream && !tablet && stream.shape < WIDE ? Math.max(stream.shape, TALL) : WIDE;
  return (
    <View role="group" aria-label={label} style={[styles.stage, { aspectRatio }]}>
      {stream ? (
        <StreamView {...playback} address={stream.address} onFailed={() => setBroken(true)} />
      ) : (
        <Spinner ink="onSolid" large />
      )}
    </View>
  );
}

function Viewing({ startAt = 0, ...video }: Props) {
  const { t } = useTranslation();
  const positionRef = useRef(startAt);
  const [tries, setTries] = useState(0);
  return useOnline() ? (
    <Attempt key={tries} {...video} positionRef={positionRef} onRetry={() => setTries(tries + 1)} />
  ) : (
    <Card>
      <EmptyState
        icon={IconWifiOff}
        accent="warning"
        title={t('video.offline')}
        message={t('common.notOffline.message')}
      />
    </Card>
  );
}

/** Plays an uploaded video with the system's controls. After a lost connection it carries on where it was. */
export const VideoPlayer = (props: Props) => <Viewing key={props.url} {...props} />;

const styles = StyleSheet.create({
  stage: {
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
});
