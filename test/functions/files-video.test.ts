import { readFileSync } from 'node:fs';

import { FieldValue, WriteBatch } from 'firebase-admin/firestore';
import { BufferSource, HLS_FORMATS, Input, CustomPathedSource } from 'mediabunny';
import { expect, onTestFinished, test, vi } from 'vitest';

import { MB } from '@domain/files/scope';
import { fileIdOf } from '@domain/files/url';

import { refusal, testServer } from '../support/server';
import { inflatedVideo } from '../../dev/sample/inflated-video';
import { SAMPLE_VIDEO } from '../../dev/sample/video';
import { publishVideoCourse } from '../../dev/video-course';
import { serverReads } from '../../bench/support/count-reads';
import { fileEndpoint } from '../support/files';

import { bytesOf } from '@server/files/byte-store';
import { removeFile } from '@server/files/records';
import { storeFile } from '@server/files/store';
import { filesArea } from '@server/files/area';
import { GRANT_MARGIN } from '@server/video/grants';
import { OPENING, PLAYLIST, repackage } from '@server/video/repackage';

const sample = readFileSync(SAMPLE_VIDEO);
const fixture = (name) => readFileSync(`test/fixtures/video/${name}`);

async function setUp() {
  const server = testServer();
  const endpoint = fileEndpoint(server);
  const [editor, member] = await server.addCrowd([{ roles: ['editor'] }, {}]);
  const add = (bytes) =>
    storeFile(
      server.ctx,
      { scope: { kind: 'course', id: 'hygiene' }, name: 'a.mp4', uploaderId: editor.id },
      bytes,
    );
  const grant = async ({ url }, person = editor) =>
    url + (await server.call(person, 'files.grantVideo', { url })).path;
  /** Reads the stream as a player does: with the address alone. */
  const play = (address) =>
    new Input({
      formats: HLS_FORMATS,
      source: new CustomPathedSource(
        address,
        async ({ path }) => new BufferSource((await endpoint.get(null, path)).bytes),
      ),
    });
  return { server, ...endpoint, editor, member, add, grant, play };
}

test('a video becomes a stream with every frame and its sound, and the original goes', async () => {
  const { add, grant, play, stored } = await setUp();
  const info = await add(sample);
  expect(info).toMatchObject({ form: 'video', durationSec: 20, width: 640, height: 360 });

  const stream = play(await grant(info));
  expect((await (await stream.getPrimaryVideoTrack()).computePacketStats()).packetCount).toBe(200);
  expect((await (await stream.getPrimaryAudioTrack()).computePacketStats()).packetCount).toBeGreaterThan(850);
  expect((await stored()).filter((id) => id.startsWith('original'))).toEqual([]);
});

test('a silent MOV that was filmed upright stays upright', async () => {
  const { add, grant, play } = await setUp();
  const info = await add(fixture('upright-silent.mov'));
  expect(info).toMatchObject({ durationSec: 1, width: 64, height: 96 });
  expect((await (await play(await grant(info)).getPrimaryVideoTrack()).getRotation()) % 180).toBe(90);
});

test.each([
  ['picture', fixture('hevc.mp4')],
  ['profile', fixture('full-colour.mp4')],
  ['sound', fixture('opus-sound.mp4')],
  ['noPicture', fixture('sound-only.mp4')],
  ['container', fixture('vp8.webm')],
  ['container', Buffer.from('Not a video')],
  ['damaged', sample.subarray(0, sample.length / 2)],
])('a video that phones could not play is refused (%s) and not kept', async (reason, bytes) => {
  const { add, stored } = await setUp();
  await expect(add(bytes)).rejects.toMatchObject(refusal(`video.refusals.${reason}`));
  expect(await stored()).toEqual([]);
});

test('no commit deletes more than ten chunks, which production would refuse as over 10 MiB', async () => {
  const { server, stored } = await setUp();
  const store = bytesOf(server.ctx, 'long');
  await Promise.all(Array.from({ length: 60 }, (_, n) => store.write(`segment-${n}`, Buffer.alloc(1))));
  const deletes = vi.spyOn(WriteBatch.prototype, 'delete');
  onTestFinished(() => deletes.mockRestore());

  await store.remove();
  const commits = deletes.mock.contexts;
  expect([commits.length, await stored()]).toEqual([60, []]);
  for (const commit of commits)
    expect(commits.filter((one) => one === commit).length).toBeLessThanOrEqual(10);
});

