import IconPhotoPlus from '@tabler/icons-react-native/IconPhotoPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FILE_MAX, MB, type FileScope } from '@domain/files/scope';

import { space } from '@/constants/tokens';
import { useUpload } from '@/hooks/files/use-upload';

import { Button, IconButton } from '../ui/button';
import { Field, type FieldProps } from '../ui/field';
import { Row, Stack } from '../ui/stack';
import { FileChooser } from './file-chooser';
import { Photo } from './photo';
import { UploadProgress } from './upload-progress';

interface Props extends FieldProps {
  scope: FileScope;
  /** File URLs. */
  value: string[];
  onChange: (urls: string[]) => void;
  most: number;
  /** Tells the form while an image is not in `value` yet. */
  onBusyChange?: (busy: boolean) => void;
}

/** A form's images, uploaded as soon as they are chosen. */
export function ImageUploadField({ scope, value, onChange, most, onBusyChange, ...field }: Props) {
  const { t } = useTranslation();
  const upload = useUpload(scope, ({ url }) => onChange([...value, url]), onBusyChange);
  const room = most - value.length;
  return (
    <Field hint={t('files.limits', { count: most, limit: FILE_MAX / MB })} {...field}>
      <Stack gap="sm">
        {value.length > 0 && (
          <Row wrap>
            {value.map((url, index) => {
              const name = t('files.imageNumber', { number: index + 1 });
              return (
                <View key={url}>
                  <Photo url={url} label={name} among={value} style={styles.tile} />
                  <IconButton
                    kind="secondary"
                    icon={IconX}
                    label={t('files.remove', { name })}
                    onPress={() => onChange(value.filter((other) => other !== url))}
                    style={styles.remove}
                  />
                </View>
              );
            })}
          </Row>
        )}
        <UploadProgress upload={upload} />
        <Row>
          <FileChooser title={t('files.addImage')} takes="images" room={room} onPicked={upload.start}>
            {(open) => (
              <Button
                kind="secondary"
                icon={IconPhotoPlus}
                label={t('files.addImage')}
                disabled={!!upload.file || room <= 0}
                onPress={open}
              />
            )}
          </FileChooser>
        </Row>
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { width: 136, height: 136 },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
});
