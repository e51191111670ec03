import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Attachment } from '@domain/files/file';
import type { Rendition } from '@domain/files/scope';

import { useAttachmentUri, useImageUri } from '@/hooks/files/use-file';
import { themedStyles } from '@/lib/theme';

import { Icon } from '../ui/icon';

export interface PictureProps {
  /** Read out in place of the image. Without it, the image is decoration. */
  label?: string;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Shows nothing until the image is there, so that what lies beneath stays visible. */
  bare?: boolean;
  onLoad?: (size: { width: number; height: number }) => void;
}

function Picture({
  uri,
  failed,
  label = '',
  style,
  fit,
  bare,
  onLoad,
}: PictureProps & { uri?: string; failed?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, !bare && styles.filled, style]}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label}
          contentFit={fit}
          // The file is on the device already, and a second copy would outlive signing out.
          cachePolicy="none"
          draggable={false}
          onLoad={({ source }) => onLoad?.(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failed && !bare && <Icon icon={IconPhotoOff} ink="muted" label={t('files.imageUnavailable')} />}
    </View>
  );
}

/** An uploaded image, fetched with the person's token. Once seen, it shows offline too. */
export function FileImage({
  url,
  rendition = 'small',
  ...picture
}: PictureProps & { url: string; rendition?: Rendition }) {
  return <Picture key={url} {...picture} {...useImageUri(url, rendition)} />;
}

/** An image that is still on the device. */
export function AttachmentImage({ attachment, ...picture }: PictureProps & { attachment: Attachment }) {
  return <Picture key={attachment.id} {...picture} uri={useAttachmentUri(attachment)} />;
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.fill },
}));
