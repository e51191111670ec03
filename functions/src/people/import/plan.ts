import { chunked } from '@domain/common/lists';
import { fold } from '@domain/common/text';
import { merge, outcomeOf } from '@domain/people/import/merge';
import { Fault } from '@domain/people/import/problems';
import {
  importedFields,
  PREVIEW_ROWS,
  type ImportPreview,
  type ImportRow,
  type Outcome,
  type PreviewRow,
} from '@domain/people/import/records';
import type { Location } from '@domain/people/location';
import type { User } from '@domain/people/user';

import type { Context } from '../../core/context';
import { allLocations, requireRoomFor } from '../locations';
import { findByEmail } from '../records';
import { readPeopleFile } from './read-file';

const LOOK_UP_AT_ONCE = 1000;

export interface PlannedRow extends ImportRow, Pick<PreviewRow, 'before' | 'after'> {
  userId: string | null;
  outcome: Outcome;
}

/** Matches the rows' locations to the known ones by name, and gives the others an id. */
export function placeRows(ctx: Context, rows: ImportRow[], known: Location[]) {
  const ids = new Map(known.map(({ id, name }) => [fold(name), id]));
  const newLocations: Location[] = [];
  for (const { location: name, region } of rows) {
    if (name === null || ids.has(fold(name))) continue;
    const { id } = ctx.db.collection('locations').doc();
    ids.set(fold(name), id);
    newLocations.push({ id, name, region });
  }
  requireRoomFor(ids.size);
  return {
    newLocations,
    locationIdOf: ({ location }: ImportRow) => (location && ids.get(fold(location))) || null,
  };
}

/** What importing a file would do to the people as they are now. It writes nothing. */
export async function planImport(ctx: Context, file: string, caller: User) {
  const { people, problems, ...remarks } = await readPeopleFile(Buffer.from(file, 'base64'));
  const lockOut = people.find(
    ({ email, roles }) => email === caller.email && roles.length > 0 && !roles.includes('admin'),
  );
  if (lockOut) problems.push(new Fault('ownAdminRole').at(lockOut.row));
  const accepted = people.filter((row) => row !== lockOut);
  const { newLocations, locationIdOf } = placeRows(ctx, accepted, await allLocations(ctx));

  const rows: PlannedRow[] = [];
  for (const some of chunked(accepted, LOOK_UP_AT_ONCE)) {
    const known = await findByEmail(
      ctx,
      some.map(({ email }) => email),
    );
    for (const row of some) {
      const person = known.get(row.email);
      const before = person ? importedFields.parse(person) : null;
      const after = merge(before, { ...row, locationId: locationIdOf(row) }, caller.locale);
      rows.push({ ...row, userId: person?.id ?? null, before, after, outcome: outcomeOf(before, after) });
    }
  }
  return { rows, problems: problems.sort((a, b) => a.row - b.row), newLocations, ...remarks };
}

export async function previewImport(
  ctx: Context,
  { file }: { file: string },
  caller: User,
): Promise<ImportPreview> {
  const { rows, ...rest } = await planImport(ctx, file, caller);
  const group = (wanted: Outcome) => {
    const all = rows.filter(({ outcome }) => outcome === wanted);
    const listed = all
      .slice(0, PREVIEW_ROWS)
      .map(({ row, email, before, after }) => ({ row, email, before, after }));
    return { count: all.length, rows: listed };
  };
  return { ...rest, added: group('added'), changed: group('changed'), unchanged: group('unchanged') };
}
