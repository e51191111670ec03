import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';

import { commands } from '@domain/commands';
import { DAY } from '@domain/common/fields';
import { PART_MAX, uploadRequest } from '@domain/files/file';
import { scopeLimits } from '@domain/files/scope';
import { Refusal } from '@domain/refusal';
import { dispatch } from '@server/dispatch';

import { samplePost } from '../../dev/news';
import { hygiene } from '../../dev/sample/course-texts';
import { addSampleVideo } from '../../dev/sample/video';
import { outcomeOf } from '../support/commits';
import { fileEndpoint, picture } from '../support/files';
import * as odd from '../support/odd-input';
import { passes } from '../support/rules';
import { workingDay } from '../support/working-day';

vi.setConfig({ testTimeout: 300_000 });

/** How many well-formed calls each command gets. */
const CALLS = Number(process.env.CALLS ?? 12);

const brief = (value) =>
  JSON.stringify(value)
    ?.replace(/(.{1,2})\1{20,}/gu, '$1…')
    .slice(0, 400);

const isRecord = (path) => !path.startsWith('allowances/');

/** A franchise in the middle of its day, and a list for whatever goes wrong in it. */
async function franchise() {
  const day = await workingDay();
  const { server, settle } = day;
  for (const hour of day.hours.slice(0, 2)) await hour().then(() => settle());
  const idsIn = async (path) => (await server.readAll(path)).map(({ id }) => id);
  const [places, categories] = [await idsIn('locations'), await idsIn('manualCategories')];
  const faults = [];

  /** Resolves to whether the request went through. Anything but that or a refusal without a write is a fault. */
  async function attempt(what, request) {
    const { error, written } = await outcomeOf(request);
    if (error && !(error instanceof Refusal)) faults.push(`${brief(what)} threw ${error}`);
    else if (error && written.some(isRecord))
      faults.push(`${brief(what)} was refused after writing ${written}`);
    return !error;
  }

  return {
    ...day,
    faults,
    attempt,
    categories,
    known: [
      [/^(user|member|assignee)Id/, await idsIn('users')],
      [/^(location|place)Id/, places],
      [/^(category|parent)Id/, categories],
      [/^id$/, [...places, ...categories, 'boss', 'till']],
      [/^(conversation|client)Id/, [day.group, ...odd.sample(fc.uuid(), 1)]],
      [/^postId/, ['recall', 'menu', 'new']],
      [/^ticketId/, ['till', 'door']],
      [/^manualId/, ['allergens', 'terrace']],
      [/^courseId/, ['hygiene']],
      [/^revision/, [(await server.read('courses/hygiene')).revision]],
      [/^answers/, ['q1', 'q2']],
      [/^fileId/, ['rules']],
      [/url/i, ['/files/rules', '/files/missing']],
      [/^email/, ['mia@example.com', 'ada@example.com', 'new@example.com']],
      [/^timeZone/, ['Europe/Berlin']],
      [
        /^file$/,
        odd.ODD_TEXTS.map((text) =>
          Buffer.from(`email,name,location\nc@example.com,${text},${text}`).toString('base64'),
        ),
      ],
    ],
    /** Sends the input as JSON, as the app does. */
    send: (caller, name, input) =>
      attempt([caller?.id, name, input], () => server.call(caller, name, JSON.parse(JSON.stringify(input)))),
    async expectAllToFinish() {
      expect.soft(faults).toEqual([]);
      await settle();
      server.advance(15 * DAY);
      await server.sweep();
      await settle();
      expect([...(await server.readAll('jobs')), ...(await server.readAll('mail'))]).toEqual([]);
    },
  };
}

