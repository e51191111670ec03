import { Unzip, UnzipInflate, unzipSync, type Unzipped } from 'fflate';

import { Refusal } from '@domain/refusal';
import { IMPORT_LIMITS } from '@domain/word-import/import';

const MEGABYTE = 1024 * 1024;
const PARTS_MAX = 10_000;

/** Deflate packs at most about 1,000 to 1, so one piece inflates to some 16 MB. */
const PIECE = 16 * 1024;

export const isXml = (path: string) => /\.(xml|rels)$/i.test(path);

export function requireTextFits(bytes: number): void {
  const most = IMPORT_LIMITS.textMegabytes;
  if (bytes > most * MEGABYTE) throw new Refusal('wordImport.refusals.tooMuchText', { most });
}

function sizeGuard() {
  const most = IMPORT_LIMITS.unzippedMegabytes;
  let [all, text] = [0, 0];
  return (path: string, bytes: number) => {
    if ((all += bytes) > most * MEGABYTE) throw new Refusal('wordImport.refusals.tooLargeUnzipped', { most });
    if (isXml(path)) requireTextFits((text += bytes));
  };
}

/** An archive can understate its sizes, so it is first inflated piece by piece, keeping nothing. */
function requireTrueSizeFits(bytes: Uint8Array): void {
  const count = sizeGuard();
  const inflated: [path: string, bytes: number][] = [];
  const archive = new Unzip((part) => {
    // Whether the archive is sound is left to the reading that follows, which goes by its directory.
    part.ondata = (error, piece) => error || inflated.push([part.name, piece.length]);
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    archive.push(bytes.subarray(at, at + PIECE));
    for (const piece of inflated.splice(0)) count(...piece);
  }
}

/** The parts of a .docx by path, unpacked within the limits. */
export function unpack(bytes: Uint8Array): Unzipped {
  requireTrueSizeFits(bytes);
  const count = sizeGuard();
  let parts = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      count(name, Math.max(size, originalSize));
      if (++parts > PARTS_MAX) throw new Refusal('wordImport.refusals.damaged');
      return !name.endsWith('/');
    },
  });
}
