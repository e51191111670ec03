import { buffer } from 'node:stream/consumers';

import { CHUNK } from '@domain/files/file';
import { MB } from '@domain/files/scope';

import { ORIGINAL, type ByteStore } from '../files/byte-store';
import { recentValues } from './recent';

/** Picture and sound are read at different places, so a few chunks stay at hand. */
const CHUNKS_HELD = 8;

/** No frame, and no index of a real video, is larger. */
export const READ_MAX = 32 * MB;

/** Reads an upload at any place, fetching each chunk about once. */
export function originalReader(store: ByteStore, size: number) {
  const held = recentValues<number, Promise<Buffer>>(CHUNKS_HELD);
  const chunkAt = (offset: number) =>
    held.get(offset) ??
    held.set(offset, buffer(store.read(ORIGINAL, offset, Math.min(offset + CHUNK, size))));

  return async (start: number, end: number): Promise<Uint8Array> => {
    const bytes = new Uint8Array(end - start);
    for (let at = start - (start % CHUNK); at < end; at += CHUNK) {
      bytes.set((await chunkAt(at)).subarray(Math.max(start - at, 0), end - at), Math.max(at - start, 0));
    }
    return bytes;
  };
}
