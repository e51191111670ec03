import type { Precondition, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { uploadRequest, uploadStatus, type FileInfo, type UploadRequest } from '@domain/files/file';
import { keptFor, type FileScope } from '@domain/files/scope';
import { fileIdOf } from '@domain/files/url';

import type { Context } from '../core/context';
import { parseDoc, stamp, won } from '../core/documents';
import { bytesOf } from './byte-store';

/** How many files one step of long work handles. */
export const FILES_PAGE = 50;

/** `files/{id}`. `size` is that of the upload; `info.size` that of what is served. */
export const fileRecord = uploadRequest.extend({
  ...uploadStatus.shape,
  id,
  uploaderId: id,
  state: z.enum(['uploading', 'ready', 'removing']),
});
export type FileRecord = z.infer<typeof fileRecord>;
export type StoredFile = FileRecord & { info: FileInfo };

export const isStored = (file: FileRecord | null): file is StoredFile => file?.state === 'ready';

export const fileRef = (ctx: Context, fileId: string) => ctx.db.collection('files').doc(fileId);

export function newFileFields(ctx: Context, { scope, name, size }: UploadRequest, uploaderId: string) {
  const { parentId, ...record } = scope;
  return {
    scope: parentId ? scope : record,
    name,
    size,
    uploaderId,
    state: 'uploading' as const,
    received: 0,
    info: null,
    createdAt: stamp(ctx.now()),
    checkAt: stamp(ctx.now() + keptFor(scope)),
  };
}

/** The finished file behind a URL, whoever asks. For a person's request, use `openFile`. */
export async function findFile(ctx: Context, url: string): Promise<StoredFile | null> {
  const fileId = fileIdOf(url);
  const file = fileId ? parseDoc(fileRecord, await fileRef(ctx, fileId).get()) : null;
  return isStored(file) ? file : null;
}

/** Everything that a person uploaded. Parse the rows with `fileRecord`; `isStored` tells the finished ones. */
export const uploadsOf = (ctx: Context, userId: string) =>
  ctx.db.collection('files').where('uploaderId', '==', userId);

/** Closes the file first, so that the sweep finishes a removal that was interrupted. */
export async function removeFile(ctx: Context, fileId: string, unchanged: Precondition = { exists: true }) {
  const ref = fileRef(ctx, fileId);
  if (!(await won(ref.update({ state: 'removing', checkAt: stamp(0) }, unchanged)))) return;
  await bytesOf(ctx, fileId).remove();
  await ref.delete();
}

/** Removes one page of a query's files and returns their number. */
export async function removeFilePage(ctx: Context, files: Query): Promise<number> {
  const { docs } = await files.select().limit(FILES_PAGE).get();
  for (const doc of docs) await removeFile(ctx, doc.id);
  return docs.length;
}

/** Removes a record's files now instead of at the sweep's next look, as for a deleted message. */
export async function removeFilesOf(ctx: Context, scope: FileScope): Promise<void> {
  let files = ctx.db
    .collection('files')
    .where('scope.kind', '==', scope.kind)
    .where('scope.id', '==', scope.id);
  if (scope.parentId) files = files.where('scope.parentId', '==', scope.parentId);
  while ((await removeFilePage(ctx, files)) === FILES_PAGE);
}
