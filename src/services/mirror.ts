import { z } from 'zod';

import type { DocSource, Identified, ListSource } from '@/api-client/sources';

import { createShelf } from './shelf';

const shelf = createShelf('mirror', 1_500_000);

const ids = z.array(z.string());

// A record is stored once under its path, however many lists show it. A list is stored as the ids of its rows.
const rowName = (path: string, id: string) => `${path}/${id}`;

/** Removes those of these rows that no stored list of their collection shows. */
async function release(path: string, candidates: string[]): Promise<void> {
  if (candidates.length === 0) return;
  const lists = await Promise.all(shelf.names(`${path}?`).map((name) => shelf.read(name, ids)));
  const shown = new Set(lists.flat());
  await shelf.remove(candidates.filter((id) => !shown.has(id)).map((id) => rowName(path, id)));
}

/** The offline copy of server data. Only what the server confirmed is written here. */
export const mirror = {
  peekDoc: <Row>({ key, schema }: DocSource<Row>) => shelf.peek(key, schema),

  readDoc: <Row>({ key, schema }: DocSource<Row>) => shelf.read(key, schema),

  writeDoc: <Row>({ key }: DocSource<Row>, row: Row | null) =>
    row ? shelf.write(key, row) : shelf.remove([key]),

  /** Undefined also if one of its rows is in a file, which takes `readList`. */
  peekList<Row>({ key, path, schema }: ListSource<Row>): Row[] | undefined {
    const names = shelf.peek(key, ids)?.map((id) => rowName(path, id));
    if (!names || names.some(shelf.isInFile)) return undefined;
    return names.map((name) => shelf.peek(name, schema)).filter((row) => row !== undefined);
  },

  async readList<Row>({ key, path, schema }: ListSource<Row>): Promise<Row[] | undefined> {
    const listed = await shelf.read(key, ids);
    const rows = listed && (await Promise.all(listed.map((id) => shelf.read(rowName(path, id), schema))));
    return rows?.filter((row) => row !== undefined);
  },

  async writeList<Row extends Identified>(
    { key, path }: Pick<ListSource<Row>, 'key' | 'path'>,
    rows: Row[],
  ): Promise<void> {
    const before = shelf.read(key, ids);
    const now = rows.map(({ id }) => id);
    await Promise.all([...rows.map((row) => shelf.write(rowName(path, row.id), row)), shelf.write(key, now)]);
    await release(
      path,
      ((await before) ?? []).filter((id) => !now.includes(id)),
    );
  },

  async dropList<Row>({ key, path }: ListSource<Row>): Promise<void> {
    const listed = await shelf.read(key, ids);
    await shelf.remove([key]);
    await release(path, listed ?? []);
  },

  /** The ids of the records held from a collection. */
  heldIds: (path: string) =>
    shelf
      .names(`${path}/`)
      .map((name) => name.slice(path.length + 1))
      .filter((rest) => !/[/?]/.test(rest)),

  /** Forgets the other records of a collection. */
  keepOnly: (path: string, isKept: (id: string) => boolean): Promise<void> =>
    shelf.remove(mirror.heldIds(path).flatMap((id) => (isKept(id) ? [] : rowName(path, id)))),

  /** Forgets a collection's records and lists, for when the person may no longer see them. */
  forget: (path: string) => shelf.remove([...shelf.names(`${path}/`), ...shelf.names(`${path}?`)]),

  /** Forgets everything but one record. */
  forgetAllBut: <Row>({ key }: DocSource<Row>) => shelf.remove(shelf.names().filter((name) => name !== key)),
};
