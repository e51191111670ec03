import { useTranslation } from 'react-i18next';

import type { Attachment } from '@domain/files/file';
import { FILE_MAX, MB } from '@domain/files/scope';

import { keepAttachments } from '@/services/files/attachments';

import { Field, type FieldProps } from '../ui/field';
import { Row, Stack } from '../ui/stack';
import { AttachButton } from './attach-button';
import { LocalAttachments } from './local-attachments';

interface Props extends FieldProps {
  /** Plain data that survives a restart: keep it in a draft, and hand it to `enqueue`. */
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  /** How many there may be in all. */
  most: number;
}

/** A form's attachments, for a record that goes through the outbox. It works offline. */
export function AttachmentField({ value, onChange, most, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Field hint={t('files.limits', { count: most, limit: FILE_MAX / MB })} {...field}>
      <Stack gap="sm">
        <LocalAttachments attachments={value} onChange={onChange} />
        <Row>
          <AttachButton
            takes="anything"
            room={most - value.length}
            onPicked={async (files) => onChange([...value, ...(await keepAttachments(files))])}
          />
        </Row>
      </Stack>
    </Field>
  );
}
