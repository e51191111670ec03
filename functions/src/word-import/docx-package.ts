import { unzipSync, type Unzipped } from 'fflate';

import { Refusal } from '@domain/refusal';
import { IMPORT_LIMITS } from '@domain/word-import/import';

import { unpackedSizes } from '../core/unpacked-size';

const MEGABYTE = 1024 * 1024;
const PARTS_MAX = 10_000;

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

function requireTrueSizeFits(bytes: Uint8Array): void {
  const count = sizeGuard();
  for (const piece of unpackedSizes(bytes)) count(...piece);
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
