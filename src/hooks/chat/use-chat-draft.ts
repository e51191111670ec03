import { chatDraftName } from '@/services/chat/send';

import { useComposerDraft } from '../outbox/use-composer-draft';

export const useChatDraft = (conversationId: string) => useComposerDraft(chatDraftName(conversationId));
