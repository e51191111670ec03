import { useEffect } from 'react';

import { loadDraft, NO_DRAFT, useComposerDrafts, type ComposerDraft } from '@/services/composer-drafts';

export function useComposerDraft(name: string): ComposerDraft {
  useEffect(() => void loadDraft(name), [name]);
  return useComposerDrafts((known) => known[name] ?? NO_DRAFT);
}
