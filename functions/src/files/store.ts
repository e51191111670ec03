import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { fileName, requireSize, type FileInfo } from '@domain/files/file';
import { scopeLimits, type FileScope } from '@domain/files/scope';
import { fileUrlOf } from '@domain/files/url';

import type { Context } from '../core/context';
import { bytesOf, ORIGINAL, type Bytes } from './byte-store';
import { finish } from './finish';
import { fileRef, findFile, newFileFields, type StoredFile } from './records';

interface NewFile {
  /** With a fixed id, a second run returns the file of the first. */
  id?: string;
  scope: FileScope;
  name: string;
  uploaderId: string;
}

/**
 * Stores bytes, or a stream of them, as if this person had uploaded them, and refuses what the scope does not take.
 * A record saves the `url` of the result. Only a temporary file may be of any size.
 */
export async function storeFile(ctx: Context, details: NewFile, bytes: Bytes): Promise<FileInfo> {
  const { id = randomUUID(), scope, uploaderId } = details;
  const earlier = details.id && (await findFile(ctx, fileUrlOf(id)));
  if (earlier) return earlier.info;

  // The record comes first, so that the sweep finds the bytes of a run that ends halfway.
  const fields = newFileFields(ctx, { scope, name: fileName.parse(details.name), size: 0 }, uploaderId);
  await fileRef(ctx, id).set(fields);
  const size = await bytesOf(ctx, id).write(ORIGINAL, bytes);
  requireSize({ ...fields, size }, scope.kind === 'temporary' ? Infinity : scopeLimits[scope.kind].most);
  const { writeTime } = await fileRef(ctx, id).update({ size, received: size });
  return finish(ctx, { ...fields, id, size, received: size }, writeTime);
}

/** The bytes of a document or image from `openFile` or `findFile`, a chunk at a time. A video has only its segments. */
export const streamFile = (ctx: Context, { id, info }: StoredFile, start = 0, end = info.size) =>
  bytesOf(ctx, id).read(info.form === 'image' ? 'full' : ORIGINAL, start, end);

/** The same in one piece. */
export const readFile = (ctx: Context, file: StoredFile) => buffer(streamFile(ctx, file));
