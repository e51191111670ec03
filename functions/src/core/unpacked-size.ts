import { Unzip, UnzipInflate } from 'fflate';

/** Deflate packs at most about 1,000 to 1, so one piece inflates to some 16 MB. */
const PIECE = 16 * 1024;

/**
 * The size of each piece that a zip inflates to, with the path of its part. An archive can understate its sizes, so
 * it is really inflated, keeping nothing, for as long as the caller asks.
 */
export function* unpackedSizes(zip: Uint8Array): Iterable<[path: string, bytes: number]> {
  const inflated: [string, number][] = [];
  const archive = new Unzip((part) => {
    // Whether the archive is sound is left to the reading that follows.
    part.ondata = (error, piece) => error || inflated.push([part.name, piece.length]);
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE) {
    archive.push(zip.subarray(at, at + PIECE));
    yield* inflated.splice(0);
  }
}
