import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';

import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { CHUNK, PART_MAX } from '@domain/files/file';
import { FILE_MAX, SCOPE_KINDS } from '@domain/files/scope';

import { testServer } from '../support/server';
import { fileEndpoint, picture } from '../support/files';

import { spend } from '@server/core/allowance';
import { bytesOf, ORIGINAL } from '@server/files/byte-store';
import { findFile } from '@server/files/records';
import { readFile, storeFile } from '@server/files/store';
import { UPLOADS } from '@server/files/upload';

const scope = { kind: 'ticket', id: 'broken-oven' };
const url = '/files/report';

async function setUp() {
  const server = testServer();
  const [member, colleague] = await server.addCrowd([{}, {}]);
  return { server, member, colleague, ...fileEndpoint(server) };
}

describe('uploading', () => {
  test('goes on where it stopped, and a part that comes twice or too early changes nothing', async () => {
    const { put, get, member, colleague } = await setUp();
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2 * CHUNK)]);
    const begin = (person = member, size = bytes.length) =>
      put(person, url, { scope, name: 'Report.pdf', size });
    const part = (index, person = member) =>
      put(person, `${url}/parts/${index * CHUNK}`, bytes.subarray(index * CHUNK, (index + 1) * CHUNK));

    await Promise.all([begin(), begin()]);
    await Promise.all([part(0), part(0)]);
    expect(await part(2)).toEqual({ received: CHUNK, info: null });
    expect(await begin()).toEqual({ received: CHUNK, info: null });
    expect((await get(member, url)).status).toBe(404);
    expect((await begin(colleague)).key).toBe('common.refusals.notFound');
    expect((await part(1, colleague)).key).toBe('common.refusals.notFound');
    expect((await begin(member, 5)).key).toBe('common.refusals.forbidden');

    await part(1);
    const [{ info }, again] = await Promise.all([part(2), part(2)]);
    expect(info).toEqual({
      url,
      name: 'Report.pdf',
      size: bytes.length,
      type: 'application/pdf',
      form: 'document',
    });
    expect([again.info, (await begin()).info]).toEqual([info, info]);
    await put(member, `${url}/parts/0`, Buffer.alloc(CHUNK));
    expect((await get(member, url)).bytes.equals(bytes)).toBe(true);
  });

  test('is finished by asking again, also twice at once, if the function died after the last part', async () => {
    const { server, put, stored, member } = await setUp();
    const bytes = await picture().png().toBuffer();
    const begin = () => put(member, url, { scope, name: 'plan.png', size: bytes.length });
    await begin();
    await bytesOf(server.ctx, 'report').write(ORIGINAL, bytes);
    await server.db.doc('files/report').update({ received: bytes.length });

    for (const { info } of await Promise.all([begin(), begin()]))
      expect(info).toMatchObject({ form: 'image' });
    expect(await stored()).toEqual(['report', 'full:000000', 'small:000000']);
  });

  test('names why a file is refused, and keeps nothing of it', async () => {
    const { upload, put, stored, member } = await setUp();
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const huge = Buffer.from(jpeg);
    huge.writeUInt32BE(0x2710_2710, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    const portrait = { kind: 'person', id: member.id };

    expect([
      await upload(member, scope, 'a', Buffer.alloc(0)),
      await put(member, url, { scope, name: 'b', size: FILE_MAX + 1 }),
      await upload(member, scope, 'c', jpeg.subarray(0, jpeg.length / 2)),
      await upload(member, scope, 'd', huge),
      await upload(member, portrait, 'e', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')),
    ]).toEqual([
      { key: 'files.refusals.empty', params: { name: 'a' } },
      { key: 'files.refusals.tooLarge', params: { name: 'b', limit: 10 } },
      { key: 'files.refusals.unreadable', params: { name: 'c' } },
      { key: 'files.refusals.tooManyPixels', params: { name: 'd', limit: 64 } },
      { key: 'files.refusals.notAnImage', params: { name: 'e' } },
    ]);
    expect(await stored()).toEqual([]);
    expect(await put(member, url, { scope, name: 'f', size: FILE_MAX })).toEqual({ received: 0, info: null });
  });

  test('is capped for each person and day', async () => {
    const { server, upload, member, colleague } = await setUp();
    const send = (person) => upload(person, scope, 'note.txt', Buffer.from('Note'));
    await spend(server.ctx, UPLOADS, member.id, UPLOADS.most);
    expect((await send(member)).key).toBe('common.refusals.tooOften');
    expect((await send(colleague)).form).toBe('document');
    server.advance(UPLOADS.per);
    expect((await send(member)).form).toBe('document');
  });

  test('answers generated bad requests with a refusal, and stores nothing', async () => {
    const { ask, put, stored, member } = await setUp();
    await put(member, url, { scope, name: 'Report.pdf', size: 2 * CHUNK });
    const word = fc.oneof(
      fc.constantFrom('parts', 'stream', 'small', '0', '-1', '..', '__x__', 'a.m4s'),
      fc.string(),
    );
    const path = fc.tuple(fc.oneof(fc.constant('report'), word), fc.array(word, { maxLength: 3 }));
    const body = fc.oneof(
      fc.jsonValue(),
      fc.uint8Array(),
      fc.record({
        scope: fc.record({ kind: fc.constantFrom(...SCOPE_KINDS), id: word }),
        name: fc.string({ unit: 'binary' }),
        size: fc.constantFrom(0, -1, 0.5, 1e12, '1', null),
      }),
    );
    const paths = fc.oneof(
      fc.constantFrom(['new'], ['report', 'parts', '0']),
      path.map((words) => words.flat()),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('GET', 'PUT', 'PUT', 'DELETE'),
        paths,
        body,
        async (method, words, sent) => {
          const { json } = await ask(member, method, `/files/${words.join('/')}`, sent);
          expect(json.key).toMatch(/\.refusals\./);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
    expect(await stored()).toEqual(['report']);
  });
});

describe('serving', () => {
  test.each([
    ['Rabatt 20%.jpg', 'jpeg'],
    ['plan..png', 'png'],
    ['Größe Tür #2.jpg', 'jpeg'],
  ])('%s keeps its name and type', async (name, format) => {
    const { upload, get, member } = await setUp();
    const info = await upload(member, scope, name, await picture().toFormat(format).toBuffer());
    const { headers } = await get(member, info.url);
    expect([info.name, headers['Content-Type']]).toEqual([name, `image/${format}`]);
    expect(contentDisposition.parse(headers['Content-Disposition'])).toMatchObject({
      type: 'inline',
      parameters: { filename: name },
    });
  });

  test('the type comes from the bytes, so a page named like a photo is a download', async () => {
    const { upload, get, member } = await setUp();
    const info = await upload(member, scope, 'photo.jpg', Buffer.from('<html><script>alert(1)</script>'));
    expect((await get(member, info.url)).headers).toMatchObject({
      'Content-Type': 'application/octet-stream',
      'Content-Disposition': expect.stringMatching(/^attachment/),
    });
  });

  test('a photo comes upright, without its metadata, and in a small size too', async () => {
    const { upload, get, member } = await setUp();
    const taken = picture(3000, 1500)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
    const info = await upload(member, scope, 'oven.jpg', await taken.jpeg().toBuffer());
    const seen = async (path) => {
      const { width, height, exif } = await sharp((await get(member, info.url + path)).bytes).metadata();
      return [width, height, exif];
    };
    expect(await seen('')).toEqual([1280, 2560, undefined]);
    expect(await seen('/small')).toEqual([320, 640, undefined]);
  });

  test('a stream that the server stored comes back whole, and in parts once it is too large for one answer', async () => {
    const { server, get, member } = await setUp();
    const pieces = [7, 2 * CHUNK, FILE_MAX - 2 * CHUNK].map((size) => randomBytes(size));
    const whole = Buffer.concat(pieces);
    const details = {
      id: 'report',
      scope: { kind: 'temporary', id: member.id },
      name: 'a.zip',
      uploaderId: member.id,
    };
    const info = await storeFile(server.ctx, details, Readable.from(pieces));

    expect(await storeFile(server.ctx, details, Buffer.from('second run'))).toEqual(info);
    expect((await readFile(server.ctx, await findFile(server.ctx, url))).equals(whole)).toBe(true);
    expect((await get(member, url)).status).toBe(400);
    expect((await get(member, `${url}/parts/5`)).bytes.equals(whole.subarray(5, 5 + PART_MAX))).toBe(true);
  });
});
