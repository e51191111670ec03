import { readFile } from 'node:fs/promises';

import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

import { SAMPLE_VIDEO } from './video';

/** An H.264 filler unit with its length in front, which every decoder skips. */
function filler(size: number): Buffer {
  const unit = Buffer.alloc(size, 0xff);
  unit.writeUInt32BE(size - 4);
  unit[4] = 12;
  unit[size - 1] = 0x80;
  return unit;
}

async function packetsOf(sink: EncodedPacketSink): Promise<EncodedPacket[]> {
  const packets = [];
  for await (const packet of sink.packets()) packets.push(packet);
  return packets;
}

/** A playable MP4 of about `size` bytes, for tests and benchmarks: the sample video, repeated and padded. */
export async function inflatedVideo(size: number, repeats: number): Promise<Buffer<ArrayBuffer>> {
  // Loaded as the server loads it. Under tsx a static import would add the library's CommonJS build as a second copy.
  const media = await import('mediabunny');
  const sample = await readFile(SAMPLE_VIDEO);
  const input = new media.Input({ formats: [media.MP4], source: new media.BufferSource(sample) });
  const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  const [pictureConfig, soundConfig] = [await picture?.getDecoderConfig(), await sound?.getDecoderConfig()];
  if (!picture || !sound || !pictureConfig || !soundConfig) throw new Error('The sample video lacks a track');
  const seconds = await picture.computeDuration();
  const frames = await packetsOf(new media.EncodedPacketSink(picture));
  const tones = (await packetsOf(new media.EncodedPacketSink(sound))).filter(
    ({ timestamp }) => timestamp >= 0 && timestamp < seconds,
  );
  const padding = filler(Math.round((size / repeats - sample.length) / frames.length));

  const target = new media.BufferTarget();
  const output = new media.Output({ format: new media.Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const [video, audio] = [
    new media.EncodedVideoPacketSource('avc'),
    new media.EncodedAudioPacketSource('aac'),
  ];
  output.addVideoTrack(video);
  output.addAudioTrack(audio);
  await output.start();
  for (let start = 0; start < repeats * seconds; start += seconds) {
    for (const frame of frames) {
      const padded = { data: Buffer.concat([frame.data, padding]), timestamp: start + frame.timestamp };
      await video.add(frame.clone(padded), { decoderConfig: pictureConfig });
    }
    for (const tone of tones) {
      await audio.add(tone.clone({ timestamp: start + tone.timestamp }), { decoderConfig: soundConfig });
    }
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
