import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Rendition } from '@domain/files/scope';

import { radius } from '@/constants/tokens';

import { Touchable } from '../ui/touchable';
import { FileImage } from './file-image';
import { ImagePreview } from './image-preview';

interface Props {
  url: string;
  /** What it shows, if that is known. */
  label?: string;
  /** The images to page through in the preview; this one is among them. */
  among?: string[];
  rendition?: Rendition;
  /** A fixed size, to which the image is cropped. Without it, it keeps its shape and takes the width that it needs. */
  style?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
}

const TALLEST = 560;
const PHONE_WIDTH = 360;

/** A portrait is narrowed to fit a laptop's screen, but stays as wide as on a phone. */
function shapeOf({ width, height }: { width: number; height: number }): ViewStyle {
  const aspectRatio = width / height;
  return { aspectRatio, maxWidth: Math.min(width, Math.max(TALLEST * aspectRatio, PHONE_WIDTH)) };
}

/** An uploaded image that opens full screen when it is tapped. */
export function Photo({ url, label, among = [url], rendition, style, onLongPress }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [shape, setShape] = useState<ViewStyle>({ aspectRatio: 3 / 2 });
  return (
    <>
      <Touchable
        aria-label={label ? t('files.enlargeNamed', { name: label }) : t('files.enlarge')}
        onPress={() => setOpen(true)}
        onLongPress={onLongPress}
        style={style ?? [styles.natural, shape]}
      >
        <FileImage
          url={url}
          label={label}
          rendition={rendition}
          style={styles.image}
          onLoad={style ? undefined : (size) => setShape(shapeOf(size))}
        />
      </Touchable>
      {open && <ImagePreview urls={among} first={url} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  natural: { width: '100%' },
  image: { flex: 1, borderRadius: radius.control },
});
