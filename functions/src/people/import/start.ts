import { chunked } from '@domain/common/lists';
import type { User } from '@domain/people/user';

import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import { stamp, won } from '../../core/documents';
import { allLocations, writeLocations } from '../locations';
import { importJob } from './job';
import { importRef, pageRef, ROWS_A_PAGE, storedPage } from './pages';
import { placeRows, planImport, type PlannedRow } from './plan';

const PAGES_A_COMMIT = 50;

/** Creates the locations that are missing, and returns the rows with their locations' ids. */
function createLocations(ctx: Context, rows: PlannedRow[]) {
  return ctx.db.runTransaction(async (tx) => {
    const known = await allLocations(ctx, tx);
    const { newLocations, locationIdOf } = placeRows(ctx, rows, known);
    if (newLocations.length > 0) writeLocations(ctx, tx, newLocations, known);
    return rows.map((row) => ({ ...row, locationId: locationIdOf(row) }));
  });
}

/** Stores what a file asks for and starts the job. The app chooses the id, so that confirming twice imports once. */
export async function startImport(
  ctx: Context,
  { importId, file }: { importId: string; file: string },
  caller: User,
): Promise<void> {
  if ((await importRef(ctx, importId).get()).exists) return;
  const plan = await planImport(ctx, file, caller);
  const rows = await createLocations(
    ctx,
    plan.rows.filter(({ outcome }) => outcome !== 'unchanged'),
  );

  // A second confirmation may overlap this one with another plan, so each has pages of its own.
  const runId = ctx.db.collection('importPages').doc().id;
  const pages = chunked(rows, ROWS_A_PAGE).map((some, page) => ({
    ref: pageRef(ctx, runId, page),
    rows: some,
  }));
  for (const some of chunked(pages, PAGES_A_COMMIT)) {
    const batch = ctx.db.batch();
    for (const page of some)
      batch.set(page.ref, storedPage(ctx, { rows: page.rows, usualLocale: caller.locale }));
    await batch.commit();
  }

  const batch = ctx.db.batch();
  batch.create(importRef(ctx, importId), {
    actorId: caller.id,
    total: rows.length,
    added: 0,
    changed: 0,
    skipped: 0,
    createdAt: stamp(ctx.now()),
    finishedAt: null,
  });
  importJob.enqueue(ctx, batch, { importId, runId, page: 0, pages: pages.length });
  if (rows.length > 0)
    audit(ctx, batch, { action: 'imported', actorId: caller.id, detail: String(rows.length) });
  if (!(await won(batch.commit()))) await Promise.all(pages.map(({ ref }) => ref.delete()));
}
