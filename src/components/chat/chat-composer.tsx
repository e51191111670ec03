import { useTranslation } from 'react-i18next';

import { MESSAGE_MAX } from '@domain/chat/message';

import { showError } from '@/lib/feedback';
import { chatDraftName, sendDraft } from '@/services/chat/send';
import { changeDraft } from '@/services/composer-drafts';

import { Composer } from '../outbox/composer';

const PHOTOS_AT_ONCE = 10;

export function ChatComposer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const draftName = chatDraftName(conversationId);
  return (
    <Composer
      chatty
      draftName={draftName}
      label={t('chat.composer.label')}
      sendLabel={t('chat.composer.send')}
      limits={{ characters: MESSAGE_MAX, files: PHOTOS_AT_ONCE, takes: 'images' }}
      // On a full device the draft is still on screen, and sending says what is wrong.
      onChange={(changes) => void changeDraft(draftName, changes).catch(console.warn)}
      onSend={() => void sendDraft(conversationId).catch(showError)}
    />
  );
}
