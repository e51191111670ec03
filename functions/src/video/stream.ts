import type { Timestamp } from 'firebase-admin/firestore';

import { fileUrlOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';

import { requireCaller } from '../core/caller';
import type { Context } from '../core/context';
import { mayOpen } from '../files/access';
import { fileRef, findFile, type StoredFile } from '../files/records';
import { bytesReply, type Reply } from '../files/reply';
import { courseRef } from '../learning/records';
import { userRef } from '../people/records';
import { readGrant, type Grant } from './grants';
import { readPiece } from './pieces';
import { recentValues } from './recent';

const PIECE = /^[\w-]{1,60}\.(m3u8|m4s|mp4)$/;

interface Admission {
  grant: Grant;
  file: StoredFile;
  /** Firestore's time just before access was checked. */
  checkedAt: Timestamp;
}

/** By the grant's secret. */
const admissions = recentValues<string, Admission>(1000);

const notFound = () => new Refusal('common.refusals.notFound');

const isGoodFor = (ctx: Context, grant: Grant, fileId: string) =>
  grant.fileId === fileId && grant.expiresAt > ctx.now();

async function admit(ctx: Context, fileId: string, secret: string): Promise<Admission> {
  const { grant, readTime } = await readGrant(ctx, secret);
  if (!grant || !isGoodFor(ctx, grant, fileId)) throw notFound();
  const [viewer, file] = await Promise.all([
    requireCaller(ctx, { uid: grant.userId, roles: grant.roles }, 'staff'),
    findFile(ctx, fileUrlOf(fileId)),
  ]);
  if (!file || !(await mayOpen(ctx, file, viewer))) throw notFound();
  return admissions.set(secret, { grant, file, checkedAt: readTime });
}

/** Access follows from the person, the file and its course alone, so it stands until one of them is written. */
async function stillStands(ctx: Context, { grant, file, checkedAt }: Admission): Promise<boolean> {
  const grounds = [userRef(ctx, grant.userId), fileRef(ctx, file.id), courseRef(ctx, file.scope.id)];
  const snapshots = await ctx.db.getAll(...grounds, { fieldMask: [] });
  return snapshots.every(({ updateTime }) => updateTime && updateTime.valueOf() <= checkedAt.valueOf());
}

/** A playlist or a segment. The grant says only who asks: whether they may watch is looked up each time. */
export async function streamPiece(ctx: Context, fileId: string, secret = '', piece = ''): Promise<Reply> {
  if (!PIECE.test(piece)) throw notFound();
  const last = admissions.get(secret);
  const admitted = last && isGoodFor(ctx, last.grant, fileId) && (await stillStands(ctx, last));
  const { file } = admitted ? last : await admit(ctx, fileId, secret);
  const bytes = await readPiece(ctx, file, piece);
  if (bytes.length === 0) throw notFound();
  return bytesReply(piece.endsWith('.m3u8') ? 'application/vnd.apple.mpegurl' : 'video/mp4', bytes);
}
