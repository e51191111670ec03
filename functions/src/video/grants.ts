import { z } from 'zod';

import { HOUR, id, instant } from '@domain/common/fields';
import { fileUrlOf } from '@domain/files/url';
import { role } from '@domain/people/roles';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { requireCaller } from '../core/caller';
import type { Context } from '../core/context';
import { deletePage, parseDoc, stamp } from '../core/documents';
import { hashOf, newSecret } from '../core/secrets';
import { mayOpen, openFile } from '../files/access';
import { bytesOf } from '../files/byte-store';
import { findFile } from '../files/records';
import { bytesReply, type Reply } from '../files/reply';
import { PLAYLIST } from './repackage';

/** How much longer than its video a grant lasts, to allow for pauses. */
export const GRANT_MARGIN = 2 * HOUR;

const PIECE = /^[\w-]{1,60}\.(m3u8|m4s|mp4)$/;

/** `videoGrants/{hash of the secret}` */
const grantRecord = z.object({ fileId: id, userId: id, roles: z.array(role), expiresAt: instant });

const grants = (ctx: Context) => ctx.db.collection('videoGrants');
const grantRef = (ctx: Context, secret: string) => grants(ctx).doc(hashOf(secret));

/** A player cannot send the person's token, so it gets a path with a secret that stands for them, for this video only. */
export async function grantVideo(ctx: Context, { url }: { url: string }, caller: User) {
  const { id: fileId, info } = await openFile(ctx, url, caller);
  if (!info.durationSec) throw new Refusal('common.refusals.notFound');
  const secret = newSecret();
  const expiresAt = stamp(ctx.now() + info.durationSec * 1000 + GRANT_MARGIN);
  await grantRef(ctx, secret).set({ fileId, userId: caller.id, roles: caller.roles, expiresAt });
  return { path: `/stream/${secret}/${PLAYLIST}` };
}

/** A playlist or a segment. The grant says only who asks: whether they may watch is decided anew each time. */
export async function streamPiece(ctx: Context, fileId: string, secret = '', piece = ''): Promise<Reply> {
  const grant = PIECE.test(piece) ? parseDoc(grantRecord, await grantRef(ctx, secret).get()) : null;
  if (grant?.fileId !== fileId || grant.expiresAt <= ctx.now()) throw new Refusal('common.refusals.notFound');
  const [bytes, file, caller] = await Promise.all([
    bytesOf(ctx, fileId).readShort(piece),
    findFile(ctx, fileUrlOf(fileId)),
    requireCaller(ctx, { uid: grant.userId, roles: grant.roles }, 'staff'),
  ]);
  if (bytes.length === 0 || !file || !(await mayOpen(ctx, file, caller)))
    throw new Refusal('common.refusals.notFound');
  return bytesReply(piece.endsWith('.m3u8') ? 'application/vnd.apple.mpegurl' : 'video/mp4', bytes);
}

export const dropExpiredGrants = (ctx: Context) =>
  deletePage(grants(ctx).where('expiresAt', '<=', stamp(ctx.now())));

export const dropGrantsOf = (ctx: Context, userId: string) =>
  deletePage(grants(ctx).where('userId', '==', userId));
