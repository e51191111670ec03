import type { Input, InputTrack } from 'mediabunny';

import type { VideoRefusal } from '@domain/files/video';
import { Refusal } from '@domain/refusal';

import { SHORT_MAX } from '../files/byte-store';

export const SEGMENT_SECONDS = 2;

/** Baseline, Main and High. Phones decode neither 10 bits nor finer colour than 4:2:0. */
const PLAYABLE_PROFILE = /^avc[13]\.(42|4d|64)/i;
const EDGE_MAX = 4096;

export const refuseVideo = (why: VideoRefusal, params?: Refusal['params']) =>
  new Refusal(`video.refusals.${why}`, params);

async function requireCodec(track: InputTrack, wanted: string, why: VideoRefusal): Promise<void> {
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  if (codec !== wanted) throw refuseVideo(why, { codec: codec.toUpperCase() });
}

/** A segment starts at a key frame and is built in memory, so its size is worked out from the index beforehand. */
async function requireShortSegments(picture: InputTrack): Promise<void> {
  const { EncodedPacketSink } = await import('mediabunny');
  let [start, bytes] = [-Infinity, 0];
  for await (const frame of new EncodedPacketSink(picture).packets(undefined, undefined, {
    metadataOnly: true,
  })) {
    if (frame.type === 'key' && frame.timestamp - start > SEGMENT_SECONDS / 2)
      [start, bytes] = [frame.timestamp, 0];
    bytes += frame.byteLength;
    if (bytes > SHORT_MAX) throw refuseVideo('tooDense');
  }
}

/** The facts of a video that every phone and browser can play. Any other is refused with the reason. */
export async function inspectVideo(input: Input) {
  if (!(await input.canRead())) throw refuseVideo('container');
  if ((await input.getTracks()).length === 0) throw refuseVideo('damaged');
  const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!picture) throw refuseVideo('noPicture');
  await requireCodec(picture, 'avc', 'picture');
  if (sound) await requireCodec(sound, 'aac', 'sound');

  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  const profile = (await picture.getCodecParameterString()) ?? '';
  if (!PLAYABLE_PROFILE.test(profile) || Math.max(width, height) > EDGE_MAX) throw refuseVideo('profile');
  await requireShortSegments(picture);

  // A file that was cut off simply has fewer frames than it announces.
  const end = await picture.computeDuration();
  if (((await picture.getDurationFromMetadata()) ?? end) > end + 1) throw refuseVideo('damaged');

  // Rounded down, so that playing to the end covers all of it.
  const durationSec = Math.max(Math.floor(end + 0.001), 1);
  return { width, height, durationSec };
}
