import type { Transaction } from 'firebase-admin/firestore';

import { fold } from '@domain/common/text';
import {
  listLocations,
  location,
  locationCatalogue,
  LOCATIONS_MAX,
  type Location,
  type LocationDetails,
} from '@domain/people/location';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { parseDoc, type Writer } from '../core/documents';

const catalogueRef = (ctx: Context) => ctx.db.collection('catalogue').doc('locations');
const locationRef = (ctx: Context, id: string) => ctx.db.collection('locations').doc(id);

/** Every location, by name, for one read. */
export async function allLocations(ctx: Context, tx?: Transaction): Promise<Location[]> {
  const ref = catalogueRef(ctx);
  return listLocations(parseDoc(locationCatalogue, await (tx ? tx.get(ref) : ref.get())));
}

export async function requireLocation(ctx: Context, tx: Transaction, id: string): Promise<Location> {
  const found = parseDoc(location, await tx.get(locationRef(ctx, id)));
  if (!found) throw new Refusal('people.refusals.unknownLocation');
  return found;
}

export function requireRoomFor(locations: number): void {
  if (locations > LOCATIONS_MAX)
    throw new Refusal('people.refusals.tooManyLocations', { most: LOCATIONS_MAX });
}

/** Writes the `changed` locations, and the catalogue of those and the `others`. */
export function writeLocations(ctx: Context, writer: Writer, changed: Location[], others: Location[]): void {
  const all = [...others, ...changed];
  requireRoomFor(all.length);
  for (const { id, ...details } of changed) writer.set(locationRef(ctx, id), details);
  writer.set(catalogueRef(ctx), {
    entries: Object.fromEntries(all.map(({ id, ...details }) => [id, details])),
  });
}

export function saveLocation(
  ctx: Context,
  input: LocationDetails & { id?: string },
): Promise<{ id: string }> {
  const id = input.id ?? ctx.db.collection('locations').doc().id;
  return ctx.db.runTransaction(async (tx) => {
    if (input.id) await requireLocation(ctx, tx, id);
    const others = (await allLocations(ctx, tx)).filter((other) => other.id !== id);
    if (others.some(({ name }) => fold(name) === fold(input.name)))
      throw new Refusal('people.refusals.locationNameTaken');
    writeLocations(ctx, tx, [{ ...input, id }], others);
    return { id };
  });
}

export function deleteLocation(ctx: Context, { id }: { id: string }): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const all = await allLocations(ctx, tx);
    const [closed, others] = [all.find((one) => one.id === id), all.filter((one) => one.id !== id)];
    const people = await tx.get(ctx.db.collection('users').where('locationId', '==', id).limit(1));
    if (!people.empty) throw new Refusal('people.refusals.locationInUse');
    tx.delete(locationRef(ctx, id));
    // Past reports still name it.
    if (closed) tx.set(ctx.db.collection('closedLocations').doc(id), closed);
    writeLocations(ctx, tx, [], others);
  });
}