test('every command takes odd input or refuses it without a write, and refuses what is past a limit', async () => {
  const { server, people, known, faults, attempt, send, expectAllToFinish } = await franchise();
  const { boss, mover, mia, guest } = people;
  const callers = odd.mostly(fc.constant(boss), fc.constantFrom(mover, mia, guest, null));
  const carriedOut = new Set();

  for (const request of odd.sample(fc.oneof(odd.junk, fc.record({ name: odd.junk, input: odd.junk })), 50))
    expect(await attempt(request, () => dispatch(server.ctx, request, undefined))).toBe(false);

  for (const [name, command] of Object.entries(commands)) {
    const shape = odd.shapeOf(command.input);
    const inputs = odd.nearly(shape, known);
    const isValid = (input) => command.input.safeParse(input).success;
    const valid = odd.sample(inputs, 200).find(isValid);
    expect(valid, `an input that reaches the handler of ${name}`).toBeDefined();
    faults.push(...odd.unlimited(shape, name).map((field) => `${field} has no limit`));

    const spoilt = Object.keys(shape.properties).flatMap((key) =>
      odd.sample(odd.junk, 2).map((value) => ({ ...valid, [key]: value })),
    );
    const malformed = [...odd.sample(odd.junk, 3), ...spoilt].filter((input) => !isValid(input));
    const bad = [...malformed, ...odd.pastLimits(shape, valid)];
    expect(await Promise.all(bad.map((input) => send(boss, name, input))), name).not.toContain(true);

    const calls = odd.sample(fc.tuple(callers, inputs), 16 * CALLS).filter(([, input]) => isValid(input));
    const distinct = new Map(calls.map((call) => [JSON.stringify(call), call]));
    for (const [caller, input] of [...distinct.values()].slice(0, CALLS)) {
      if (await send(caller, name, input)) carriedOut.add(name);
      // The next call needs someone who is still active and holds every role.
      if (input.userId === boss.id) await server.addCrowd([boss]);
    }
  }
  expect.soft(carriedOut.size).toBeGreaterThan(Object.keys(commands).length / 2);
  await expectAllToFinish();
});

test('the file endpoint answers odd requests with a file or a reason', async () => {
  const { server, people, known, faults, expectAllToFinish } = await franchise();
  const { boss, mia, guest } = people;
  const files = fileEndpoint(server);
  const png = await picture().png().toBuffer();
  const photo = await files.upload(boss, { kind: 'person', id: 'boss' }, 'me.png', png);
  const { videoUrl } = await addSampleVideo(server.ctx, 'hygiene', 'boss');
  const { path: stream } = await server.call(boss, 'files.grantVideo', { url: videoUrl });

  async function ask(caller, method, url, body) {
    const what = brief([caller?.id, method, url, body?.length ?? body]);
    const { result: reply, error, written } = await outcomeOf(() => files.ask(caller, method, url, body));
    if (error) faults.push(`${what} threw ${error}`);
    if (!reply || reply.status === 200) return reply?.status;
    expect(reply.json.key, what).toMatch(/\.refusals\./);
    // An upload that turns out to be unusable is written and then removed.
    for (const path of written.filter(isRecord))
      if (await server.read(path)) faults.push(`${what} left ${path}`);
    return reply.status;
  }

  const callers = odd.mostly(fc.constant(boss), fc.constantFrom(mia, guest, null));
  const piece = fc.constantFrom(...odd.ODD_TEXTS, ...odd.ODD_NUMBERS, '999.m4s', '-1.m4s', 999_999_999_999);
  const places = ['/', '/parts/', '/stream/', stream.replace(/[^/]*$/, '')];
  const ending = fc.oneof(
    fc.constantFrom('', '/small', '/info', '/parts/0', stream),
    fc.tuple(fc.constantFrom(...places), piece).map((parts) => parts.join('')),
  );
  const bytes = fc.oneof(fc.constantFrom(png, png.subarray(0, 60)), fc.uint8Array({ minLength: 1 }));
  const requests = fc.tuple(
    callers,
    fc.constantFrom('GET', 'GET', 'GET', 'PUT', 'PUT', 'DELETE'),
    fc.constantFrom(photo.url, videoUrl, videoUrl, '/files/rules', '/files/missing', '/files'),
    ending,
    fc.oneof(odd.junk, bytes),
  );
  for (const [caller, method, url, rest, body] of odd.sample(requests, 150))
    await ask(caller, method, url + rest, body);

  const uploads = fc.tuple(callers, odd.nearly(odd.shapeOf(uploadRequest), known), bytes);
  for (const [nth, [caller, request, content]] of odd.sample(uploads, 50).entries()) {
    const url = `/files/upload${nth}`;
    const size = nth % 5 === 0 ? request.size : content.length;
    if ((await ask(caller, 'PUT', url, { ...request, size })) !== 200) continue;
    await ask(caller, 'PUT', `${url}/parts/0`, content);
    await ask(caller, 'GET', url);
  }

  const begin = (kind, size) =>
    ask(boss, 'PUT', '/files/big', { scope: { kind, id: 'boss' }, name: 'a', size });
  for (const [kind, { most }] of Object.entries(scopeLimits)) expect(await begin(kind, most + 1)).toBe(413);
  expect(await begin('temporary', PART_MAX + 1)).toBe(200);
  expect(await ask(boss, 'PUT', '/files/big/parts/0', Buffer.alloc(PART_MAX + 1))).toBe(400);
  await expectAllToFinish();
});

