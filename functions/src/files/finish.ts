import { buffer } from 'node:stream/consumers';

import type { Timestamp } from 'firebase-admin/firestore';

import { CHUNK, type FileInfo } from '@domain/files/file';
import { scopeLimits } from '@domain/files/scope';
import { fileUrlOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { won } from '../core/documents';
import { repackage } from '../video/repackage';
import { bytesOf, ORIGINAL, type ByteStore } from './byte-store';
import { IMAGE_TYPES, storeRenditions } from './image';
import { fileRef, findFile, removeFile, type FileRecord } from './records';

async function typeOf(file: FileRecord, store: ByteStore): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  const head = await buffer(store.read(ORIGINAL, 0, Math.min(file.size, CHUNK)));
  const found = await fileTypeFromBuffer(head).catch(() => undefined);
  return found?.mime ?? 'application/octet-stream';
}

async function prepare(file: FileRecord, store: ByteStore): Promise<FileInfo> {
  const { name, size } = file;
  const { takes } = scopeLimits[file.scope.kind];
  const plain = { url: fileUrlOf(file.id), name, size, type: await typeOf(file, store) };

  if (takes === 'video') return { ...plain, form: 'video', ...(await repackage(store, size)) };
  if (takes !== 'bytes' && IMAGE_TYPES.includes(plain.type)) {
    const original = await buffer(store.read(ORIGINAL, 0, size));
    return { ...plain, form: 'image', ...(await storeRenditions(file, original, store)) };
  }
  if (takes === 'image') throw new Refusal('files.refusals.notAnImage', { name });
  return { ...plain, form: 'document' };
}

/**
 * Turns a complete upload, as it was at `lastUpdateTime`, into a file that can be served, or removes it and says why
 * not. It may be interrupted or run twice at once: every run writes the same bytes, and the first to end counts.
 */
export async function finish(ctx: Context, file: FileRecord, lastUpdateTime?: Timestamp): Promise<FileInfo> {
  const ref = fileRef(ctx, file.id);
  const store = bytesOf(ctx, file.id);
  const info = await prepare(file, store).catch(async (error: unknown) => {
    if (error instanceof Refusal) await removeFile(ctx, file.id, { lastUpdateTime });
    // The run that ended first has taken the original away.
    return (await findFile(ctx, fileUrlOf(file.id)))?.info ?? Promise.reject(error);
  });

  if (await won(ref.update({ state: 'ready', info }, { lastUpdateTime }))) {
    if (info.form !== 'document') await store.remove(ORIGINAL);
  } else if (!(await findFile(ctx, info.url))) {
    if (!(await ref.get()).exists) await store.remove();
    throw new Refusal('common.refusals.notFound');
  }
  return info;
}
