import { z } from 'zod';
import { create } from 'zustand';

import { chunked } from '@domain/common/lists';
import { fileUrlsIn } from '@domain/files/url';
import type { ManualCatalogue } from '@domain/manuals/catalogue';
import { manual, manualHead, versionId, type Manual, type VersionKey } from '@domain/manuals/manual';

import { IDS_PER_QUERY, releasedSource, versionSource } from '@/api-client/manuals';

import { accountStorage } from '../account-storage';
import { forgetImages, prefetchImages } from '../files/cache';
import { createShelf } from '../shelf';
import { onTeardown } from '../teardown';

// Both go by version id. Bodies always lie in files, so that starting the app reads none of them.
const headShelf = createShelf('manual-head', 700_000);
const bodyShelf = createShelf('manual', 0);
const imageShelf = createShelf('manual-images', 50_000);

/** So that the network is busy while a batch is being stored. */
const DOWNLOADS_AT_ONCE = 3;

const urls = z.array(z.string());
const heldHead = manualHead.extend({ imageUrls: urls });
const headOf = (released: Manual) => heldHead.parse({ ...released, imageUrls: fileUrlsIn(released.body) });

interface Library {
  /** The manuals that this device holds; undefined until its storage has been read. */
  heads?: z.infer<typeof heldHead>[];
  /** Whether some of them found no room, and so last only as long as the app runs. */
  full: boolean;
}

export const useLibrary = create<Library>(() => ({ full: false }));

const withoutRoom = new Map<string, Manual>();

onTeardown(() => {
  withoutRoom.clear();
  useLibrary.setState({ heads: undefined, full: false });
});

const held = () => useLibrary.getState().heads ?? [];

/** Finds out which manuals the device holds. One that is damaged counts as missing, and is fetched again. */
export async function openLibrary(signal: AbortSignal): Promise<void> {
  if (useLibrary.getState().heads) return;
  const heads = await Promise.all(bodyShelf.names().map((name) => headShelf.read(name, heldHead)));
  if (!signal.aborted) useLibrary.setState({ heads: heads.filter((head) => head !== undefined) });
}

async function keep(released: Manual): Promise<void> {
  const account = accountStorage.current();
  try {
    await bodyShelf.write(released.id, released);
    if (account === accountStorage.current()) await headShelf.write(released.id, headOf(released));
  } catch {
    if (account !== accountStorage.current()) return;
    withoutRoom.set(released.id, released);
    useLibrary.setState({ full: true });
  }
}

/** Images follow once all text is there, in their small size: a manual may have hundreds, and data may cost money. */
async function syncImages(signal: AbortSignal): Promise<void> {
  const before = (await imageShelf.read('all', urls)) ?? [];
  if (signal.aborted) return;
  const shown = new Set(held().flatMap((head) => head.imageUrls));
  await Promise.all([
    forgetImages(before.filter((url) => !shown.has(url))),
    imageShelf.write('all', [...shown]),
  ]);
  for (const url of shown) if (!signal.aborted) await prefetchImages([url], 'small');
}

/** Makes the device hold exactly these versions: drops all others first, then fetches those that it lacks. */
export async function syncLibrary(entries: ManualCatalogue['entries'], signal: AbortSignal): Promise<void> {
  const wanted = new Set(
    Object.entries(entries).map(([manualId, version]) => versionId({ manualId, version })),
  );
  const unwanted = (names: string[]) => names.filter((name) => !wanted.has(name));
  const current = held().filter((head) => wanted.has(versionId(head)));
  if (current.length < held().length) useLibrary.setState({ heads: current });
  for (const name of unwanted([...withoutRoom.keys()])) withoutRoom.delete(name);
  await Promise.all([headShelf, bodyShelf].map((shelf) => shelf.remove(unwanted(shelf.names()))));

  const have = new Set(current.map(({ manualId }) => manualId));
  const lacking = Object.keys(entries).filter((manualId) => !have.has(manualId));
  const batches = chunked(lacking, IDS_PER_QUERY);
  async function download() {
    for (let ids = batches.shift(); ids && !signal.aborted; ids = batches.shift()) {
      // A version that was released meanwhile comes with the next catalogue.
      const fetched = (await releasedSource(ids).read()).filter(({ id }) => wanted.has(id));
      if (!signal.aborted) await Promise.all(fetched.map(keep));
      if (!signal.aborted) useLibrary.setState({ heads: [...held(), ...fetched.map(headOf)] });
    }
  }
  await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, download));
  await syncImages(signal);
}

/** A released version: from the device, or else from the server, which also mends a damaged copy. */
export async function readManual(key: VersionKey): Promise<Manual | null> {
  const name = versionId(key);
  const stored = withoutRoom.get(name) ?? (await bodyShelf.read(name, manual));
  if (stored) return stored;
  const fetched = await versionSource(key).read();
  if (fetched?.status !== 'released') return null;
  if (held().some((head) => versionId(head) === name)) await keep(fetched);
  return fetched;
}
