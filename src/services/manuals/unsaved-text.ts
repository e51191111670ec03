import { z } from 'zod';

import { drafts } from '../drafts';

/** The form as it stands, which may well be incomplete or too long. */
const unsavedText = z.object({
  manualId: z.string(),
  content: z.object({ title: z.string(), categoryId: z.string(), body: z.string() }),
  /** The saves that this text builds on. Any other save on the server is news to it. */
  knownSaves: z.array(z.string()),
});
export type UnsavedText = z.infer<typeof unsavedText>;

/** Where the text of one editor form waits on this device; `manualId` is null in the form for a new manual. */
export function unsavedTextOf(manualId: string | null) {
  const name = manualId ? `manual/${manualId}` : 'new-manual';
  return {
    read: async () => (await drafts.read(name, unsavedText)) ?? null,
    write: (text: UnsavedText) => drafts.write(name, text),
    forget: () => drafts.remove([name]),
  };
}
