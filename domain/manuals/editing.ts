import type { Manual, ManualContent } from './manual';

export const contentOf = (manual?: ManualContent | null): ManualContent => ({
  title: manual?.title ?? '',
  categoryId: manual?.categoryId ?? '',
  body: manual?.body ?? '',
});

export const sameContent = (a: ManualContent, b: ManualContent) =>
  a.title === b.title && a.categoryId === b.categoryId && a.body === b.body;

/** What two versions are compared by. */
export const wordingOf = ({ title, body }: ManualContent) => `${title}\n\n${body}`;

interface Copy {
  version: number;
  stored: Manual | null | undefined;
  knownSaves: string[];
  userId: string;
}

/** What has happened to a draft since this copy of it was taken, if that stands in the way of saving the copy. */
export function obstacleTo({
  version,
  stored,
  knownSaves,
  userId,
}: Copy): 'gone' | 'takenOver' | 'conflict' | null {
  // A first version that does not exist is simply created.
  if (!stored) return stored === null && version > 1 ? 'gone' : null;
  if (stored.status !== 'draft') return 'gone';
  if (stored.ownerId !== userId) return 'takenOver';
  return knownSaves.includes(stored.saveId) ? null : 'conflict';
}
