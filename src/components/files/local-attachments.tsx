import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Attachment } from '@domain/files/file';

import { space } from '@/constants/tokens';
import { formatFileSize } from '@/lib/file-size';
import { discardAttachments } from '@/services/files/attachments';

import { IconButton } from '../ui/button';
import { Stack } from '../ui/stack';
import { AttachmentImage } from './file-image';
import { FileRow, THUMBNAIL } from './file-row';

interface Props {
  attachments: Attachment[];
  /** A waiting item's `progress`. */
  progress?: Record<string, number>;
  /** Gives each a button that removes it. */
  onChange?: (attachments: Attachment[]) => void;
  /** Side by side, which leaves room for the keyboard however many there are. */
  inRow?: boolean;
}

/** Attachments that are still on the device: in a form, or in an item of the outbox. */
export function LocalAttachments({ attachments, progress, onChange, inRow }: Props) {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;

  function remove(file: Attachment) {
    onChange?.(attachments.filter(({ id }) => id !== file.id));
    discardAttachments([file]).catch(console.warn);
  }

  const rows = attachments.map((file) => (
    <View key={file.id} style={inRow && styles.beside}>
      <FileRow
        name={file.name}
        detail={formatFileSize(file.size)}
        share={progress?.[file.id]}
        thumbnail={file.image && <AttachmentImage attachment={file} style={THUMBNAIL} />}
      >
        {onChange && (
          <IconButton
            icon={IconX}
            label={t('files.remove', { name: file.name })}
            onPress={() => remove(file)}
          />
        )}
      </FileRow>
    </View>
  ));
  if (!inRow) return <Stack gap="sm">{rows}</Stack>;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {rows}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm }, beside: { width: 240 } });
