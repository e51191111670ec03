import type { Transaction } from 'firebase-admin/firestore';

import { fold } from '@domain/common/text';
import {
  CATEGORIES_MAX,
  CATEGORY_DEPTH_MAX,
  categoryCatalogue,
  childrenOf,
  listCategories,
  placementProblem,
  type Category,
  type CategoryDetails,
} from '@domain/manuals/category';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc } from '../core/documents';

const treeRef = (ctx: Context) => ctx.db.collection('catalogue').doc('manualCategories');
const categories = (ctx: Context) => ctx.db.collection('manualCategories');

/** Every category, for one read. */
export async function allCategories(ctx: Context, tx?: Transaction): Promise<Category[]> {
  const ref = treeRef(ctx);
  return listCategories(parseDoc(categoryCatalogue, await (tx ? tx.get(ref) : ref.get())));
}

/** Writes the `changed` categories, and the catalogue of `all` with those changes. */
function writeCategories(ctx: Context, tx: Transaction, all: Category[], changed: Category[]): void {
  for (const { id, ...details } of changed) tx.set(categories(ctx).doc(id), details);
  tx.set(treeRef(ctx), {
    entries: Object.fromEntries([...all, ...changed].map(({ id, ...details }) => [id, details])),
  });
}

function requireCategory(all: Category[], id: string): Category {
  const found = all.find((category) => category.id === id);
  if (!found) throw new Refusal('manuals.refusals.unknownCategory');
  return found;
}

/** Adds a category after its siblings, or renames or moves the one with this id. */
export function saveCategory(
  ctx: Context,
  input: CategoryDetails & { id?: string },
): Promise<{ id: string }> {
  const { name, parentId, id = categories(ctx).doc().id } = input;
  return ctx.db.runTransaction(async (tx) => {
    const all = await allCategories(ctx, tx);
    const before = input.id ? requireCategory(all, id) : null;
    if (!before && all.length >= CATEGORIES_MAX)
      throw new Refusal('manuals.refusals.tooManyCategories', { most: CATEGORIES_MAX });
    const problem = placementProblem(all, input.id, parentId);
    if (problem) throw new Refusal(`manuals.refusals.${problem}`, { most: CATEGORY_DEPTH_MAX });
    const siblings = childrenOf(all, parentId).filter((other) => other.id !== id);
    if (siblings.some((other) => fold(other.name) === fold(name)))
      throw new Refusal('manuals.refusals.categoryNameTaken');

    const sort = before?.parentId === parentId ? before.sort : (siblings.at(-1)?.sort ?? -1) + 1;
    writeCategories(ctx, tx, all, [{ id, name, parentId, sort }]);
    return { id };
  });
}

export function placeCategory(ctx: Context, { id, position }: { id: string; position: number }) {
  return ctx.db.runTransaction(async (tx) => {
    const all = await allCategories(ctx, tx);
    const placed = requireCategory(all, id);
    const order = childrenOf(all, placed.parentId).filter((other) => other !== placed);
    order.splice(position, 0, placed);
    const renumbered = order.map((category, sort) => ({ ...category, sort }));
    writeCategories(ctx, tx, all, renumbered);
  });
}

export function deleteCategory(ctx: Context, { id }: { id: string }): Promise<void> {
  const inUse = ctx.db
    .collection('manuals')
    .where('categoryId', '==', id)
    .where('status', 'in', ['draft', 'released']);
  return ctx.db.runTransaction(async (tx) => {
    const others = (await allCategories(ctx, tx)).filter((other) => other.id !== id);
    if (childrenOf(others, id).length > 0 || !(await tx.get(inUse.select().limit(1))).empty)
      throw new Refusal('manuals.refusals.categoryNotEmpty');
    tx.delete(categories(ctx).doc(id));
    writeCategories(ctx, tx, others, []);
  });
}
