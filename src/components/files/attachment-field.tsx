import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@domain/files/file';
import { FILE_MAX, MB } from '@domain/files/scope';

import { keepAttachment } from '@/services/files/attachments';
import type { PickedFile } from '@/services/files/pick';

import { Button, IconButton } from '../ui/button';
import { Field, type FieldProps } from '../ui/field';
import { Row, Stack } from '../ui/stack';
import { FileChooser } from './file-chooser';
import { LocalAttachments } from './local-attachments';

interface Props {
  /** Plain data that survives a restart: keep it in a draft, and hand it to `enqueue`. */
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  /** How many there may be in all. */
  most: number;
  takes?: 'images' | 'anything';
}

/** Adds attachments; `compact` is an icon for a composer, which shows them with `LocalAttachments`. */
export function AttachButton({
  value,
  onChange,
  most,
  takes = 'anything',
  compact,
}: Props & { compact?: boolean }) {
  const { t } = useTranslation();
  const room = most - value.length;
  const button =
    takes === 'images'
      ? { icon: IconPhoto, label: t('files.attachPhoto'), disabled: room <= 0 }
      : { icon: IconPaperclip, label: t('files.attach'), disabled: room <= 0 };
  const add = async (files: PickedFile[]) =>
    onChange([...value, ...(await Promise.all(files.map(keepAttachment)))]);
  return (
    <FileChooser title={button.label} takes={takes} room={room} onPicked={add}>
      {(open) =>
        compact ? (
          <IconButton {...button} onPress={open} />
        ) : (
          <Button {...button} kind="secondary" onPress={open} />
        )
      }
    </FileChooser>
  );
}

/** A form's attachments, for a record that goes through the outbox. It works offline. */
export function AttachmentField({ label, hint, error, ...choice }: Props & FieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      label={label}
      error={error}
      hint={hint ?? t('files.limits', { count: choice.most, limit: FILE_MAX / MB })}
    >
      <Stack gap="sm">
        <LocalAttachments attachments={choice.value} onChange={choice.onChange} />
        <Row>
          <AttachButton {...choice} />
        </Row>
      </Stack>
    </Field>
  );
}
