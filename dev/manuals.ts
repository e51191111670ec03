import type { CommandInput } from '@domain/commands';
import type { ManualContent, VersionKey } from '@domain/manuals/manual';
import type { User } from '@domain/people/user';
import { allCategories } from '@server/manuals/categories';
import { newManualId, writeDraft } from '@server/manuals/drafts';
import { versionRef } from '@server/manuals/records';

import type { Backend } from './backend';

type Content = Partial<ManualContent> & { manualId?: string };
type Release = Omit<CommandInput<'manuals.release'>, keyof VersionKey>;

export async function addCategory(
  backend: Backend,
  editor: User,
  name: string,
  parentId: string | null = null,
) {
  return (await backend.call(editor, 'manuals.saveCategory', { name, parentId })).id;
}

/** Stores a new manual's first draft, as the editor's app would. It goes in the first category, unless one is named. */
export async function addDraft(backend: Backend, editor: User, content: Content = {}): Promise<VersionKey> {
  const { ctx, db } = backend;
  const categoryId =
    content.categoryId ??
    (await allCategories(ctx))[0]?.id ??
    (await addCategory(backend, editor, 'General'));
  const sample = { manualId: newManualId(ctx), title: 'Sample manual', body: 'Sample text.' };
  const batch = db.batch();
  const key = writeDraft(ctx, batch, { ...sample, ...content, categoryId, ownerId: editor.id });
  await batch.commit();
  return key;
}

export async function addReleased(backend: Backend, editor: User, content?: Content, release?: Release) {
  const key = await addDraft(backend, editor, content);
  await backend.call(editor, 'manuals.release', { ...key, ...release });
  return key;
}

/** Starts a manual's next version, with these changes. */
export async function addNextDraft(
  backend: Backend,
  editor: User,
  { manualId }: VersionKey,
  changes: Partial<ManualContent>,
) {
  const { version } = await backend.call(editor, 'manuals.newVersion', { manualId });
  await versionRef(backend.ctx, { manualId, version }).update(changes);
  return { manualId, version };
}
