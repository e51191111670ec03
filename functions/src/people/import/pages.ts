import { z } from 'zod';

import { DAY, id, locale } from '@domain/common/fields';
import { importRow } from '@domain/people/import/records';

import type { Context } from '../../core/context';
import { changePage, deletePage, stamp } from '../../core/documents';

/** A new person is five documents, whose search indexes count towards a commit's 10 MiB. */
export const ROWS_A_PAGE = 100;

const KEPT_FOR = 3 * DAY;

const pendingRow = importRow
  .pick({ email: true, displayName: true, roles: true, locale: true })
  .extend({ locationId: id.nullable(), userId: id.nullable() });

/** `importPages/{runId_number}`: rows that wait for their turn. The commit that applies a page deletes it. */
export const importPage = z.object({ rows: z.array(pendingRow), usualLocale: locale });

export const importRef = (ctx: Context, importId: string) => ctx.db.collection('imports').doc(importId);

export const pageRef = (ctx: Context, runId: string, page: number) =>
  ctx.db.collection('importPages').doc(`${runId}_${page}`);

/** A page as it is stored: with the ids by which a deletion finds it. */
export const storedPage = (ctx: Context, page: z.input<typeof importPage>) => ({
  ...importPage.parse(page),
  userIds: page.rows.flatMap(({ userId }) => userId ?? []),
  expiresAt: stamp(ctx.now() + KEPT_FOR),
});

/** Pages stay behind when a confirmation breaks off before its import exists. */
export const dropAbandonedPages = (ctx: Context) =>
  deletePage(ctx.db.collection('importPages').where('expiresAt', '<=', stamp(ctx.now())));

export const eraseFromPages = (ctx: Context, userId: string) =>
  changePage(
    ctx.db.collection('importPages').where('userIds', 'array-contains', userId),
    (batch, snapshot) => {
      const page = importPage.parse(snapshot.data());
      batch.update(
        snapshot.ref,
        storedPage(ctx, { ...page, rows: page.rows.filter((row) => row.userId !== userId) }),
      );
    },
  );
