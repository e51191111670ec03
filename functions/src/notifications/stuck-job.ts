import { DAY } from '@domain/common/fields';

import type { Context } from '../core/context';
import { PAGE } from '../core/documents';
import { activeAdmins } from '../people/change';
import { notify } from './notify';

/** Tells the admins, once a day for each kind of job. */
export async function announceStuckJob(ctx: Context, kind: string): Promise<void> {
  const { docs } = await activeAdmins(ctx).select().limit(PAGE).get();
  const key = `stuck-${kind}-${Math.floor(ctx.now() / DAY)}`;
  await notify(
    ctx,
    { key, kind: 'server.stuck', subject: kind, actorId: null, path: '/inbox' },
    docs.map(({ id }) => id),
  );
}
