import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { CHUNK } from '@domain/files/file';

import type { Context } from '../core/context';
import type { Writer } from '../core/documents';

export type Bytes = Uint8Array | AsyncIterable<Uint8Array>;

/** The stream that holds a file as it arrived. */
export const ORIGINAL = 'original';

/** The bytes of one file, as named streams: the original, an image's renditions, a video's segments. */
export interface ByteStore {
  /** Returns the number of bytes written. */
  write(stream: string, bytes: Bytes): Promise<number>;
  /** Adds bytes to someone else's commit. `offset` is a multiple of the chunk size. */
  stage(writer: Writer, stream: string, offset: number, bytes: Uint8Array): void;
  /** Yields the bytes from `start` up to `end`, holding one chunk at a time. */
  read(stream: string, start: number, end: number): AsyncIterable<Buffer>;
  /** The whole of a stream that is known to be short; empty if there is none. */
  readShort(stream: string): Promise<Buffer>;
  /** Removes one stream, or all. */
  remove(stream?: string): Promise<void>;
}

/** A short stream fits into one response. */
const SHORT_CHUNKS = 10;
export const SHORT_MAX = SHORT_CHUNKS * CHUNK;

const REMOVED_AT_ONCE = 50;

const chunk = z.object({ bytes: z.instanceof(Buffer) });

/** Regroups bytes into whole chunks and a rest. */
async function* inChunks(bytes: Bytes): AsyncIterable<Uint8Array> {
  let held: Uint8Array[] = [];
  let room = CHUNK;
  for await (let piece of bytes instanceof Uint8Array ? [bytes] : bytes) {
    while (piece.length >= room) {
      yield Buffer.concat([...held, piece.subarray(0, room)]);
      [piece, held, room] = [piece.subarray(room), [], CHUNK];
    }
    held.push(piece);
    room -= piece.length;
  }
  if (room < CHUNK) yield Buffer.concat(held);
}

export function bytesOf({ db }: Context, fileId: string): ByteStore {
  const chunks = db.collection('files').doc(fileId).collection('chunks');
  const chunkAt = (stream: string, offset: number) =>
    chunks.doc(`${stream}:${String(offset / CHUNK).padStart(6, '0')}`);
  const chunksOf = (stream: string) =>
    chunks.orderBy(FieldPath.documentId()).startAt(`${stream}:`).endBefore(`${stream};`);

  return {
    async write(stream, bytes) {
      let size = 0;
      for await (const piece of inChunks(bytes)) {
        await chunkAt(stream, size).set({ bytes: piece });
        size += piece.length;
      }
      return size;
    },
    stage(writer, stream, offset, bytes) {
      for (let at = 0; at < bytes.length; at += CHUNK) {
        writer.set(chunkAt(stream, offset + at), { bytes: bytes.subarray(at, at + CHUNK) });
      }
    },
    async *read(stream, start, end) {
      for (let at = start - (start % CHUNK); at < end; at += CHUNK) {
        const { bytes } = chunk.parse((await chunkAt(stream, at).get()).data());
        yield bytes.subarray(Math.max(start - at, 0), end - at);
      }
    },
    async readShort(stream) {
      const { docs } = await chunksOf(stream).limit(SHORT_CHUNKS).get();
      return Buffer.concat(docs.map((doc) => chunk.parse(doc.data()).bytes));
    },
    async remove(stream) {
      const page = (stream ? chunksOf(stream) : chunks).select().limit(REMOVED_AT_ONCE);
      for (let full = true; full;) {
        const { docs } = await page.get();
        // Not in a batch: what one deletes counts towards its 10 MiB, though not on the emulator.
        await Promise.all(docs.map(({ ref }) => ref.delete()));
        full = docs.length === REMOVED_AT_ONCE;
      }
    },
  };
}
