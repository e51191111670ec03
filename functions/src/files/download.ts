import contentDisposition from 'content-disposition';

import { PART_MAX } from '@domain/files/file';
import { FILE_MAX } from '@domain/files/scope';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { bytesOf } from './byte-store';
import type { StoredFile } from './records';
import { bytesReply, type Reply } from './reply';
import { streamFile } from './store';

function slice(ctx: Context, file: StoredFile, start: number, end: number): Reply {
  const { form, name, type } = file.info;
  if (form === 'video' || start >= end) throw new Refusal('common.refusals.notFound');
  return {
    status: 200,
    headers: {
      'Content-Type': type,
      'Content-Length': end - start,
      'Content-Disposition': contentDisposition(name, {
        type: form === 'image' ? 'inline' : 'attachment',
        // Browsers disagree about Latin-1 in a header, so anything but ASCII travels in the encoded parameter.
        fallback: name.replace(/[^ -~]/g, '_'),
      }),
    },
    body: streamFile(ctx, file, start, end),
  };
}

export function wholeFile(ctx: Context, file: StoredFile): Reply {
  if (file.info.size > FILE_MAX) {
    throw new Refusal('common.refusals.invalidInput', { field: 'path', cause: 'Fetch this file in parts' });
  }
  return slice(ctx, file, 0, file.info.size);
}

export const filePart = (ctx: Context, file: StoredFile, offset: number) =>
  slice(ctx, file, offset, Math.min(offset + PART_MAX, file.info.size));

export async function smallImage(ctx: Context, { id, info }: StoredFile): Promise<Reply> {
  if (info.form !== 'image') throw new Refusal('common.refusals.notFound');
  return bytesReply(info.type, await bytesOf(ctx, id).readShort('small'));
}
