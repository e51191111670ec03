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
          onLoad={
            style
              ? undefined
              : ({ width, height }) => setShape({ aspectRatio: width / height, maxWidth: width })
          }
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