test('nothing that the rules let a client store jams a trigger, sweep, job or command', async () => {
  const { server, people, group, categories, send, settle, expectAllToFinish } = await franchise();
  const { boss } = people;
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  onTestFinished(() => environment.cleanup());
  const client = environment.authenticatedContext('boss', { roles: boss.roles }).firestore();

  const [createdAt, updatedAt] = [serverTimestamp(), serverTimestamp()];
  const queued = { attachmentUrls: [], pending: true, createdAt };
  // For an id: the path, the fields that the rules pin down, those that they leave open, and a command that reads it.
  const kinds = [
    (id) => [`devices/${id}_boss`, { userId: 'boss', platform: 'ios', updatedAt }, { pushToken: 'a' }],
    (id) => [
      `conversations/${group}/messages/${id}`,
      {
        clientId: id,
        conversationId: group,
        senderId: 'boss',
        attachmentUrl: null,
        createdAt,
        deletedAt: null,
      },
      { text: 'Hello' },
    ],
    (id) => [
      `tickets/${id}`,
      { ...queued, creatorId: 'boss', category: 'it', priority: 'low', description: '', updatedAt },
      { subject: 'Till' },
    ],
    (id) => [
      `comments/${id}`,
      { ...queued, ticketId: 'till', authorId: 'boss', internal: false },
      { text: 'Hi' },
    ],
    (id) => [
      `progress/hygiene_${id}_boss`,
      { userId: 'boss', courseId: 'hygiene', lessonId: id, completed: true, watchedPct: 0, updatedAt },
      { knownCardIds: [], played: [] },
    ],
    (id) => [
      `news/${id}`,
      { ...samplePost(), status: 'draft', authorId: 'boss', updatedAt },
      { title: 'Draft', publishAt: null },
      ['news.takeOver', { postId: id }],
    ],
    (id) => [
      `manuals/${id}_1`,
      {
        manualId: id,
        version: 1,
        status: 'draft',
        ownerId: 'boss',
        categoryId: categories[0],
        saveId: id,
        updatedAt,
      },
      { title: 'Draft', body: 'Text' },
      ['manuals.release', { manualId: id, version: 1, askToConfirm: true }],
    ],
    (id) => [
      `courses/${id}`,
      {
        ...hygiene,
        ownerId: 'boss',
        published: false,
        version: 0,
        publishedRevision: null,
        revision: id,
        updatedAt,
      },
      { lessons: hygiene.lessons, questions: hygiene.questions },
      ['learning.publish', { courseId: id, revision: id, announce: true }],
    ],
  ];
  const texts = ['   ', '\0\0\0', '__proto__', '🥐'.repeat(1000), 'ﷺ'.repeat(120), '語'.repeat(1000)];
  const others = [[], [null], [{ id: NaN }], new Date('0001-01-02'), new Date('9999-12-31')];

  let count = 0;
  async function store(kind, change, id = `odd${count++}`) {
    const [path, fixed, open, command] = kind(id);
    const stored = await passes(setDoc(doc(client, path), { ...fixed, ...open, ...change }));
    if (stored && command) await send(boss, ...command);
    return stored;
  }
  for (const kind of kinds) {
    const [path, , open] = kind('constructor');
    expect.soft(await store(kind, {}, 'constructor'), path).toBe(true);
    for (const [field, usual] of Object.entries(open))
      for (const value of typeof usual === 'string' ? texts : others) await store(kind, { [field]: value });
  }
  await settle();
  expect(await send(boss, 'privacy.export', {})).toBe(true);
  await expectAllToFinish();
  for (const path of ['tickets', 'comments'])
    expect((await server.readAll(path)).filter(({ pending }) => pending)).toEqual([]);
});