/** Repackages without a database. */
const repackaged = (bytes, write = async () => 0) =>
  repackage(
    {
      write,
      async *read(_, start, end) {
        yield bytes.subarray(start, end);
      },
    },
    bytes.length,
  );

test('a video whose segments would not fit into an answer is refused', async () => {
  await expect(repackaged(await inflatedVideo(110 * MB, 1))).rejects.toMatchObject(
    refusal('video.refusals.tooDense'),
  );
});

test('a video that ends before its index says is refused', async () => {
  const whole = await inflatedVideo(2 * MB, 2);
  expect(await repackaged(whole)).toMatchObject({ durationSec: 40 });
  await expect(repackaged(whole.subarray(0, MB))).rejects.toMatchObject(refusal('video.refusals.damaged'));
});

test('a failing database is not blamed on the video', async () => {
  await expect(repackaged(sample, () => Promise.reject(new Error('Unavailable')))).rejects.toThrow(
    'Unavailable',
  );
});

test('a grant opens one video, until it expires or its holder is disabled', async () => {
  const { server, get, add, grant, editor, member } = await setUp();
  const [video, other] = [await add(fixture('upright-silent.mov')), await add(fixture('upright-silent.mov'))];
  const statusOf = async (address) => (await get(null, address)).status;
  await expect(grant(video, member)).rejects.toMatchObject(refusal('common.refusals.notFound'));

  const address = await grant(video);
  expect(await statusOf(address)).toBe(200);
  expect(await statusOf(address.replace(video.url, other.url))).toBe(404);
  expect(await statusOf(address.replace('/stream/', '/stream/0'))).toBe(404);
  server.advance(GRANT_MARGIN + 1000);
  expect(await statusOf(address)).toBe(404);

  const renewed = await grant(video);
  await Promise.all(filesArea.sweeps.map((sweep) => sweep(server.ctx)));
  expect(await server.readAll('videoGrants')).toHaveLength(1);
  await server.db.doc(`users/${editor.id}`).update({ status: 'disabled' });
  expect(await statusOf(renewed)).toBe(401);
  while ((await filesArea.erase(server.ctx, editor.id, 'alias')) > 0);
  expect(await server.readAll('videoGrants')).toEqual([]);
});

/** A member whose player has fetched a published video's opening once. */
async function watching() {
  const { server, get, add, grant, editor, member } = await setUp();
  const video = await add(fixture('upright-silent.mov'));
  await publishVideoCourse(server, editor, 'hygiene', { videoUrl: video.url, durationSec: 1 });
  async function playerOf(person) {
    const address = await grant(video, person);
    return async () => {
      const statuses = new Set();
      for (const piece of OPENING) statuses.add((await get(null, address.replace(PLAYLIST, piece))).status);
      return [...statuses];
    };
  }
  const open = await playerOf(member);
  expect(await open()).toEqual([200]);
  const unpublish = () => server.call(editor, 'learning.unpublish', { courseId: 'hygiene' });
  return { server, member, video, open, playerOf, unpublish };
}

test('a video’s opening comes from memory, for three small reads a piece', async () => {
  const { server, open } = await watching();
  expect(await serverReads(server.db, open)).toEqual({ documents: 3 * OPENING.length, counts: 0 });
});

test.each([
  ['the course is unpublished', 404, ({ unpublish }) => unpublish()],
  ['the file is removed', 404, ({ server, video }) => removeFile(server.ctx, fileIdOf(video.url))],
  [
    'the person is disabled',
    401,
    ({ server, member }) => server.db.doc(`users/${member.id}`).update({ status: 'disabled' }),
  ],
])('what is in memory closes at once when %s', async (_, status, change) => {
  const viewing = await watching();
  await change(viewing);
  expect(await viewing.open()).toEqual([status]);
});

test('a draft’s video closes at once for someone who is no longer an editor', async () => {
  const { server, playerOf, unpublish } = await watching();
  const [colleague] = await server.addCrowd([{ roles: ['member', 'editor'] }]);
  await unpublish();
  const open = await playerOf(colleague);
  expect(await open()).toEqual([200]);
  await server.db.doc(`users/${colleague.id}`).update({ roles: ['member'] });
  expect(await open()).toEqual([404]);
});

test('a course in the first stored format plays its video until it is unpublished', async () => {
  const { server, open, unpublish } = await watching();
  await server.db
    .doc('courses/hygiene')
    .update({ publishedTitle: FieldValue.delete(), publishedVideoUrls: FieldValue.delete() });
  expect(await open()).toEqual([200]);
  await unpublish();
  expect(await open()).toEqual([404]);
});
