import IconSend from '@tabler/icons-react-native/IconSend';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { solid } from '@/constants/palette';
import { radius, TOUCH } from '@/constants/tokens';
import { useComposerDraft } from '@/hooks/outbox/use-composer-draft';
import { useComposerField, type ComposerField } from '@/hooks/outbox/use-composer-field';
import { showError } from '@/lib/feedback';
import { themedStyles } from '@/lib/theme';
import { currentDraft, isBlank, type ComposerDraft } from '@/services/composer-drafts';
import { keepAttachments } from '@/services/files/attachments';
import { takePasted, type FileChoice, type PickedFile } from '@/services/files/pick';

import { AttachButton } from '../files/attach-button';
import { LocalAttachments } from '../files/local-attachments';
import { IconButton } from '../ui/button';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { TextBox } from '../ui/text-box';

/** The share of the limit from which the characters are counted. */
const COUNTED_FROM = 0.9;

interface Props extends Pick<ComposerField, 'chatty'> {
  draftName: string;
  label: string;
  sendLabel: string;
  limits: { characters: number; files: number; takes: FileChoice['takes'] };
  /** Marks what is written as an internal note. */
  amber?: boolean;
  onChange: (changes: Partial<ComposerDraft>) => void;
  onSend: () => unknown;
}

/** Where a message or comment is written: a field that grows, its attachments, and Send. */
export function Composer({ draftName, label, sendLabel, limits, chatty, amber, onChange, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const draft = useComposerDraft(draftName);
  const { text, attachments } = draft;
  // The field has no limit of its own, which would cut pasted text short without a word.
  const [used, most] = [text.trim().length, limits.characters];
  const tooLong = used > most;
  const sendable = !tooLong && !isBlank(draft);
  const choice = { takes: limits.takes, room: limits.files - attachments.length };

  async function attach(files: PickedFile[]) {
    const added = await keepAttachments(files);
    // The draft may have been sent or changed while the files were prepared.
    onChange({ attachments: [...currentDraft(draftName).attachments, ...added] });
  }

  const behaviour = useComposerField({
    field,
    text,
    chatty,
    send: () => sendable && onSend(),
    onPaste: (files) => takePasted(files, choice).then(attach).catch(showError),
  });

  return (
    <Stack gap="sm" style={styles.composer}>
      <LocalAttachments
        inRow
        attachments={attachments}
        onChange={(left) => onChange({ attachments: left })}
      />
      {used >= most * COUNTED_FROM && (
        <Text kind="caption" ink={tooLong ? 'danger' : 'muted'} role={tooLong ? 'alert' : undefined}>
          {t(tooLong ? 'outbox.composer.tooLong' : 'outbox.composer.used', { used, most })}
        </Text>
      )}
      <Row align="flex-end">
        <AttachButton compact {...choice} onPicked={attach} />
        <Stack grow>
          <TextBox
            {...behaviour}
            ref={field}
            multiline
            label={label}
            placeholder={label}
            value={text}
            invalid={tooLong}
            onChangeText={(typed) => onChange({ text: typed })}
            style={[styles.field, amber && styles.amberField, behaviour.style]}
          />
        </Stack>
        <IconButton
          kind="primary"
          icon={IconSend}
          label={sendLabel}
          disabled={!sendable}
          onPress={() => {
            if (chatty && text) field.current?.focus();
            return onSend();
          }}
          style={[styles.send, amber && styles.amberSend]}
        />
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: { width: '100%' },
  field: { minHeight: TOUCH, maxHeight: 132, paddingVertical: 11, lineHeight: 22 },
  amberField: { backgroundColor: colors.warningWash, borderRadius: radius.control },
  // As high as the field with its border.
  send: { width: TOUCH + 2, height: TOUCH + 2 },
  amberSend: { backgroundColor: solid.amber },
}));
