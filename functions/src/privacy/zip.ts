export interface ZipEntry {
  name: string;
  content: AsyncIterable<string | Uint8Array> | Iterable<string>;
  /** Photos and most documents are compressed already. */
  compress?: boolean;
}

/** A zip as a stream, so that neither it nor any entry is ever whole in memory. */
export async function* zipped(entries: AsyncIterable<ZipEntry>): AsyncIterable<Uint8Array> {
  const { Zip, ZipDeflate } = await import('fflate');
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const { name, content, compress } of entries) {
    // Level 0 rather than a stored entry, whose end some unzippers cannot find in a streamed zip.
    const entry = new ZipDeflate(name, { level: compress ? 6 : 0 });
    zip.add(entry);
    for await (const piece of content) {
      entry.push(typeof piece === 'string' ? Buffer.from(piece) : piece);
      yield* ready.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
