import { isDeepStrictEqual } from 'node:util';

import { fileUrlOf } from '@domain/files/url';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import { requireCaller } from '../core/caller';
import type { Context } from '../core/context';
import { mayOpen } from '../files/access';
import { findFile, type StoredFile } from '../files/records';
import { bytesReply, type Reply } from '../files/reply';
import { findGrant, type Grant } from './grants';
import { readPiece } from './pieces';
import { recentValues } from './recent';

const PIECE = /^[\w-]{1,60}\.(m3u8|m4s|mp4)$/;

interface Viewing {
  grant: Grant;
  file: StoredFile;
  viewer: User;
}

/** What a player's last request found, by its secret. A grant never changes; file and viewer are only a guess. */
const viewings = recentValues<string, Viewing>(1000);

const notFound = () => new Refusal('common.refusals.notFound');

async function pieceFor(ctx: Context, { file, viewer }: Viewing, piece: string): Promise<Buffer | null> {
  const [open, bytes] = await Promise.all([mayOpen(ctx, file, viewer), readPiece(ctx, file, piece)]);
  return open && bytes.length > 0 ? bytes : null;
}

/**
 * A playlist or a segment. The grant says only who asks: the person, the file and its record are read anew each time.
 * To do so in one round trip, the record is asked about the last request's viewer and file, and that answer counts
 * only if both turn out unchanged.
 */
export async function streamPiece(ctx: Context, fileId: string, secret = '', piece = ''): Promise<Reply> {
  if (!PIECE.test(piece)) throw notFound();
  const last = viewings.get(secret);
  const grant = last?.grant ?? (await findGrant(ctx, secret));
  if (grant?.fileId !== fileId || grant.expiresAt <= ctx.now()) throw notFound();

  const [viewer, file, guessed] = await Promise.all([
    requireCaller(ctx, { uid: grant.userId, roles: grant.roles }, 'staff'),
    findFile(ctx, fileUrlOf(fileId)),
    last && pieceFor(ctx, last, piece),
  ]);
  if (!file) throw notFound();
  const viewing = viewings.set(secret, { grant, file, viewer });
  const bytes = isDeepStrictEqual(viewing, last) ? guessed : await pieceFor(ctx, viewing, piece);
  if (!bytes) throw notFound();
  return bytesReply(piece.endsWith('.m3u8') ? 'application/vnd.apple.mpegurl' : 'video/mp4', bytes);
}
