import { DAY } from '@domain/common/fields';
import { CHUNK, PART_MAX, requireSize, type UploadRequest, type UploadStatus } from '@domain/files/file';
import { MB, scopeLimits } from '@domain/files/scope';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { spend } from '../core/allowance';
import type { Context } from '../core/context';
import { parseDoc, won } from '../core/documents';
import { rulesOf } from './access';
import { bytesOf, ORIGINAL } from './byte-store';
import { finish } from './finish';
import { fileRecord, fileRef, newFileFields, type FileRecord } from './records';

/** Megabytes a person may upload. A small file counts as one. */
export const UPLOADS = { name: 'uploads', most: 2000, per: DAY };
const VIDEO_UPLOADS = { name: 'videoUploads', most: 20_000, per: DAY };

const isSameUpload = (a: UploadRequest, b: UploadRequest) =>
  a.size === b.size &&
  a.scope.kind === b.scope.kind &&
  a.scope.id === b.scope.id &&
  a.scope.parentId === b.scope.parentId;

async function ownUpload(ctx: Context, fileId: string, caller: User) {
  const snapshot = await fileRef(ctx, fileId).get();
  const file = parseDoc(fileRecord, snapshot);
  if (file && (file.uploaderId !== caller.id || file.state === 'removing')) {
    throw new Refusal('common.refusals.notFound');
  }
  return { file, lastUpdateTime: snapshot.updateTime };
}

/** Whichever request finds the upload complete finishes it, so asking again resumes after a crash. */
async function statusOf(ctx: Context, file: FileRecord, at?: FirebaseFirestore.Timestamp) {
  const { received, size, info } = file;
  return { received, info: info ?? (received === size ? await finish(ctx, file, at) : null) };
}

/** Starts an upload under an id that the app chose, or says how far it has come. */
export async function beginUpload(
  ctx: Context,
  fileId: string,
  request: UploadRequest,
  caller: User,
): Promise<UploadStatus> {
  const { takes, most } = scopeLimits[request.scope.kind];
  requireSize(request, most);
  const { file, lastUpdateTime } = await ownUpload(ctx, fileId, caller);
  if (file && isSameUpload(file, request)) return statusOf(ctx, file, lastUpdateTime);
  if (file || !(await rulesOf(ctx, request.scope)?.mayUpload(ctx, request.scope, caller))) {
    throw new Refusal('common.refusals.forbidden');
  }

  await spend(ctx, takes === 'video' ? VIDEO_UPLOADS : UPLOADS, caller.id, Math.ceil(request.size / MB));
  const created = await won(fileRef(ctx, fileId).create(newFileFields(ctx, request, caller.id)));
  return created ? { received: 0, info: null } : beginUpload(ctx, fileId, request, caller);
}

/** Takes the next part. A part that is not the next one changes nothing; the answer says where to go on. */
export async function acceptPart(
  ctx: Context,
  fileId: string,
  part: { offset: number; bytes: Uint8Array },
  caller: User,
): Promise<UploadStatus> {
  const { offset, bytes } = part;
  const { file, lastUpdateTime } = await ownUpload(ctx, fileId, caller);
  if (!file) throw new Refusal('common.refusals.notFound');
  const received = offset + bytes.length;
  const fits = received === file.size || (received < file.size && bytes.length % CHUNK === 0);
  if (!fits || bytes.length === 0 || bytes.length > PART_MAX) {
    const cause = `Send whole chunks of ${CHUNK} bytes or the rest of the file, at most ${PART_MAX} bytes`;
    throw new Refusal('common.refusals.invalidInput', { field: 'part', cause });
  }
  if (offset !== file.received) return statusOf(ctx, file, lastUpdateTime);

  const batch = ctx.db.batch().update(fileRef(ctx, fileId), { received }, { lastUpdateTime });
  bytesOf(ctx, fileId).stage(batch, ORIGINAL, offset, bytes);
  const commit = batch.commit();
  if (!(await won(commit))) return acceptPart(ctx, fileId, part, caller);
  return statusOf(ctx, { ...file, received }, (await commit)[0]?.writeTime);
}
