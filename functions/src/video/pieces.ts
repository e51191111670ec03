import { MB } from '@domain/files/scope';

import type { Context } from '../core/context';
import { bytesOf } from '../files/byte-store';
import type { StoredFile } from '../files/records';
import { recentValues } from './recent';
import { OPENING } from './repackage';

const held = recentValues<string, Buffer>(32 * MB, ({ length }) => length);
const arriving = new Map<string, Promise<Buffer>>();

function openingPiece(ctx: Context, file: StoredFile, piece: string): Buffer | Promise<Buffer> {
  // The id alone would not do: once a file is removed, another upload may take it.
  const key = JSON.stringify([piece, file]);
  const known = held.get(key) ?? arriving.get(key);
  if (known) return known;
  const read = bytesOf(ctx, file.id)
    .readShort(piece)
    .then((bytes) => (bytes.length > 0 ? held.set(key, bytes) : bytes))
    .finally(() => arriving.delete(key));
  arriving.set(key, read);
  return read;
}

/**
 * A piece of a video; empty if there is none. Someone waits for the pieces up to the first frame, so those are read
 * together and stay in memory. The player fetches all later ones ahead of time.
 */
export async function readPiece(ctx: Context, file: StoredFile, piece: string): Promise<Buffer> {
  const place = OPENING.indexOf(piece);
  if (place < 0) return bytesOf(ctx, file.id).readShort(piece);
  const wanted = openingPiece(ctx, file, piece);
  // One that fails here is read again when it is asked for.
  void Promise.allSettled(OPENING.slice(place + 1).map((next) => openingPiece(ctx, file, next)));
  return wanted;
}
