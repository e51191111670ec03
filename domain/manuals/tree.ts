import { childrenOf, countByCategory, type Category } from './category';
import type { ManualHead } from './manual';

export type TreeRow = { id: string; depth: number } & (
  { category: Category; count: number; open: boolean } | { manual: ManualHead }
);

/**
 * Imported chapters as they stood in their document, then the others by title. Numbers count as numbers, so that 2 comes
 * before 10, and a "2a" that is written later follows chapter 2.
 */
function inReadingOrder(manuals: ManualHead[]): ManualHead[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  let chapterBefore = -1;
  function placeOf({ chapter, categoryId, title }: ManualHead): number {
    if (chapter?.categoryId === categoryId) return (chapterBefore = chapter.position);
    return /^\d/.test(title) ? chapterBefore : Number.MAX_SAFE_INTEGER;
  }
  return manuals
    .sort((a, b) => compare(a.title, b.title))
    .map((manual) => ({ manual, place: placeOf(manual) }))
    .sort((a, b) => a.place - b.place || compare(a.manual.title, b.manual.title))
    .map(({ manual }) => manual);
}

/** The rows of the category tree that are in view. Categories without a released manual are left out. */
export function treeRows(
  categories: Category[],
  manuals: ManualHead[],
  isOpen: (categoryId: string) => boolean,
): TreeRow[] {
  const counts = countByCategory(categories, manuals);
  const leaves = (some: ManualHead[], depth: number) =>
    inReadingOrder(some).map((manual) => ({ id: manual.manualId, depth, manual }));

  const branch = (parentId: string | null, depth: number): TreeRow[] =>
    childrenOf(categories, parentId).flatMap((category) => {
      const { id } = category;
      const row = { id, depth, category, count: counts.get(id) ?? 0, open: isOpen(id) };
      if (row.count === 0) return [];
      if (!row.open) return [row];
      const own = manuals.filter(({ categoryId }) => categoryId === id);
      return [row, ...leaves(own, depth + 1), ...branch(id, depth + 1)];
    });

  // A manual can arrive before its new category does, and must not be out of reach meanwhile.
  const known = new Set(categories.map(({ id }) => id));
  const unfiled = manuals.filter(({ categoryId }) => !known.has(categoryId));
  return [...branch(null, 0), ...leaves(unfiled, 0)];
}
