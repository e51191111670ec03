import { useEffect } from 'react';

import { loadDraft, NO_DRAFT, useChatDrafts } from '@/services/chat/drafts';

export function useChatDraft(conversationId: string) {
  useEffect(() => void loadDraft(conversationId), [conversationId]);
  return useChatDrafts((known) => known[conversationId] ?? NO_DRAFT);
}
