import IconSend from '@tabler/icons-react-native/IconSend';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { MESSAGE_MAX } from '@domain/chat/message';

import { TOUCH } from '@/constants/tokens';
import { useChatDraft } from '@/hooks/chat/use-chat-draft';
import { showError } from '@/lib/feedback';
import { chatDraftName, sendDraft } from '@/services/chat/send';
import { changeDraft, isBlank, type ComposerDraft } from '@/services/composer-drafts';

import { AttachButton } from '../files/attachment-field';
import { LocalAttachments } from '../files/local-attachments';
import { IconButton } from '../ui/button';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { TextBox } from '../ui/text-box';
import { composerBehaviour } from './composer-keys';

const PHOTOS_AT_ONCE = 3;
const COUNTED_FROM = MESSAGE_MAX * 0.9;

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const draft = useChatDraft(conversationId);
  const { text, attachments } = draft;
  // The field has no limit of its own, which would cut pasted text short without a word.
  const used = text.trim().length;
  const tooLong = used > MESSAGE_MAX;

  // On a full device the draft is still on screen, and sending says what is wrong.
  const change = (changes: Partial<ComposerDraft>) =>
    void changeDraft(chatDraftName(conversationId), changes).catch(console.warn);
  const setPhotos = (photos: typeof attachments) => change({ attachments: photos });
  const send = () => void (tooLong || sendDraft(conversationId).catch(showError));
  const behaviour = composerBehaviour(text, send);

  return (
    <Stack gap="sm" grow>
      <LocalAttachments attachments={attachments} onChange={setPhotos} />
      {used >= COUNTED_FROM && (
        <Text kind="caption" ink={tooLong ? 'danger' : 'muted'} role={tooLong ? 'alert' : undefined}>
          {t(tooLong ? 'chat.composer.tooLong' : 'chat.composer.used', { used, most: MESSAGE_MAX })}
        </Text>
      )}
      <Row align="flex-end">
        <AttachButton compact takes="images" most={PHOTOS_AT_ONCE} value={attachments} onChange={setPhotos} />
        <Stack grow>
          <TextBox
            {...behaviour}
            ref={field}
            multiline
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={text}
            invalid={tooLong}
            onChangeText={(typed) => change({ text: typed })}
            style={[styles.field, behaviour.style]}
          />
        </Stack>
        <IconButton
          kind="primary"
          icon={IconSend}
          label={t('chat.composer.send')}
          disabled={tooLong || isBlank(draft)}
          onPress={() => {
            send();
            if (text) field.current?.focus();
          }}
          style={styles.send}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TOUCH, maxHeight: 132, paddingVertical: 11, lineHeight: 22 },
  // As high as the field with its border.
  send: { width: TOUCH + 2, height: TOUCH + 2 },
});
