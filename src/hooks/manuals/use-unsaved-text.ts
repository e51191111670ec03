import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import { useAppNavigation } from '../ui/use-app-navigation';
import { useKeptDraft, type KeptDraft } from '../ui/use-kept-draft';

/** The form as it stands, which may well be incomplete or too long. */
const unsavedText = z.object({
  manualId: z.string(),
  content: z.object({ title: z.string(), categoryId: z.string(), body: z.string() }),
  /** The saves that this text builds on. Any other save on the server is news to it. */
  knownSaves: z.array(z.string()),
});
export type UnsavedText = KeptDraft<z.infer<typeof unsavedText>>;

/** Where an editor's unsaved text waits until they leave the form. `manualId` is null for a new manual. */
export function useUnsavedText(manualId: string | null): UnsavedText {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const kept = useKeptDraft(`manual/${manualId ?? 'new'}`, unsavedText);
  const { forget } = kept;
  useEffect(
    () => () => {
      // Whoever navigated away has saved or agreed to discard. After a crash the route is still there, and so is the text.
      if (!navigation.getState().routes.some((route) => route.key === key)) forget();
    },
    [navigation, key, forget],
  );
  return kept;
}
