import { z } from 'zod';

import { HOUR, id, instant } from '@domain/common/fields';
import { role } from '@domain/people/roles';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { deletePage, parseDoc, stamp } from '../core/documents';
import { hashOf, newSecret } from '../core/secrets';
import { openFile } from '../files/access';
import { PLAYLIST } from './repackage';

/** How much longer than its video a grant lasts, to allow for pauses. */
export const GRANT_MARGIN = 2 * HOUR;

/** `videoGrants/{hash of the secret}` */
const grantRecord = z.object({ fileId: id, userId: id, roles: z.array(role), expiresAt: instant });
export type Grant = z.infer<typeof grantRecord>;

const grants = (ctx: Context) => ctx.db.collection('videoGrants');
const grantRef = (ctx: Context, secret: string) => grants(ctx).doc(hashOf(secret));

/** A player cannot send the person's token, so it gets a path with a secret that stands for them, for this video only. */
export async function grantVideo(ctx: Context, { url }: { url: string }, caller: User) {
  const { id: fileId, info } = await openFile(ctx, url, caller);
  if (!info.durationSec || !info.width || !info.height) throw new Refusal('common.refusals.notFound');
  const secret = newSecret();
  const expiresAt = stamp(ctx.now() + info.durationSec * 1000 + GRANT_MARGIN);
  await grantRef(ctx, secret).set({ fileId, userId: caller.id, roles: caller.roles, expiresAt });
  return { path: `/stream/${secret}/${PLAYLIST}`, shape: info.width / info.height };
}

export async function readGrant(ctx: Context, secret: string) {
  const snapshot = await grantRef(ctx, secret).get();
  return { grant: parseDoc(grantRecord, snapshot), readTime: snapshot.readTime };
}

export const dropExpiredGrants = (ctx: Context) =>
  deletePage(grants(ctx).where('expiresAt', '<=', stamp(ctx.now())));

export const dropGrantsOf = (ctx: Context, userId: string) =>
  deletePage(grants(ctx).where('userId', '==', userId));
