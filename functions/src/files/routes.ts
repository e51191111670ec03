import { uploadRequest } from '@domain/files/file';
import { fileIdOf, fileUrlOf } from '@domain/files/url';
import { Refusal, type RefusalKey } from '@domain/refusal';

import { requireCaller, type Token } from '../core/caller';
import type { Context } from '../core/context';
import { accept } from '../core/input';
import { streamPiece } from '../video/stream';
import { openFile } from './access';
import { filePart, smallImage, wholeFile } from './download';
import { jsonReply, type Reply } from './reply';
import { acceptPart, beginUpload } from './upload';

export interface FileRequest {
  method: string;
  /** What follows `/files`. */
  path: string;
  token: Token | undefined;
  /** Parsed JSON, or bytes. */
  body: unknown;
}

const statusOf: Partial<Record<RefusalKey, number>> = {
  'common.refusals.invalidInput': 400,
  'common.refusals.signedOut': 401,
  'common.refusals.staleToken': 401,
  'common.refusals.forbidden': 403,
  'common.refusals.notFound': 404,
  'files.refusals.tooLarge': 413,
  'common.refusals.tooOften': 429,
};

async function route(ctx: Context, { method, path, token, body }: FileRequest): Promise<Reply> {
  const [, fileId = '', ...rest] = path.split('/');
  const url = fileUrlOf(fileId);
  if (!fileIdOf(url)) throw new Refusal('common.refusals.notFound');
  if (method === 'GET' && rest[0] === 'stream') return streamPiece(ctx, fileId, rest[1], rest[2]);

  const caller = await requireCaller(ctx, token, 'signedIn');
  const open = () => openFile(ctx, url, caller);
  const offset = Number(rest[1]);
  switch (`${method} /${rest.join('/').replace(/^parts\/\d{1,12}$/, 'parts/0')}`) {
    case 'PUT /':
      return jsonReply(await beginUpload(ctx, fileId, accept(uploadRequest, body), caller));
    case 'PUT /parts/0': {
      const bytes = body instanceof Uint8Array ? body : new Uint8Array();
      return jsonReply(await acceptPart(ctx, fileId, { offset, bytes }, caller));
    }
    case 'GET /':
      return wholeFile(ctx, await open());
    case 'GET /parts/0':
      return filePart(ctx, await open(), offset);
    case 'GET /small':
      return smallImage(ctx, await open());
    case 'GET /info':
      return jsonReply((await open()).info);
    default:
      throw new Refusal('common.refusals.notFound');
  }
}

/** Answers one request to the file endpoint. */
export async function answer(ctx: Context, request: FileRequest): Promise<Reply> {
  try {
    return await route(ctx, request);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return jsonReply({ key: error.key, params: error.params }, statusOf[error.key] ?? 422);
  }
}
