import { IMAGE_EDGE } from '@domain/files/scope';
import { Refusal } from '@domain/refusal';

import type { ByteStore } from './byte-store';
import type { FileRecord } from './records';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

const MEGAPIXELS_MAX = 64;

/** A profile photo is never shown larger than a disc. */
const PORTRAIT_EDGE = { full: 1024, small: 256 };

async function render({ name, scope }: FileRecord, original: Buffer) {
  const { default: sharp } = await import('sharp');
  // Each image is seen once, so a cache would only hold memory.
  sharp.cache(false);
  const unreadable = () => Promise.reject(new Refusal('files.refusals.unreadable', { name }));

  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MEGAPIXELS_MAX * 1e6) {
    throw new Refusal('files.refusals.tooManyPixels', { name, limit: MEGAPIXELS_MAX });
  }
  const within = (edge: number) =>
    sharp(original, { autoOrient: true, failOn: 'error' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true })
      .catch(unreadable);
  const edges = scope.kind === 'person' ? PORTRAIT_EDGE : IMAGE_EDGE;
  return { full: await within(edges.full), small: await within(edges.small) };
}

/** Stores an image in two sizes, in its own format, upright and without metadata such as where it was taken. */
export async function storeRenditions(file: FileRecord, original: Buffer, store: ByteStore) {
  const { full, small } = await render(file, original);
  await Promise.all([store.write('full', full.data), store.write('small', small.data)]);
  const { size, width, height } = full.info;
  return { size, width, height };
}
