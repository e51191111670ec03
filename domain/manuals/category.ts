import { z } from 'zod';

import { id, line } from '../common/fields';

export const CATEGORIES_MAX = 500;
export const CATEGORY_DEPTH_MAX = 4;
export const CATEGORY_NAME_MAX = 100;

export const categoryDetails = z.object({ name: line(1, CATEGORY_NAME_MAX), parentId: id.nullable() });
export type CategoryDetails = z.infer<typeof categoryDetails>;

const storedCategory = categoryDetails.extend({ sort: z.number() });

/** `manualCategories/{id}` */
export type Category = z.infer<typeof storedCategory> & { id: string };

/** `catalogue/manualCategories`: the whole tree in one document, so that it costs one read at any size. */
export const categoryCatalogue = z.object({ entries: z.record(id, storedCategory) });

export function listCategories(catalogue: z.infer<typeof categoryCatalogue> | null | undefined): Category[] {
  return Object.entries(catalogue?.entries ?? {})
    .map(([key, details]) => ({ id: key, ...details }))
    .sort((a, b) => a.sort - b.sort);
}

export const childrenOf = (all: Category[], parentId: string | null) =>
  all.filter((category) => category.parentId === parentId);

/** The way from the top down to a category, itself included. */
function pathTo(all: Category[], categoryId: string | null): Category[] {
  const found = all.find((category) => category.id === categoryId);
  return found ? [...pathTo(all, found.parentId), found] : [];
}

/** Everything beneath a category in reading order. Its children have depth 1. */
export function treeUnder(
  all: Category[],
  parentId: string | null,
  depth = 1,
): (Category & { depth: number })[] {
  return childrenOf(all, parentId).flatMap((child) => [
    { ...child, depth },
    ...treeUnder(all, child.id, depth + 1),
  ]);
}

/** Such as "Kitchen › Hygiene". */
export const pathName = (all: Category[], categoryId: string | null) =>
  pathTo(all, categoryId)
    .map(({ name }) => name)
    .join(' › ');

/** Every category in reading order, to choose from. Its own name leads, since a long path is cut off at its end. */
export const categoryChoices = (all: Category[]) =>
  treeUnder(all, null).map(({ id: value, name, parentId }) => ({
    value,
    label: name,
    hint: pathName(all, parentId),
  }));

/** Why a category, or a new one, cannot sit under this parent; null if it can. */
export function placementProblem(all: Category[], categoryId: string | undefined, parentId: string | null) {
  const above = pathTo(all, parentId);
  if (parentId !== null && above.length === 0) return 'unknownCategory';
  if (above.some((ancestor) => ancestor.id === categoryId)) return 'categoryInsideItself';
  const below = categoryId ? Math.max(0, ...treeUnder(all, categoryId).map(({ depth }) => depth)) : 0;
  return above.length + 1 + below > CATEGORY_DEPTH_MAX ? 'categoryTooDeep' : null;
}

/** How many manuals each category holds, those beneath it included. */
export function countByCategory(all: Category[], manuals: { categoryId: string }[]): Map<string, number> {
  const parents = new Map(all.map((category) => [category.id, category.parentId]));
  const counts = new Map<string, number>();
  for (const { categoryId } of manuals) {
    for (let at: string | null | undefined = categoryId; at; at = parents.get(at))
      counts.set(at, (counts.get(at) ?? 0) + 1);
  }
  return counts;
}
