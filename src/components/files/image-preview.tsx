import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconX from '@tabler/icons-react-native/IconX';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomOut from '@tabler/icons-react-native/IconZoomOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';
import { useFileInfo } from '@/hooks/files/use-file';
import { useZoom, ZOOM_MAX } from '@/hooks/files/use-zoom';
import { useKeys } from '@/hooks/ui/use-keys';
import { themedStyles } from '@/lib/theme';
import { downloadFile } from '@/services/files/download';

import { IconButton } from '../ui/button';
import { ConfirmHost } from '../ui/confirm-host';
import { Overlay } from '../ui/overlay';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ToastHost } from '../ui/toast-host';
import { FileImage } from './file-image';

const ZOOM_STEP = 2;

interface Props {
  urls: string[];
  /** The one to start with. */
  first?: string;
  onClose: () => void;
}

/** Images over the whole screen, to zoom, page through and save. Render it only while it is open. */
export function ImagePreview({ urls, first = '', onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(Math.max(urls.indexOf(first), 0));
  const { scale, zoomBy, pan, handlers, transform } = useZoom();
  const url = urls[index] ?? first;
  const name = useFileInfo(url).data?.name ?? t('files.photo');

  function turn(by: number) {
    zoomBy(0);
    setIndex((index + by + urls.length) % urls.length);
  }

  const sideways = (by: number) => (scale > 1 ? pan(by, 0) : turn(by));
  useKeys({
    ArrowLeft: () => sideways(-1),
    ArrowRight: () => sideways(1),
    ArrowUp: () => pan(0, -1),
    ArrowDown: () => pan(0, 1),
  });

  return (
    <Overlay label={name} onClose={onClose}>
      <View
        style={[
          styles.page,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton icon={IconX} label={t('common.close')} onPress={onClose} />
          <Text kind="heading" level={2} numberOfLines={1} grow>
            {name}
          </Text>
          <IconButton
            icon={IconDownload}
            label={t('files.download', { name })}
            onPress={() => downloadFile(url)}
          />
        </Row>
        <View style={styles.stage} {...handlers}>
          <FileImage
            url={url}
            rendition="full"
            label={name}
            fit="contain"
            style={[StyleSheet.absoluteFill, { transform }]}
          />
        </View>
        <Row justify="center" style={styles.bar}>
          <IconButton
            icon={IconZoomOut}
            label={t('files.zoomOut')}
            repeats
            disabled={scale === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          {urls.length > 1 && (
            <>
              <IconButton
                icon={IconChevronLeft}
                label={t('files.previous')}
                repeats
                onPress={() => turn(-1)}
              />
              <Text kind="label">{t('common.shownOf', { shown: index + 1, total: urls.length })}</Text>
              <IconButton icon={IconChevronRight} label={t('files.next')} repeats onPress={() => turn(1)} />
            </>
          )}
          <IconButton
            icon={IconZoomIn}
            label={t('files.zoomIn')}
            repeats
            disabled={scale === ZOOM_MAX}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </Row>
      </View>
      <ConfirmHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.card },
  bar: { padding: space.sm },
  // Without `touchAction`, a browser takes the pinch for itself and zooms the page.
  stage: { flex: 1, overflow: 'hidden', touchAction: 'none' },
}));
