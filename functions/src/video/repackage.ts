import { Refusal } from '@domain/refusal';

import { SHORT_MAX, type ByteStore } from '../files/byte-store';
import { inspectVideo, refuseVideo, SEGMENT_SECONDS } from './inspect';
import { originalReader, READ_MAX } from './source';

/** There is one rendition, so a player starts at its playlist and saves the request for the master. */
export const PLAYLIST = 'playlist-1.m3u8';

/** What a player fetches, one after the other, before it shows the first frame. */
export const OPENING = [PLAYLIST, 'init-1.m4s', 'segment-1-1.m4s'];

/** Cuts an uploaded MP4 or MOV into an HLS stream, without transcoding and holding one segment at a time. */
export async function repackage(store: ByteStore, size: number) {
  const media = await import('mediabunny');
  const read = originalReader(store, size);

  // A failing database is no reason to call the video damaged.
  let outage: unknown;
  const noteOutage = (error: unknown) => Promise.reject((outage = error));

  const input = new media.Input({
    formats: [media.MP4, media.QTFF],
    source: new media.CustomSource({
      getSize: () => size,
      read: (start, end) =>
        end - start > READ_MAX ? Promise.reject(refuseVideo('damaged')) : read(start, end).catch(noteOutage),
      prefetchProfile: 'fileSystem',
      handleUnhandledError: (error) => (outage ??= error),
    }),
  });
  const save = (path: string) => (bytes: ArrayBuffer) => {
    if (bytes.byteLength > SHORT_MAX) throw refuseVideo('tooDense');
    return store.write(path, new Uint8Array(bytes)).catch(noteOutage);
  };
  const output = new media.Output({
    format: new media.HlsOutputFormat({
      segmentFormat: new media.CmafOutputFormat(),
      targetDuration: SEGMENT_SECONDS,
    }),
    target: new media.PathedTarget(
      'master.m3u8',
      ({ path }) => new media.BufferTarget({ onFinalize: save(path) }),
    ),
  });

  try {
    const facts = await inspectVideo(input);
    const conversion = await media.Conversion.init({
      input,
      output,
      tracks: 'primary',
      copy: { mode: 'forced', shiftTolerance: Infinity },
      // Leaves out where and with what it was filmed.
      tags: {},
      showWarnings: false,
    });
    if (!conversion.isValid || conversion.discardedTracks.length > 0) throw refuseVideo('damaged');
    await conversion.execute();
    return facts;
  } catch (error) {
    throw outage ?? (error instanceof Refusal ? error : refuseVideo('damaged'));
  } finally {
    input.dispose();
  }
}
